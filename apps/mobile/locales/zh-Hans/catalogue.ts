import type * as en from '../en';
import type { Translation } from '../translation';

export const catalogue: Translation<typeof en.catalogue> = {};
