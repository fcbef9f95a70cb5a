import fc from 'fast-check';

import {
  type PaymentIntent,
  getPaymentBaseUnits,
  isPayment,
} from '@app/core/transaction/payment';
import type {SendResult} from '@app/core/transaction/send-result';
import type {RequestInterceptor} from '@dev/node/node-faults';
import {TEST_ADDRESS} from '@dev/test-credentials';
import {
  type IoWrapper,
  type TransactionModels,
  createFundedChain,
  createTrxTransfer,
  createUsdtTransfer,
  installFakeTimers,
  launchTransactionModels,
} from '@test/support/transaction-harness';

const SEED = 20_270_110;
const BATCH_COUNT = 50;
const PAYMENTS_PER_BATCH = 20;
const MAX_ATTEMPT_COUNT = 3;

const randomValues = fc.sample(fc.noBias(fc.nat(999_999)), {
  seed: SEED,
  numRuns: 100_003,
});
let randomIndex = 0;

/** Returns an integer from 0 to `bound` - 1. */
function getRandomInteger(bound: number): number {
  return randomValues[randomIndex++ % randomValues.length]! % bound;
}

function createPendingPromise(): Promise<never> {
  return new Promise(() => {});
}

const FAULTS: Record<string, RequestInterceptor> = {
  lostRequest: () => Promise.reject(new TypeError('connection reset')),
  lostReply: (_request, respond) => {
    respond();
    return Promise.reject(new TypeError('connection reset'));
  },
  timeoutWithLateArrival: (_request, respond) => {
    setTimeout(respond, getRandomInteger(70_000));
    return createPendingPromise();
  },
  serverErrorBeforeNode: () => new Response('', {status: 503}),
  serverErrorAfterNode: (_request, respond) => {
    respond();
    return new Response('', {status: 502});
  },
  rateLimit: () => new Response('', {status: 429}),
  duplicateDelivery: (_request, respond) => {
    respond();
    return respond();
  },
};

const BROADCAST_FAULTS: RequestInterceptor[] = [
  ...Object.values(FAULTS),
  () => Response.json({result: false, code: 'SERVER_BUSY'}),
  () => Response.json({result: true, code: 'SUCCESS'}),
];

/** Fails 60% of broadcasts and 10% of reads. */
const injectFault: RequestInterceptor = (request, respond) => {
  const isBroadcast = request.path === '/wallet/broadcasthex';
  const faults = isBroadcast ? BROADCAST_FAULTS : Object.values(FAULTS);
  return getRandomInteger(100) < (isBroadcast ? 60 : 10)
    ? faults[getRandomInteger(faults.length)]!(request, respond)
    : respond();
};

/** An app that can be killed just before or just after any request or write. */
class SimulatedApp {
  models!: TransactionModels;
  /** Every txID that the app has shown as not sent. */
  readonly unsentTxIds = new Set<string>();
  private process = {remainingStepCount: Infinity};

  constructor(readonly chain: ReturnType<typeof createFundedChain>) {}

  async launch(): Promise<void> {
    const process = {remainingStepCount: Infinity};
    const takeStep = () => process.remainingStepCount-- > 0;
    const wrapIo: IoWrapper = run =>
      takeStep()
        ? run().finally(() => (takeStep() ? undefined : createPendingPromise()))
        : createPendingPromise();
    this.process = process;
    this.models = await launchTransactionModels(this.chain, wrapIo);
  }

  /** A killed process stays killed: its pending requests and writes never settle. */
  scheduleKill(stepCount: number): void {
    if (!this.isKilled()) {
      this.process.remainingStepCount = stepCount;
    }
  }

  /** Resolves `null` when the app was killed before it showed a result. */
  async confirmPayment(intent: PaymentIntent): Promise<SendResult | null> {
    const {signedTxIds} = this.models;
    const signatureCount = signedTxIds.length;
    const send: {result?: SendResult} = {};
    void this.models.sendIntent(intent).then(result => {
      send.result = result;
    });
    await jest.advanceTimersByTimeAsync(0);
    while (!send.result && !this.isKilled()) {
      await jest.advanceTimersByTimeAsync(2500);
    }
    if (this.isKilled() || !send.result) {
      return null;
    }
    if (send.result.status !== 'submitted') {
      signedTxIds.slice(signatureCount).forEach(id => this.unsentTxIds.add(id));
    }
    return send.result;
  }

