import type {TFunction} from 'i18next';
import {RequestError} from './RequestError';

export function describeError(error: unknown, t: TFunction): string {
  if (!(error instanceof RequestError)) {
    return t('errors.unexpected');
  }
  if (error.retryAfterSeconds === undefined) {
    return t(`errors.request.${error.reason}`);
  }
  const minutes = Math.ceil(error.retryAfterSeconds / 60);
  return minutes > 60
    ? t('errors.retryInHours', {count: Math.ceil(minutes / 60)})
    : t('errors.retryInMinutes', {count: minutes});
}
