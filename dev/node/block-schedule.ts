import type {FakeClock} from '@dev/fakes/fake-clock';

import {generateHash} from './generated-values';

export const BLOCK_INTERVAL_MS = 3000;

const FIRST_BLOCK_TIME_MS = 1_529_891_469_000;
const TAPOS_BLOCK_COUNT = 65_536;
const MAINNET_GENESIS_BLOCK_ID =
  '00000000000000001ebf88508a03865c71d452e25f4d51194196a1d22b6653dc';

export interface Block {
  number: number;
  timeMs: number;
  id: string;
}

/** Computes blocks from the clock on demand, so any amount of time passes at no cost. */
export class BlockSchedule {
  genesisBlockId = MAINNET_GENESIS_BLOCK_ID;
  /** How far the head block is behind the clock, as on a node that is out of sync. */
  headLagMs = 0;
  /** How far the solid block is behind the head block. */
  solidLagMs = 57_000;

  constructor(private readonly clock: FakeClock) {}

  getBlockNumberAt(timeMs: number): number {
    return Math.floor((timeMs - FIRST_BLOCK_TIME_MS) / BLOCK_INTERVAL_MS);
  }

  getBlockTimeMs(number: number): number {
    return FIRST_BLOCK_TIME_MS + number * BLOCK_INTERVAL_MS;
  }

  getHeadNumber(): number {
    return this.getBlockNumberAt(this.clock.getTrueTimeMs() - this.headLagMs);
  }

  getHeadTimeMs(): number {
    return this.getBlockTimeMs(this.getHeadNumber());
  }

  getSolidNumber(): number {
    return this.getBlockNumberAt(this.getHeadTimeMs() - this.solidLagMs);
  }

  getBlock(number: number): Block {
    if (number === 0) {
      return {number, timeMs: 0, id: this.genesisBlockId};
    }
    const hash = generateHash(`${this.genesisBlockId}/${number}`);
    const id = number.toString(16).padStart(16, '0') + hash.slice(16);
    return {number, timeMs: this.getBlockTimeMs(number), id};
  }

  /** The TAPOS check: the reference must name one of the last 65,536 blocks. */
  hasReferenceBlock(
    refBlockBytesHex: string,
    refBlockHashHex: string,
  ): boolean {
    const headNumber = this.getHeadNumber();
    const lowBits = parseInt(refBlockBytesHex, 16);
    const number = headNumber - ((headNumber - lowBits) % TAPOS_BLOCK_COUNT);
    return this.getBlock(number).id.slice(16, 32) === refBlockHashHex;
  }
}
