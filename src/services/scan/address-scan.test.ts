import {TronWeb} from 'tronweb';

import {FakeClock} from '@dev/fakes/fake-clock';
import {FakeNode} from '@dev/node/fake-node';
import {
  COUNTERPARTY_ADDRESS,
  USDT_CONTRACT_ADDRESS,
} from '@test/support/sample-addresses';
import {installFakeTimers} from '@test/support/transaction-harness';

import {
  INITIAL_SCAN_PROGRESS,
  type ScanProgress,
  scanAddresses,
} from './address-scan';
import {createHttpChainClient} from '../chain/http-chain-client';
import {MAINNET_CONFIG} from '../chain/network-config';

beforeEach(installFakeTimers);

function deriveAddress(index: number): string {
  return TronWeb.address.fromHex(`41${String(index + 1).padStart(40, '0')}`);
}

function createScan(...fundedIndices: number[]) {
  const clock = new FakeClock();
  const node = new FakeNode(clock);
  for (const index of fundedIndices) {
    node.fundTrx(deriveAddress(index), 1n);
  }
  const chainClient = createHttpChainClient({
    config: MAINNET_CONFIG,
    clock,
    fetch: node.fetch,
  });
  const controller = new AbortController();
  const reports: ScanProgress[] = [];
  const saveActiveAddress = jest.fn(async (_index: number) => {});
  const getProgress = () => reports.at(-1) ?? INITIAL_SCAN_PROGRESS;

  /** Resolves the scan's error, or `null`. A second call resumes the scan. */
  async function runScan(): Promise<unknown> {
    const outcome = scanAddresses({
      chainClient,
      deriveAddress,
      initialProgress: getProgress(),
      signal: controller.signal,
      saveActiveAddress,
      onProgress: progress => reports.push(progress),
    }).then(
      () => null,
      (error: unknown) => error,
    );
    await jest.runAllTimersAsync();
    return outcome;
  }

  function failIndexRequests(index: number) {
    node.faults.interceptor = (request, respond) =>
      request.path.includes(deriveAddress(index))
        ? new Response('', {status: 502})
        : respond();
  }

  return {
    controller,
    node,
    reports,
    saveActiveAddress,
    failIndexRequests,
    getProgress,
    runScan,
  };
}

test('an unused wallet costs two requests for each of 20 addresses', async () => {
  const {node, runScan} = createScan();
  await runScan();
  expect(node.requestLog).toHaveLength(40);
});

test('an address after 19 inactive ones is found', async () => {
  const {getProgress, runScan} = createScan(0, 20);
  await runScan();
  expect(getProgress()).toMatchObject({nextIndex: 41, activeIndices: [0, 20]});
});

test('the scan ends after 20 inactive addresses', async () => {
  const {getProgress, runScan} = createScan(0, 21);
  await runScan();
  expect(getProgress()).toMatchObject({nextIndex: 21, activeIndices: [0]});
});

test('fault 14: an address that only received tokens is active', async () => {
  const {node, getProgress, runScan} = createScan();
  node.fundToken(deriveAddress(3), USDT_CONTRACT_ADDRESS, 100_000_000n);
  await runScan();
  expect(getProgress().activeIndices).toEqual([3]);
});

test('an address with no account whose tokens have all left is active', async () => {
  const {node, getProgress, runScan} = createScan();
  const transfers = [
    {ownerAddress: COUNTERPARTY_ADDRESS, recipientAddress: deriveAddress(2)},
    {ownerAddress: deriveAddress(2), recipientAddress: COUNTERPARTY_ADDRESS},
  ];
  for (const parties of transfers) {
    node.addPastTransaction({
      operation: {
        type: 'tokenTransfer',
        contractAddress: USDT_CONTRACT_ADDRESS,
        amountBaseUnits: 5n,
        ...parties,
      },
    });
  }
  await runScan();
  expect(getProgress().activeIndices).toEqual([2]);
});

test('a late reply does not change the order of the results', async () => {
  const {node, saveActiveAddress, runScan} = createScan(0, 1);
  node.faults.interceptor = async (request, respond) => {
    if (request.parameters.address === deriveAddress(0)) {
      await new Promise(resolve => setTimeout(resolve, 500));
    }
    return respond();
  };
  await runScan();
  expect(saveActiveAddress.mock.calls).toEqual([[0], [1]]);
});

test('at most four requests are in flight', async () => {
  const {node, runScan} = createScan();
  const inFlightCounts: number[] = [];
  let inFlightCount = 0;
  node.faults.interceptor = async (_request, respond) => {
    inFlightCount += 1;
    inFlightCounts.push(inFlightCount);
    await new Promise(resolve => setTimeout(resolve, 100));
    inFlightCount -= 1;
    return respond();
  };
  await runScan();
  expect(Math.max(...inFlightCounts)).toBe(4);
});

test('a failed request stops the scan at its address and keeps the earlier results', async () => {
  const {failIndexRequests, getProgress, runScan} = createScan(4, 9);
  failIndexRequests(6);
  expect(await runScan()).toMatchObject({code: 'nodeError'});
  expect(getProgress()).toMatchObject({nextIndex: 6, activeIndices: [4]});
});

test('a resumed scan reports each address once', async () => {
  const {node, reports, failIndexRequests, runScan} = createScan(4, 9);
  failIndexRequests(6);
  await runScan();
  node.clearFaults();
  await runScan();
  expect(reports.map(({nextIndex}) => nextIndex - 1)).toEqual([
    ...Array(30).keys(),
  ]);
});

test('a resumed scan repeats a failed save', async () => {
  const {saveActiveAddress, runScan} = createScan(2);
  saveActiveAddress.mockRejectedValueOnce(new Error('disk full'));
  await runScan();
  await runScan();
  expect(saveActiveAddress.mock.calls).toEqual([[2], [2]]);
});

test('no request follows a cancellation', async () => {
  const {controller, node, saveActiveAddress, runScan} = createScan(1);
  saveActiveAddress.mockImplementation(async () => {
    controller.abort();
    node.clearRequestLog();
  });
  await runScan();
  expect(node.requestLog).toEqual([]);
});
