import type * as en from '../en';
import type { Translation } from '../translation';

export const collection: Translation<typeof en.collection> = {};
