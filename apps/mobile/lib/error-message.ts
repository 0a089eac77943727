import { ApiError } from './api-error';
import { i18n } from './i18n';

/** Returns the translated text that a user sees for `error`. */
export function getErrorMessage(error: unknown): string {
    return i18n.t(`errors.${error instanceof ApiError ? error.code : 'unexpected'}`);
}
