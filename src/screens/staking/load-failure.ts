import {getLoadErrorMessage} from '@app/i18n/chain-error-message';

/** Why data is missing. Returns `null` while it is still loading. */
export function describeLoadFailure(
  error: Error | null,
  isOnline: boolean,
): string | null {
  const isLoading = isOnline && error === null;
  return isLoading ? null : getLoadErrorMessage(error, isOnline);
}
