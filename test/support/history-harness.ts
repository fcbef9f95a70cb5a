import {MAINNET_ID} from '@app/core/chain/network';
import {buildHistoryEntries} from '@app/core/history/entry-builder';
import {
  type IndexHistory,
  getCoveredTimeMs,
} from '@app/core/history/index-history';
import {classifyToken} from '@app/core/tokens/token-classification';
import {findVerifiedToken} from '@app/core/tokens/verified-tokens';
import type {TrackedTransaction} from '@app/core/transaction/tracked-transaction';
import {createHttpChainClient} from '@app/services/chain/http-chain-client';
import {MAINNET_CONFIG} from '@app/services/chain/network-config';
import {HistoryReader} from '@app/services/history/history-reader';
import {FakeDevice} from '@dev/fakes/fake-device';
import type {TokenLog} from '@dev/node/contract';
import {USDT} from '@dev/node/default-tokens';
import {FakeNode} from '@dev/node/fake-node';
import type {PastTransaction} from '@dev/node/past-transaction';
import {TEST_ADDRESS} from '@dev/test-credentials';

import {COUNTERPARTY_ADDRESS} from './sample-addresses';

export const INCOMING = {
  ownerAddress: COUNTERPARTY_ADDRESS,
  recipientAddress: TEST_ADDRESS,
};

export function createContractCall(ownerAddress: string, callValueSun = 0n) {
  return {
    type: 'contractCall',
    ownerAddress,
    contractAddress: USDT.id,
    callValueSun,
  } as const;
}

/** 10 USDT from `TEST_ADDRESS`, unless `fields` says otherwise. */
export function createTransferLog(fields: Partial<TokenLog> = {}): TokenLog {
  return {
    type: 'Transfer',
    contractAddress: USDT.id,
    senderAddress: TEST_ADDRESS,
    recipientAddress: COUNTERPARTY_ADDRESS,
    amountBaseUnits: 10_000_000n,
    ...fields,
  };
}

/** Adds a transaction `ageMs` before the head block. Returns the txID. */
export function addTransactionAtAge(
  node: FakeNode,
  ageMs: number,
  past: PastTransaction,
): string {
  return node.addPastTransaction({
    ...past,
    timeMs: node.blocks.getHeadTimeMs() - ageMs,
  });
}

/** The entries of `TEST_ADDRESS` on mainnet, with no token overrides. */
export function listEntries(
  history: IndexHistory | null,
  trackedTransactions: TrackedTransaction[] = [],
) {
  return buildHistoryEntries({
    address: TEST_ADDRESS,
    history,
    trackedTransactions,
    resolveToken: (tokenId, declaredToken) => {
      const token = findVerifiedToken(MAINNET_ID, tokenId) ?? declaredToken;
      return token ? classifyToken(MAINNET_ID, token) : null;
    },
  });
}

/** Reads the history of `TEST_ADDRESS` from an empty fake node, through the production client. */
export function createHistoryHarness() {
  const device = new FakeDevice();
  const {clock} = device;
  const node = new FakeNode(clock);
  const chainClient = createHttpChainClient({
    config: MAINNET_CONFIG,
    clock,
    fetch: node.fetch,
  });
  const reader = new HistoryReader(chainClient, TEST_ADDRESS, clock);

  async function loadWholeHistory(start?: IndexHistory): Promise<IndexHistory> {
    let history = start ?? (await reader.refreshHistory(null));
    while (getCoveredTimeMs(history) > 0) {
      history = await reader.extendHistory(history);
    }
    return history;
  }

  return {
    device,
    node,
    reader,
    loadWholeHistory,
    loadEntries: async (trackedTransactions?: TrackedTransaction[]) =>
      listEntries(await loadWholeHistory(), trackedTransactions),
  };
}
export type HistoryHarness = ReturnType<typeof createHistoryHarness>;

export function createTrackedTransaction(
  fields: Pick<TrackedTransaction, 'intent' | 'outcome'> &
    Partial<TrackedTransaction>,
): TrackedTransaction {
  return {
    txId: 'ef'.repeat(32),
    networkId: MAINNET_ID,
    signedHex: '',
    createdTimeMs: Date.now(),
    expirationTimeMs: Date.now() + 60_000,
    estimatedFeeSun: 0n,
    remainingBalances: {},
    ...fields,
  };
}
