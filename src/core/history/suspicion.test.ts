import type {TokenLog} from '@dev/node/contract';
import {USDT} from '@dev/node/default-tokens';
import type {PastTransaction} from '@dev/node/past-transaction';
import {FAKE_USDT, UNVERIFIED_TOKEN} from '@dev/scenarios/demo-tokens';
import {
  INCOMING,
  createContractCall,
  createHistoryHarness,
  createTransferLog,
} from '@test/support/history-harness';
import {COUNTERPARTY_ADDRESS} from '@test/support/sample-addresses';
import {
  createTrxTransfer,
  createUsdtTransfer,
} from '@test/support/transaction-harness';

import {getSavableAddress, isSpenderTransfer} from './history-entry';

async function loadEntry(past: PastTransaction) {
  const {node, loadEntries} = createHistoryHarness();
  node.addToken(FAKE_USDT);
  node.addToken(UNVERIFIED_TOKEN);
  node.addPastTransaction(past);
  const [entry] = await loadEntries();
  return entry!;
}

function loadUnsignedOutgoingEntry(fields: Partial<TokenLog>) {
  return loadEntry({
    operation: createContractCall(COUNTERPARTY_ADDRESS),
    logs: [createTransferLog(fields)],
  });
}

test.each([
  ['zero USDT', {contractAddress: USDT.id, amountBaseUnits: 0n}],
  ['a zero approval', {type: 'Approval' as const, amountBaseUnits: 0n}],
  ['counterfeit USDT', {contractAddress: FAKE_USDT.id}],
  ['an unverified token', {contractAddress: UNVERIFIED_TOKEN.id}],
])(
  'fault 20: an outgoing event of %s that the address did not sign is forged',
  async (_name, fields) => {
    expect((await loadUnsignedOutgoingEntry(fields)).suspicion).toBe('forged');
  },
);

test('real USDT that a spender took is not hidden', async () => {
  const entry = await loadUnsignedOutgoingEntry({
    amountBaseUnits: 500_000_000n,
  });

  expect(isSpenderTransfer(entry)).toBe(true);
});

test('a payment whose transaction row is malformed is not attributed to a spender', async () => {
  const {node, loadEntries} = createHistoryHarness();
  node.addPastTransaction({operation: createUsdtTransfer()});
  node.faults.interceptor = ({path}, respond) =>
    path.endsWith('/transactions')
      ? new Response('{"data":[{"txID":7}],"meta":{}}')
      : respond();
  node.blocks.solidLagMs = 0;

  const [entry] = await loadEntries();

  expect(entry).toMatchObject({direction: 'out', status: 'confirmed'});
  expect(isSpenderTransfer(entry!)).toBe(false);
});

test('the recipient of a spender transfer cannot be saved as a contact', async () => {
  const entry = await loadUnsignedOutgoingEntry({
    amountBaseUnits: 500_000_000n,
  });

  expect(getSavableAddress(entry)).toBeNull();
});

test.each([
  [0n, 'zeroValue'],
  [10_000n, 'dust'],
  [10_001n, null],
])(
  'incoming %d base units of USDT have the suspicion %s',
  async (amountBaseUnits, suspicion) => {
    const entry = await loadEntry({
      operation: createUsdtTransfer({...INCOMING, amountBaseUnits}),
    });

    expect(entry.suspicion).toBe(suspicion);
  },
);

test('0.001 of a token that is not TRX or a stablecoin is not dust', async () => {
  const fields = {
    contractAddress: UNVERIFIED_TOKEN.id,
    amountBaseUnits: 100_000n,
  };

  expect(
    (await loadEntry({operation: createUsdtTransfer({...INCOMING, ...fields})}))
      .suspicion,
  ).toBeNull();
});

test('an incoming spam token is suspicious', async () => {
  const entry = await loadEntry({
    operation: createUsdtTransfer({...INCOMING, contractAddress: FAKE_USDT.id}),
  });

  expect(entry.suspicion).toBe('spamToken');
});

test('dust that the address signed is not suspicious', async () => {
  expect(
    (await loadEntry({operation: createTrxTransfer({amountSun: 1n})}))
      .suspicion,
  ).toBeNull();
});
