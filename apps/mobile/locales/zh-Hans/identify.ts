import type * as en from '../en';
import type { Translation } from '../translation';

export const identify: Translation<typeof en.identify> = {};
