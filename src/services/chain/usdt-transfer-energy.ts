import {ChainError} from '@app/core/chain/chain-error';
import {encodeTransferCall} from '@app/core/chain/trc20';
import {findUsdt} from '@app/core/tokens/verified-tokens';

import type {ChainClient} from './chain-client';

/**
 * The energy of a USDT transfer to a holder, or `null` on a network with no
 * USDT. A transfer from `ownerAddress` to itself makes the same storage writes.
 *
 * An amount of 0 skips a multiplication in USDT's `calcFee` and uses about 0.4%
 * less, so it is used only when `ownerAddress` cannot transfer 1 base unit.
 */
export async function fetchUsdtTransferEnergy(
  chainClient: ChainClient,
  ownerAddress: string,
): Promise<bigint | null> {
  const usdt = findUsdt(chainClient.networkId);
  if (usdt === undefined) {
    return null;
  }
  const simulateTransfer = (amountBaseUnits: bigint) =>
    chainClient.callContract(
      {
        ownerAddress,
        contractAddress: usdt.id,
        dataHex: encodeTransferCall(ownerAddress, amountBaseUnits),
      },
      {priority: 'low'},
    );

  let dryRun = await simulateTransfer(1n);
  if (dryRun.status === 'reverted') {
    dryRun = await simulateTransfer(0n);
  }
  if (dryRun.status !== 'succeeded') {
    throw new ChainError(
      'nodeError',
      `dry run of ${usdt.id} has status ${dryRun.status}`,
    );
  }
  return dryRun.energyUsed;
}
