import type * as en from '../en';
import type { Translation } from '../translation';

export const ownership: Translation<typeof en.ownership> = {};
