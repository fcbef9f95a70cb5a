import type {TransactionFacts} from '@app/core/transaction/facts';
import type {TransactionIntent} from '@app/core/transaction/intent';
import {isPayment} from '@app/core/transaction/payment';

import {PaymentSummary} from './payment-summary';

export interface IntentSummaryProps {
  intent: TransactionIntent;
  /** The state that the fee was estimated from. `null` until it has loaded. */
  facts: TransactionFacts | null;
}

/** What the transaction does, above the fee: a `ReviewHero` and its details for each intent type. */
export function IntentSummary({intent}: IntentSummaryProps) {
  return isPayment(intent) ? <PaymentSummary intent={intent} /> : null;
}
