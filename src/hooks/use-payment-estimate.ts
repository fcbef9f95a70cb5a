import {useState} from 'react';

import {TRX} from '@app/core/tokens/token';
import {getBalanceSun} from '@app/core/transaction/facts';
import {computeMaxAmountSun} from '@app/core/transaction/max-amount';
import {
  type PaymentFields,
  createPaymentIntent,
} from '@app/core/transaction/send-draft';

import {useAvailableBalance} from './use-available-balance';
import {useDebouncedValue} from './use-debounced-value';
import {type FeeEstimateQuery, useFeeEstimate} from './use-fee-estimate';
import {useIsOnline} from './use-is-online';

const DRY_RUN_DELAY_MS = 500;

interface PaymentEstimate extends Pick<
  FeeEstimateQuery,
  'error' | 'estimate' | 'issue' | 'refetch'
> {
  /** The node's balance, or the cached one until the node answers. */
  availableBaseUnits: bigint | undefined;
  /** The largest amount that can be sent with `memo`. `null` without fresh data. */
  getMaxAmount: (memo: string) => bigint | null;
}

/** The fee of a payment that is being typed. Remount the caller when `tokenId` changes. */
export function usePaymentEstimate(payment: PaymentFields): PaymentEstimate {
  const {ownerAddress, tokenId, amountBaseUnits} = payment;
  const isTrx = tokenId === TRX.id;
  const isOnline = useIsOnline();
  const cachedBaseUnits = useAvailableBalance(ownerAddress, tokenId);

  // Each token amount needs its own dry run, while a TRX fee is computed locally.
  const debouncedAmount = useDebouncedValue(amountBaseUnits, DRY_RUN_DELAY_MS);
  const estimatedAmount = isTrx ? amountBaseUnits : debouncedAmount;
  const intent = createPaymentIntent({
    ...payment,
    amountBaseUnits: estimatedAmount,
  });
  const {facts, estimate, issue, error, refetch} = useFeeEstimate(intent);

  // The balance is kept while the next dry run loads, so that Max does not flicker.
  const [nodeBaseUnits, setNodeBaseUnits] = useState<bigint | null>(null);
  const latestBaseUnits =
    facts && (isTrx ? getBalanceSun(facts) : facts.tokenBalanceBaseUnits);
  if (
    typeof latestBaseUnits === 'bigint' &&
    latestBaseUnits !== nodeBaseUnits
  ) {
    setNodeBaseUnits(latestBaseUnits);
  }

  const getMaxAmount = (memo: string) => {
    if (!isOnline || error) {
      return null;
    }
    return intent.type === 'transfer'
      ? facts && computeMaxAmountSun({...intent, memo}, facts)
      : nodeBaseUnits;
  };

  const isCurrent = estimatedAmount === amountBaseUnits;
  return {
    availableBaseUnits: nodeBaseUnits ?? cachedBaseUnits,
    estimate: isCurrent ? estimate : null,
    issue: isCurrent ? issue : null,
    error,
    getMaxAmount,
    refetch,
  };
}
