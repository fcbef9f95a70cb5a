import {getChainErrorMessage} from '@app/i18n/chain-error-message';
import {t} from '@app/i18n/i18n';

/** Why data is missing. Returns `null` while it is still loading. */
export function describeLoadFailure(
  error: Error | null,
  isOnline: boolean,
): string | null {
  if (!isOnline) {
    return t('common.offlineAdvice');
  }
  return error && getChainErrorMessage(error);
}
