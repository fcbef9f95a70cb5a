import type {TransactionFacts} from '@app/core/transaction/facts';
import type {IntentOf, TransactionIntent} from '@app/core/transaction/intent';

export interface SummaryProps<Type extends TransactionIntent['type']> {
  intent: IntentOf<Type>;
  /** The state that the fee was estimated from. `null` until it has loaded. */
  facts: TransactionFacts | null;
}
