import fc from 'fast-check';

import {getEntryAmount} from '@app/core/history/history-entry';
import {
  type IndexHistory,
  getCoveredTimeMs,
  truncateHistory,
} from '@app/core/history/index-history';
import type {FakeNode} from '@dev/node/fake-node';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@dev/node/time-units';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {
  INCOMING,
  addTransactionAtAge,
  createContractCall,
  createHistoryHarness,
  createTransferLog,
  listEntries,
} from '@test/support/history-harness';
import {COUNTERPARTY_ADDRESS} from '@test/support/sample-addresses';
import {
  createTrxTransfer,
  createUsdtTransfer,
  installFakeTimers,
} from '@test/support/transaction-harness';

const PROPERTY_OPTIONS = {seed: 4, numRuns: 10};

/** Transfers that share one block. `batch` is one transaction with identical events. */
const burstArbitrary = fc.record({
  kind: fc.constantFrom('trx', 'sentToken', 'batch'),
  ageMinutes: fc.integer({min: 0, max: 40}),
  size: fc.oneof(fc.integer({min: 1, max: 5}), fc.integer({min: 45, max: 210})),
});
const burstsArbitrary = fc.array(burstArbitrary, {minLength: 1, maxLength: 6});
type Burst = {kind: string; ageMinutes: number; size: number};

interface Transfer {
  txId: string;
  timeMs: number;
}

function addBurst(node: FakeNode, {kind, ageMinutes, size}: Burst): Transfer[] {
  const timeMs = node.blocks.getHeadTimeMs() - ageMinutes * MINUTE_MS;
  if (kind === 'batch') {
    const log = createTransferLog({
      senderAddress: COUNTERPARTY_ADDRESS,
      recipientAddress: TEST_ADDRESS,
    });
    const logs = Array.from({length: size}, () => log);
    const txId = node.addPastTransaction({
      timeMs,
      operation: createContractCall(COUNTERPARTY_ADDRESS),
      logs,
    });
    return logs.map(() => ({txId, timeMs}));
  }
  const operation =
    kind === 'trx' ? createTrxTransfer(INCOMING) : createUsdtTransfer();
  return Array.from({length: size}, () => ({
    txId: node.addPastTransaction({timeMs, operation}),
    timeMs,
  }));
}

function expectExactCoverage(
  history: IndexHistory,
  transfers: Transfer[],
): void {
  const listTxIds = (items: Transfer[]) => items.map(({txId}) => txId).sort();
  const coveredTransfers = transfers.filter(
    ({timeMs}) => timeMs >= getCoveredTimeMs(history),
  );
  expect(listTxIds(listEntries(history))).toEqual(listTxIds(coveredTransfers));
}

/** One incoming transfer a minute, from `startAgeMs` back. */
function addTransfers(
  node: FakeNode,
  transferCount: number,
  startAgeMs = HOUR_MS,
): void {
  for (let index = 0; index < transferCount; index++) {
    addTransactionAtAge(node, startAgeMs + index * MINUTE_MS, {
      operation: createTrxTransfer(INCOMING),
    });
  }
}

function countIndexRequests(node: FakeNode): number {
  return node.requestLog.filter(({path}) => path.startsWith('/v1/')).length;
}

beforeEach(installFakeTimers);
afterEach(() => jest.useRealTimers());

test('after each page, the entries are exactly the transfers since the covered time', async () => {
  await fc.assert(
    fc.asyncProperty(burstsArbitrary, async bursts => {
      const {node, reader} = createHistoryHarness();
      const transfers = bursts.flatMap(burst => addBurst(node, burst));

      let history = await reader.refreshHistory(null);
      expectExactCoverage(history, transfers);
      while (getCoveredTimeMs(history) > 0) {
        history = await reader.extendHistory(history);
        expectExactCoverage(history, transfers);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('a truncated history that is refreshed later has no gap and no duplicate', async () => {
  await fc.assert(
    fc.asyncProperty(
      burstsArbitrary,
      burstsArbitrary,
      fc.nat(300),
      async (oldBursts, newBursts, keptRowCount) => {
        const {device, node, reader, loadWholeHistory} = createHistoryHarness();
        const oldTransfers = oldBursts.flatMap(burst => addBurst(node, burst));
        const cachedHistory = truncateHistory(
          await reader.refreshHistory(null),
          keptRowCount,
        );
        device.clock.advanceTime(40 * MINUTE_MS);
        const transfers = [
          ...oldTransfers,
          ...newBursts.flatMap(burst => addBurst(node, burst)),
        ];

        const history = await reader.refreshHistory(cachedHistory);

        expectExactCoverage(history, transfers);
        expect(listEntries(await loadWholeHistory(history))).toHaveLength(
          transfers.length,
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('a refresh keeps the older rows and reads one page of each list', async () => {
  const {node, reader, loadWholeHistory} = createHistoryHarness();
  addTransfers(node, 450);
  const history = await loadWholeHistory();
  node.addPastTransaction({operation: createTrxTransfer(INCOMING)});
  node.clearRequestLog();

  const refreshedHistory = await reader.refreshHistory(history);

  expect(listEntries(refreshedHistory)).toHaveLength(451);
  expect(countIndexRequests(node)).toBe(2);
});

test('an unconfirmed row that the index drops vanishes at the next refresh', async () => {
  const {node, reader} = createHistoryHarness();
  node.addPastTransaction({
    operation: createTrxTransfer({...INCOMING, amountSun: 5_000_000n}),
  });
  addTransactionAtAge(node, 0, {operation: createTrxTransfer(INCOMING)});
  const history = await reader.refreshHistory(null);
  node.state.index.transactionRows.get(TEST_ADDRESS)!.pop();

  const entries = listEntries(await reader.refreshHistory(history));

  expect(entries.map(getEntryAmount)).toEqual([5_000_000n]);
});

test('after a large gap, a refresh reads a few pages and paging closes the gap', async () => {
  const {device, node, reader, loadWholeHistory} = createHistoryHarness();
  addTransfers(node, 10);
  const history = await loadWholeHistory();
  device.clock.advanceTime(30 * DAY_MS);
  addTransfers(node, 1000);
  node.clearRequestLog();

  const refreshedHistory = await reader.refreshHistory(history);

  expect(countIndexRequests(node)).toBe(4);
  expect(listEntries(await loadWholeHistory(refreshedHistory))).toHaveLength(
    1010,
  );
});

test('a batch reads nothing before minTimeMs', async () => {
  const {node, reader} = createHistoryHarness();
  addTransfers(node, 300);
  const minTimeMs = node.blocks.getHeadTimeMs() - HOUR_MS - 99 * MINUTE_MS;

  const history = await reader.extendHistory(
    await reader.refreshHistory(null),
    minTimeMs,
  );

  expect(listEntries(history)).toHaveLength(100);
});

test('an index that ignores max_timestamp is an error, not endless paging', async () => {
  const {node, reader} = createHistoryHarness();
  addTransfers(node, 600);
  const history = await reader.extendHistory(await reader.refreshHistory(null));
  node.faults.interceptor = (request, respond) => {
    delete request.parameters.max_timestamp;
    return respond();
  };

  await expect(reader.extendHistory(history)).rejects.toMatchObject({
    code: 'invalidReply',
  });
});
