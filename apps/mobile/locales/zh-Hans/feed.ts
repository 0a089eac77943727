import type * as en from '../en';
import type { Translation } from '../translation';

export const feed: Translation<typeof en.feed> = {};
