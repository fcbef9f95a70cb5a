import {millisecondsInHour} from 'date-fns/constants';

import {
  decodeRevertReason,
  decodeString,
  decodeUint,
} from '@app/core/chain/abi';
import type {Subcall} from '@app/core/chain/multicall';
import {MAINNET_ID} from '@app/core/chain/network';
import {
  FEED_SELECTORS,
  decodeRound,
  isUsableRound,
} from '@app/core/prices/oracle-round';
import {
  PRICED_SYMBOLS,
  type PriceFeed,
  getPriceFeeds,
} from '@app/core/prices/price-feeds';
import {TRX, type Token} from '@app/core/tokens/token';
import {getVerifiedTokens} from '@app/core/tokens/verified-tokens';
import type {ChainClient} from '@app/services/chain/chain-client';
import {readTokenContract} from '@app/services/chain/token-contract';
import {
  BLOCK_TIME_CALL,
  MulticallClient,
  getReturnData,
  readBlockTimeMs,
} from '@app/services/prices/multicall-client';

export interface CheckResult {
  subject: string;
  /** Empty when the chain agrees with the bundled data. */
  problems: string[];
}

function compareField(name: string, actual: unknown, expected: unknown) {
  return actual === expected
    ? []
    : [`${name} is ${actual}, expected ${expected}`];
}

async function checkToken(chainClient: ChainClient, token: Token) {
  const result = await readTokenContract(chainClient, token.id);
  if (!result.ok) {
    return [`contract read failed with ${result.error}`];
  }
  return [
    ...compareField('symbol', result.value.symbol, token.symbol),
    ...compareField('decimals', result.value.decimals, token.decimals),
  ];
}

async function checkFeed(multicall: MulticallClient, feed: PriceFeed) {
  const createCall = (dataHex: string): Subcall => ({
    contractAddress: feed.address,
    dataHex,
  });
  const descriptionCall = createCall(FEED_SELECTORS.description);
  const decimalsCall = createCall(FEED_SELECTORS.decimals);
  const roundCall = createCall(FEED_SELECTORS.latestRoundData);
  const results = await multicall.callInBatches([
    BLOCK_TIME_CALL,
    descriptionCall,
    decimalsCall,
    roundCall,
  ]);

  const round = decodeRound(getReturnData(results, roundCall));
  if (round === null) {
    const reason = decodeRevertReason(
      results.get(roundCall)?.returnDataHex ?? '',
    );
    return [
      `latestRoundData through Multicall3 failed: ${reason ?? 'no data'}`,
    ];
  }
  const description = decodeString(getReturnData(results, descriptionCall));
  const decimals = Number(decodeUint(getReturnData(results, decimalsCall)));
  const blockTimeMs = readBlockTimeMs(results);
  const ageHours = (blockTimeMs - round.updatedTimeMs) / millisecondsInHour;
  return [
    ...compareField('description', description.replace(/\s/g, ''), feed.pair),
    ...compareField('decimals', decimals, feed.decimals),
    ...(isUsableRound(round, blockTimeMs)
      ? []
      : [
          `answer ${round.answer} with age ${ageHours.toFixed(1)} h is unusable`,
        ]),
  ];
}

async function runCheck(
  subject: string,
  findProblems: () => Promise<string[]>,
): Promise<CheckResult> {
  try {
    return {subject, problems: await findProblems()};
  } catch (error) {
    return {subject, problems: [String(error)]};
  }
}

/** Compares every bundled token and feed with the chain, one at a time, by constant calls only. */
export async function* runMainnetChecks(
  chainClient: ChainClient,
): AsyncGenerator<CheckResult> {
  for (const token of getVerifiedTokens(MAINNET_ID)) {
    if (token.id !== TRX.id) {
      yield runCheck(`${token.symbol} ${token.id}`, () =>
        checkToken(chainClient, token),
      );
    }
  }
  const multicall = new MulticallClient(chainClient);
  const feedsByAddress = new Map(
    PRICED_SYMBOLS.flatMap(getPriceFeeds).map(feed => [feed.address, feed]),
  );
  for (const feed of feedsByAddress.values()) {
    yield runCheck(`${feed.provider} ${feed.pair} ${feed.address}`, () =>
      checkFeed(multicall, feed),
    );
  }
}
