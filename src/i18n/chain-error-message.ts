import {ChainError} from '@app/core/chain/chain-error';

import {t} from './i18n';

/** Says why a node request failed and what to do. It never shows the node's own text. */
export function getChainErrorMessage(error: unknown): string {
  const code = error instanceof ChainError ? error.code : 'unknown';
  return t(`network.errors.${code}`);
}

/** Why a screen's data did not load. Queries pause while offline, so there may be no `error`. */
export function getLoadErrorMessage(error: unknown, isOnline: boolean): string {
  return isOnline ? getChainErrorMessage(error) : t('common.offlineAdvice');
}

/** As `getLoadErrorMessage`, but `null` while the data is still loading. */
export function describeLoadFailure(
  error: Error | null,
  isOnline: boolean,
): string | null {
  const isLoading = isOnline && error === null;
  return isLoading ? null : getLoadErrorMessage(error, isOnline);
}
