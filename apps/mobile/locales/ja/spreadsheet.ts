import type * as en from '../en';
import type { Translation } from '../translation';

export const spreadsheet: Translation<typeof en.spreadsheet> = {};
