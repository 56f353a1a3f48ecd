import { HttpStatusCode } from 'axios';
import type { i18n as I18n } from 'i18next';
import { getHttpStatus, isNetworkFailure } from '../api/apiErrors';
import { translateMessage, UserFacingError } from './Message';

/** Returns what to tell the nurse about error. Technical text is never shown. */
export function describeError(i18n: I18n, error: unknown): string {
  if (error instanceof UserFacingError) {
    return translateMessage(i18n, error.messageKey, error.values);
  }
  if (isNetworkFailure(error)) {
    return i18n.t('errors.network');
  }
  if (getHttpStatus(error) === HttpStatusCode.TooManyRequests) {
    return i18n.t('errors.tooManyRequests');
  }
  return i18n.t('errors.unexpected');
}