  /** Runs in the foreground, then in the background, then returns or restarts. */
  async waitFor(foregroundMs: number, backgroundMs: number): Promise<void> {
    const {lifecycle} = this.chain.device;
    await jest.advanceTimersByTimeAsync(foregroundMs);
    lifecycle.setValue('background');
    await jest.advanceTimersByTimeAsync(backgroundMs);
    for (const {txId, outcome} of this.models.reportedChanges) {
      if (outcome.status === 'expired') {
        this.unsentTxIds.add(txId);
      }
    }
    if (this.isKilled()) {
      this.models.stopTracking();
      await this.launch();
    }
    lifecycle.setValue('active');
    await jest.advanceTimersByTimeAsync(0);
  }

  private isKilled(): boolean {
    return this.process.remainingStepCount < 0;
  }
}

/** The user confirms the same payment again at random, and declines every duplicate warning. */
async function simulatePayment(app: SimulatedApp, intent: PaymentIntent) {
  const statuses: string[] = [];
  app.chain.node.blocks.solidLagMs = getRandomInteger(5) ? 57_000 : 240_000;
  do {
    if (getRandomInteger(4) === 0) {
      app.scheduleKill(getRandomInteger(30));
    }
    statuses.push((await app.confirmPayment(intent))?.status ?? 'killed');
    await app.waitFor(getRandomInteger(7000), getRandomInteger(140_000));
  } while (
    statuses.length < MAX_ATTEMPT_COUNT &&
    (statuses.at(-1) !== 'submitted' || getRandomInteger(5) === 0)
  );
  return statuses;
}

async function simulateBatch() {
  const chain = createFundedChain();
  const {node} = chain;
  node.updateAccount(TEST_ADDRESS, {balanceSun: 10_000_000_000n});
  node.faults.interceptor = injectFault;
  const app = new SimulatedApp(chain);
  await app.launch();

  const statuses: string[] = [];
  // The amount identifies the payment.
  for (let amount = 1n; amount <= PAYMENTS_PER_BATCH; amount++) {
    const intent = getRandomInteger(4)
      ? createTrxTransfer({amountSun: amount})
      : createUsdtTransfer({amountBaseUnits: amount});
    statuses.push(...(await simulatePayment(app, intent)));
  }

  node.clearFaults();
  app.scheduleKill(-1);
  await app.waitFor(0, 600_000);
  await app.waitFor(0, 0);
  app.models.stopTracking();

  const {store} = app.models;
  const includedTxIds = [...node.state.index.records.keys()];
  const paidAmounts = includedTxIds
    .flatMap(txId => store.findTransaction(txId)?.intent ?? [])
    .filter(isPayment)
    .map(getPaymentBaseUnits);
  return {
    statuses: [
      ...statuses,
      ...store.state.value.map(({outcome}) => outcome.status),
    ],
    repeatedAmounts: paidAmounts.filter(
      (amount, index) => paidAmounts.indexOf(amount) !== index,
    ),
    includedButShownUnsent: includedTxIds.filter(txId =>
      app.unsentTxIds.has(txId),
    ),
    includedButNotConfirmed: includedTxIds.filter(
      txId => store.findTransaction(txId)?.outcome.status !== 'confirmed',
    ),
  };
}

describe(`${BATCH_COUNT * PAYMENTS_PER_BATCH} payments under faults and restarts`, () => {
  const batches: Awaited<ReturnType<typeof simulateBatch>>[] = [];

  beforeAll(async () => {
    installFakeTimers();
    while (batches.length < BATCH_COUNT) {
      batches.push(await simulateBatch());
      jest.clearAllTimers();
    }
  }, 600_000);

  test('no payment is made twice', () => {
    expect(batches.flatMap(batch => batch.repeatedAmounts)).toEqual([]);
  });

  test('no transaction that reached a block is shown as unsent', () => {
    expect(batches.flatMap(batch => batch.includedButShownUnsent)).toEqual([]);
  });

  test('every transaction that reached a block ends as confirmed', () => {
    expect(batches.flatMap(batch => batch.includedButNotConfirmed)).toEqual([]);
  });

  test('every result and outcome occurs, and none stays pending', () => {
    const statuses = new Set(batches.flatMap(batch => batch.statuses));

    expect([...statuses].sort()).toEqual([
      'confirmed',
      'duplicate',
      'error',
      'expired',
      'killed',
      'refused',
      'submitted',
    ]);
  });
});
