import type * as en from '../en';
import type { Translation } from '../translation';

export const settings: Translation<typeof en.settings> = {};
