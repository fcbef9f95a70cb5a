import {generateAddress} from './generated-values';

export const PRODUCER_COUNT = 27;

const NAME_PREFIXES = (
  'cedar harbor north summit meadow atlas juniper orbit granite ' +
  'lantern delta aurora basalt'
).split(' ');
const NAME_SUFFIXES =
  'node stake labs pool validator guild network capital dao works'.split(' ');
const COMMISSION_PERCENTS = [10, 20, 0, 5, 15, 100, 20];

export interface RepresentativeState {
  address: string;
  url: string;
  voteCount: bigint;
  commissionPercent: number;
}

function createUrl(index: number): string {
  const prefix = NAME_PREFIXES[index % NAME_PREFIXES.length];
  const suffix = NAME_SUFFIXES[index % NAME_SUFFIXES.length];
  const repeatCount = Math.floor(
    index / (NAME_PREFIXES.length * NAME_SUFFIXES.length),
  );
  return `https://${prefix}-${suffix}${repeatCount === 0 ? '' : repeatCount + 1}.example`;
}

/** As on mainnet, the producers hold nearly all of about 42 billion votes. */
function computeVoteCount(index: number): bigint {
  return index < PRODUCER_COUNT
    ? 2_104_318_552n - BigInt(index) * 44_871_309n
    : 310_456_789n / BigInt(index - PRODUCER_COUNT + 1) ** 2n;
}

/** Ordered by votes, descending. The sixth keeps all of its rewards. */
export function createRepresentatives(count: number): RepresentativeState[] {
  return Array.from({length: count}, (_, index) => ({
    address: generateAddress(`representative ${index}`),
    url: createUrl(index),
    voteCount: computeVoteCount(index),
    commissionPercent: COMMISSION_PERCENTS[index % COMMISSION_PERCENTS.length]!,
  }));
}
