import type * as en from '../en';
import type { Translation } from '../translation';

export const poster: Translation<typeof en.poster> = {};
