import type {TransactionIntent} from '@app/core/transaction/intent';

import {DelegationSummary} from './delegation-summary';
import {PaymentSummary} from './payment-summary';
import {ClaimSummary, WithdrawSummary} from './payout-summaries';
import {
  CancelUnstakesSummary,
  StakeSummary,
  UnstakeSummary,
} from './stake-summaries';
import type {SummaryProps} from './summary-props';
import {VoteSummary} from './vote-summary';

/** What the transaction does, above the fee: a `ReviewHero` and its details for each intent type. */
export function IntentSummary({
  intent,
  facts,
}: SummaryProps<TransactionIntent['type']>) {
  switch (intent.type) {
    case 'transfer':
    case 'tokenTransfer':
      return <PaymentSummary intent={intent} />;
    case 'stake':
      return <StakeSummary intent={intent} facts={facts} />;
    case 'unstake':
      return <UnstakeSummary intent={intent} facts={facts} />;
    case 'cancelUnstakes':
      return <CancelUnstakesSummary intent={intent} facts={facts} />;
    case 'withdraw':
      return <WithdrawSummary intent={intent} facts={facts} />;
    case 'delegate':
    case 'undelegate':
      return <DelegationSummary intent={intent} facts={facts} />;
    case 'vote':
      return <VoteSummary intent={intent} facts={facts} />;
    case 'claim':
      return <ClaimSummary intent={intent} facts={facts} />;
  }
}
