import {TRX} from '@app/core/tokens/token';
import type {ClassifiedToken} from '@app/core/tokens/token-classification';
import {getPaymentTokenId, isPayment} from '@app/core/transaction/payment';

import type {HistorySources} from './entry-builder';

const MAX_TOKEN_COUNT = 12;

/** TRX, then the verified and the unverified tokens of the loaded history, most recently used first. */
export function listFilterTokens({
  history,
  trackedTransactions,
  resolveToken,
}: HistorySources): ClassifiedToken[] {
  const paymentTokenIds = trackedTransactions
    .map(({intent}) => intent)
    .filter(isPayment)
    .map(getPaymentTokenId);
  const candidates = [
    ...[TRX.id, ...paymentTokenIds].map(tokenId => resolveToken(tokenId)),
    ...(history?.tokenEvents.rows ?? []).map(({token}) =>
      resolveToken(token.id, token),
    ),
  ].filter(token => token !== null);
  const tokens = [
    ...new Map(candidates.map(token => [token.id, token])).values(),
  ].filter(token => !token.isHidden);
  return [
    ...tokens.filter(token => token.status === 'verified'),
    ...tokens.filter(token => token.status !== 'verified'),
  ].slice(0, MAX_TOKEN_COUNT);
}
