import {HDKey} from '@scure/bip32';
import {mnemonicToSeedSync} from '@scure/bip39';
import {observable, observableRef, runInAction} from 'mobx';

import type {IntentOf, TransactionIntent} from '@app/core/transaction/intent';
import {signTransaction} from '@app/core/transaction/signature';
import type {TrackedTransaction} from '@app/core/transaction/tracked-transaction';
import {validateIntent} from '@app/core/transaction/validation';
import {
  type SendRequest,
  TransactionSender,
} from '@app/models/transaction-sender';
import {TransactionStore} from '@app/models/transaction-store';
import {TransactionTracker} from '@app/models/transaction-tracker';
import {createHttpChainClient} from '@app/services/chain/http-chain-client';
import {
  MAINNET_CONFIG,
  type NetworkConfig,
} from '@app/services/chain/network-config';
import {fetchTransactionFacts} from '@app/services/transactions/transaction-facts';
import {FakeDevice} from '@dev/fakes/fake-device';
import {FakeNode} from '@dev/node/fake-node';
import {TEST_ADDRESS, TEST_MNEMONIC} from '@dev/test-credentials';

import {COUNTERPARTY_ADDRESS, USDT_CONTRACT_ADDRESS} from './sample-addresses';

const {privateKey} = HDKey.fromMasterSeed(
  mnemonicToSeedSync(TEST_MNEMONIC),
).derive("m/44'/195'/0'/0/0");

export function createTrxTransfer(
  fields: Partial<IntentOf<'transfer'>> = {},
): IntentOf<'transfer'> {
  return {
    type: 'transfer',
    ownerAddress: TEST_ADDRESS,
    recipientAddress: COUNTERPARTY_ADDRESS,
    amountSun: 10_000_000n,
    ...fields,
  };
}

export function createUsdtTransfer(
  fields: Partial<IntentOf<'tokenTransfer'>> = {},
): IntentOf<'tokenTransfer'> {
  return {
    type: 'tokenTransfer',
    ownerAddress: TEST_ADDRESS,
    recipientAddress: COUNTERPARTY_ADDRESS,
    contractAddress: USDT_CONTRACT_ADDRESS,
    amountBaseUnits: 10_000_000n,
    ...fields,
  };
}

/** Wraps each request and write of one launch, so that a test can end the process between them. */
export type IoWrapper = <Value>(run: () => Promise<Value>) => Promise<Value>;

/** The sender and the recipient each start with 100 TRX and 100 USDT. */
export function createFundedChain() {
  const device = new FakeDevice();
  const node = new FakeNode(device.clock);
  for (const address of [TEST_ADDRESS, COUNTERPARTY_ADDRESS]) {
    node.updateAccount(address, {balanceSun: 100_000_000n});
    node.getToken(USDT_CONTRACT_ADDRESS).addBalance(address, 100_000_000n);
  }
  return {device, node};
}

/** Starts the transaction models on `chain`. A second call with the same `chain` is a restart. */
export async function launchTransactionModels(
  chain = createFundedChain(),
  wrapIo: IoWrapper = run => run(),
) {
  const {device, node} = chain;
  const createClient = (config: NetworkConfig) =>
    createHttpChainClient({
      config,
      clock: device.clock,
      fetch: (url, init) => wrapIo(() => node.fetch(url, init)),
    });
  const network = observable(
    {chainClient: createClient(MAINNET_CONFIG)},
    {chainClient: observableRef},
  );
  const store = new TransactionStore({
    getItem: key => device.storage.getItem(key),
    listKeys: () => device.storage.listKeys(),
    removeItem: key => wrapIo(() => device.storage.removeItem(key)),
    setItem: (key, value) => wrapIo(() => device.storage.setItem(key, value)),
  });
  await store.state.load();
  const tracker = new TransactionTracker(device, network, store);
  const sender = new TransactionSender(network, store, tracker);
  const reportedChanges: TrackedTransaction[] = [];
  const signedTxIds: string[] = [];
  const stopTracking = tracker.startTracking(transaction => {
    reportedChanges.push(transaction);
  });

  const fetchFacts = (intent: TransactionIntent) =>
    fetchTransactionFacts(network.chainClient, intent, {});

  /** Accepts any fee unless `request` sets `reviewedFeeSun` or `reviewedFeeLimitSun`. */
  const sendIntent = (
    intent: TransactionIntent,
    request: Partial<SendRequest> = {},
  ) =>
    sender.sendTransaction({
      intent,
      reviewedFeeSun: 1_000_000_000n,
      reviewedFeeLimitSun: 15_000_000_000n,
      isDuplicateAccepted: false,
      signTxId: async txId => {
        signedTxIds.push(txId);
        return signTransaction(txId, privateKey!);
      },
      ...request,
    });

  return {
    chain,
    device,
    network,
    node,
    store,
    tracker,
    reportedChanges,
    signedTxIds,
    stopTracking,
    fetchFacts,
    sendIntent,
    reviewIntent: async (intent: TransactionIntent) =>
      validateIntent(intent, await fetchFacts(intent)),
    selectNetwork: (config: NetworkConfig) =>
      runInAction(() => {
        network.chainClient = createClient(config);
      }),
    getLatestOutcome: () => store.state.value[0]?.outcome,
    listBroadcastHexes: () =>
      node.requestLog
        .filter(request => request.path === '/wallet/broadcasthex')
        .map(request => request.parameters.transaction),
  };
}

export type TransactionModels = Awaited<
  ReturnType<typeof launchTransactionModels>
>;

/** `Response.text` needs the real microtask queue. */
export function installFakeTimers(): void {
  jest.useFakeTimers({
    now: Date.UTC(2027, 0, 10, 9, 41),
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
}

/** Launches the models on a new chain before each test, and assigns them to the returned object. */
export function setUpTransactionModels(): TransactionModels {
  const models = {} as TransactionModels;
  beforeEach(async () => {
    installFakeTimers();
    Object.assign(models, await launchTransactionModels());
  });
  afterEach(() => models.stopTracking());
  return models;
}
