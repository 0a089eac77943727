import type * as en from '../en';
import type { Translation } from '../translation';

export const moderation: Translation<typeof en.moderation> = {};
