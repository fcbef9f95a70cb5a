import {INCOMING, createHistoryHarness} from '@test/support/history-harness';
import {createTrxTransfer} from '@test/support/transaction-harness';

import {buildHistoryItems} from './history-items';

const MIDNIGHT_MS = new Date(2024, 2, 10).getTime();

function loadTransfers(transfers: Array<[timeMs: number, amountSun: bigint]>) {
  const {node, loadEntries} = createHistoryHarness();
  for (const [timeMs, amountSun] of transfers) {
    node.addPastTransaction({
      timeMs,
      operation: createTrxTransfer({...INCOMING, amountSun}),
    });
  }
  return loadEntries();
}

test('a day starts at local midnight', async () => {
  const entries = await loadTransfers([
    [MIDNIGHT_MS + 6000, 1_000_000n],
    [MIDNIGHT_MS + 3000, 1_000_000n],
    [MIDNIGHT_MS - 3000, 1_000_000n],
  ]);

  expect(buildHistoryItems(entries, []).map(({type}) => type)).toEqual([
    'day',
    'entry',
    'entry',
    'day',
    'entry',
  ]);
});

test('the suspicious entries of a day collapse into one item at its end', async () => {
  const entries = await loadTransfers([
    [MIDNIGHT_MS + 9000, 1n],
    [MIDNIGHT_MS + 6000, 1_000_000n],
    [MIDNIGHT_MS + 3000, 1n],
  ]);

  expect(buildHistoryItems(entries, [])).toMatchObject([
    {type: 'day'},
    {type: 'entry'},
    {type: 'suspicious', entryCount: 2},
  ]);
});
