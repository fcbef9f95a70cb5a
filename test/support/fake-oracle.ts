// Oracle feeds and Multicall3 for a FakeNode. The ABI comes from the ethers
// codec inside tronweb, so it checks the app's own encoder and selectors.
import {TronWeb, utils} from 'tronweb';

import {MAINNET_ID} from '@app/core/chain/network';
import {PRICED_SYMBOLS, getPriceFeeds} from '@app/core/prices/price-feeds';
import {createHttpChainClient} from '@app/services/chain/http-chain-client';
import {
  type OraclePriceSourceOptions,
  createOraclePriceSource,
} from '@app/services/prices/oracle-price-source';
import {FakeClock} from '@dev/fakes/fake-clock';
import {FakeItemStore} from '@dev/fakes/fake-item-store';
import type {ContractHandler, ContractResult} from '@dev/node/contract';
import {FakeNode} from '@dev/node/fake-node';
import {MULTICALL_ADDRESS} from '@dev/node/multicall-contract';
import {HOUR_MS} from '@dev/node/time-units';

const ROUND_TYPE = '(uint80, int256, uint256, uint256, uint80)';
const abi = new utils.ethersUtils.Interface([
  `function latestRoundData() returns ${ROUND_TYPE}`,
  `function getRoundData(uint80) returns ${ROUND_TYPE}`,
  'function decimals() returns (uint8)',
  'function description() returns (string)',
  'function aggregate3((address, bool, bytes)[]) returns ((bool, bytes)[])',
  'function getCurrentBlockTimestamp() returns (uint256)',
]);

const PHASE_SIZE = 2n ** 64n;

function succeedWith(functionName: string, values: unknown[]): ContractResult {
  const returnDataHex = abi.encodeFunctionResult(functionName, values).slice(2);
  return {status: 'succeeded', returnDataHex};
}

function revertWith(reason: string): ContractResult {
  const returnDataHex = abi.encodeErrorResult('Error', [reason]).slice(2);
  return {status: 'reverted', returnDataHex};
}

export interface FakeRound {
  answer: bigint;
  timeMs: number;
}

export class FakeFeed {
  /** The rounds of each phase, oldest first. `null` is a missing round. */
  phases: (FakeRound | null)[][] = [[]];
  missingRoundReply: 'revert' | 'zeros' = 'revert';
  refusedCallers: 'none' | 'contracts' | 'all' = 'none';

  constructor(
    public description: string,
    public decimals: number,
  ) {}

  handleCall: ContractHandler = (dataHex, callerAddress) => {
    const call = abi.parseTransaction({data: `0x${dataHex}`});
    if (call?.name === 'decimals') {
      return succeedWith(call.name, [this.decimals]);
    }
    if (call?.name === 'description') {
      return succeedWith(call.name, [this.description]);
    }
    if (
      this.refusedCallers === 'all' ||
      (this.refusedCallers === 'contracts' &&
        callerAddress === MULTICALL_ADDRESS)
    ) {
      return revertWith('No access');
    }
    const latestId =
      BigInt(this.phases.length) * PHASE_SIZE +
      BigInt(this.phases.at(-1)?.length ?? 0);
    return this.replyWithRound(
      call?.name === 'getRoundData' ? call.args[0] : latestId,
    );
  };

  private replyWithRound(id: bigint): ContractResult {
    const round =
      this.phases[Number(id / PHASE_SIZE) - 1]?.[Number(id % PHASE_SIZE) - 1];
    if (!round && this.missingRoundReply === 'revert') {
      return revertWith('No data present');
    }
    const seconds = Math.floor((round?.timeMs ?? 0) / 1000);
    const answer = round?.answer ?? 0n;
    return succeedWith('getRoundData', [id, answer, seconds, seconds, id]);
  }
}

/** A node with every bundled feed, each with no rounds, and the production client for it. */
export class FakeOracle {
  readonly clock = new FakeClock();
  readonly node = new FakeNode(this.clock);
  readonly storage = new FakeItemStore();
  readonly chainClient = createHttpChainClient({
    config: {
      networkId: MAINNET_ID,
      nodeUrl: 'https://node.invalid',
      indexUrl: 'https://node.invalid',
    },
    fetch: this.node.fetch,
    clock: this.clock,
  });
  /** A larger batch exceeds the node's CPU limit. */
  maxBatchSize = Infinity;
  readonly feedsByAddress = new Map<string, FakeFeed>();

  constructor() {
    this.node.registerContract(MULTICALL_ADDRESS, this.handleMulticall);
    for (const {address, pair, decimals} of PRICED_SYMBOLS.flatMap(
      getPriceFeeds,
    )) {
      const feed = new FakeFeed(pair.replace('/', ' / '), decimals);
      this.feedsByAddress.set(address, feed);
      this.node.registerContract(address, feed.handleCall);
    }
  }

  getFeed(symbol: string, provider: 'Chainlink' | 'WINkLink'): FakeFeed {
    const address = getPriceFeeds(symbol).find(
      feed => feed.provider === provider,
    )?.address;
    const feed = this.feedsByAddress.get(address ?? '');
    if (feed === undefined) {
      throw new Error(`symbol ${symbol} has no feed of provider ${provider}`);
    }
    return feed;
  }

  /** A round that is `ageMs` older than the head block. */
  createRound(answer: bigint, ageMs: number): FakeRound {
    return {answer, timeMs: this.node.blocks.getHeadTimeMs() - ageMs};
  }

  /** One round an hour, from `oldestHour` hours ago. A round of hour `n` answers 100 + `n` in cents. */
  createHourlyRounds(oldestHour: number, newestHour = 0): FakeRound[] {
    return Array.from({length: oldestHour - newestHour + 1}, (_, index) => {
      const hour = oldestHour - index;
      return this.createRound(BigInt(100 + hour) * 1_000_000n, hour * HOUR_MS);
    });
  }

  /** Every source of one oracle shares `storage`, so a second one simulates a restart. */
  createPriceSource(options?: Partial<OraclePriceSourceOptions>) {
    return createOraclePriceSource({
      chainClient: this.chainClient,
      clock: this.clock,
      storage: this.storage,
      fetch: this.node.fetch,
      fiatRatesUrl: null,
      ...options,
    });
  }

  private handleMulticall = (dataHex: string): ContractResult => {
    const call = abi.parseTransaction({data: `0x${dataHex}`});
    if (call?.name === 'getCurrentBlockTimestamp') {
      return succeedWith(call.name, [this.node.blocks.getHeadTimeMs() / 1000]);
    }
    const subcalls: [string, boolean, string][] = [...call?.args[0]];
    if (subcalls.length > this.maxBatchSize) {
      return {status: 'aborted', message: 'CPU timeout'};
    }
    const results = subcalls.map(([target, , data]) => {
      const address = TronWeb.address.fromHex(`41${target.slice(2)}`);
      const handleCall = this.node.state.contracts.get(address);
      const result = handleCall?.(data.slice(2), MULTICALL_ADDRESS);
      const returnDataHex =
        result && 'returnDataHex' in result ? result.returnDataHex : '';
      return [result?.status !== 'reverted', `0x${returnDataHex}`];
    });
    return succeedWith('aggregate3', [results]);
  };
}
