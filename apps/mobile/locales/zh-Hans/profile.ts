import type * as en from '../en';
import type { Translation } from '../translation';

export const profile: Translation<typeof en.profile> = {};
