import {TRX} from '@app/core/tokens/token';
import {getAvailableBalance} from '@app/core/transaction/available-balance';

import {useAccount, useTokenBalances} from './use-account';
import {useStores} from './use-stores';

/**
 * The balance that `address` can spend, in base units, after its pending
 * transactions. `undefined` until the cache or the node has answered.
 */
export function useAvailableBalance(
  address: string,
  tokenId: string,
): bigint | undefined {
  const {network, transactions} = useStores();
  const isTrx = tokenId === TRX.id;
  const account = useAccount(address, {isCacheOnly: !isTrx}).data;
  const tokenBalances = useTokenBalances(address, {isCacheOnly: isTrx}).data;

  if ((isTrx ? account : tokenBalances) === undefined) {
    return undefined;
  }
  const reportedBaseUnits = isTrx
    ? account?.balanceSun
    : tokenBalances?.find(balance => balance.contractAddress === tokenId)
        ?.amountBaseUnits;
  return getAvailableBalance(
    tokenId,
    reportedBaseUnits ?? 0n,
    transactions.listBySender(network.networkId, address),
  );
}
