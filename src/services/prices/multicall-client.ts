import {BURN_ADDRESS} from '@app/core/address';
import {decodeUint} from '@app/core/chain/abi';
import {ChainError} from '@app/core/chain/chain-error';
import {
  type Subcall,
  type SubcallResult,
  decodeAggregate3Result,
  encodeAggregate3Call,
} from '@app/core/chain/multicall';

import type {ChainClient} from '../chain/chain-client';

const MULTICALL_ADDRESS = 'TEazPvZwDjDtFeJupyo7QunvnrnUjPH8ED';
export const MAX_BATCH_SIZE = 50;

/** Multicall3's `getCurrentBlockTimestamp()`, in seconds. */
export const BLOCK_TIME_CALL: Subcall = {
  contractAddress: MULTICALL_ADDRESS,
  dataHex: '0f28c97d',
};

/** Each result, by the `Subcall` object that requested it. */
export type SubcallResults = Map<Subcall, SubcallResult>;

function decodeResults(returnDataHex: string): SubcallResult[] {
  try {
    return decodeAggregate3Result(returnDataHex);
  } catch (error) {
    throw new ChainError('invalidReply', `aggregate3 returned ${error}`);
  }
}

/** Runs constant calls on mainnet through Multicall3. */
export class MulticallClient {
  /** Halves when a batch exceeds the node's CPU limit, and then grows back by one at a time. */
  private batchSize = MAX_BATCH_SIZE;

  constructor(private readonly chainClient: ChainClient) {}

  async callInBatches(subcalls: readonly Subcall[]): Promise<SubcallResults> {
    const results: SubcallResults = new Map();
    let startIndex = 0;
    while (startIndex < subcalls.length) {
      const batch = subcalls.slice(startIndex, startIndex + this.batchSize);
      const reply = await this.callContract({
        contractAddress: MULTICALL_ADDRESS,
        dataHex: encodeAggregate3Call(batch),
      });
      if (reply.status === 'aborted' && batch.length > 1) {
        this.batchSize = Math.ceil(batch.length / 2);
        continue;
      }
      if (reply.status !== 'succeeded') {
        throw new ChainError(
          'nodeError',
          `aggregate3 with ${batch.length} subcalls has status ${reply.status}`,
        );
      }
      const batchResults = decodeResults(reply.returnDataHex);
      batch.forEach((subcall, index) => {
        const result = batchResults[index];
        if (result === undefined) {
          throw new ChainError(
            'invalidReply',
            `aggregate3 returned ${batchResults.length} results, expected ${batch.length}`,
          );
        }
        results.set(subcall, result);
      });
      startIndex += batch.length;
    }
    this.batchSize = Math.min(this.batchSize + 1, MAX_BATCH_SIZE);
    return results;
  }

  /** One request for each subcall, for a contract that refuses other contracts as callers. */
  async callDirectly(subcalls: readonly Subcall[]): Promise<SubcallResults> {
    const results: SubcallResults = new Map();
    for (const subcall of subcalls) {
      const reply = await this.callContract(subcall);
      if (reply.status === 'aborted') {
        throw new ChainError(
          'nodeError',
          `call to ${subcall.contractAddress} was aborted: ${reply.message}`,
        );
      }
      results.set(subcall, {
        isSuccessful: reply.status === 'succeeded',
        returnDataHex:
          reply.status === 'contractMissing' ? '' : reply.returnDataHex,
      });
    }
    return results;
  }

  private callContract(subcall: Subcall) {
    return this.chainClient.callContract({
      ownerAddress: BURN_ADDRESS,
      ...subcall,
    });
  }
}

/** The data of a successful subcall, or empty text, which no decoder accepts. */
export function getReturnData(
  results: SubcallResults,
  subcall: Subcall,
): string {
  const result = results.get(subcall);
  return result?.isSuccessful ? result.returnDataHex : '';
}

/** `results` must include `BLOCK_TIME_CALL`. */
export function readBlockTimeMs(results: SubcallResults): number {
  const blockTimeHex = getReturnData(results, BLOCK_TIME_CALL);
  if (blockTimeHex === '') {
    throw new ChainError('invalidReply', 'aggregate3 returned no block time');
  }
  return Number(decodeUint(blockTimeHex)) * 1000;
}
