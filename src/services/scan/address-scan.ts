import {checkPermissions} from '@app/core/chain/permissions';
import type {AddressDeriver} from '@app/core/keys/derivation';

import type {ChainClient, RequestOptions} from '../chain/chain-client';

/** BIP44's gap limit: the scan ends after this many consecutive inactive addresses. */
export const SCAN_GAP_LIMIT = 20;

const MAX_BATCH_SIZE = 4;

/** More than one, because the client leaves out rows that are not TRC20 events. */
const TOKEN_EVENT_LIMIT = 20;

export interface ScanProgress {
  nextIndex: number;
  /** The derivation indices of the active addresses, ascending. */
  activeIndices: readonly number[];
  /** Those of `activeIndices` that the wallet's key does not control alone. */
  changedPermissionIndices: readonly number[];
}

export const INITIAL_SCAN_PROGRESS: ScanProgress = {
  nextIndex: 0,
  activeIndices: [],
  changedPermissionIndices: [],
};

interface ScanOptions {
  chainClient: ChainClient;
  deriveAddress: AddressDeriver;
  /** The last progress of an interrupted scan resumes it. */
  initialProgress: ScanProgress;
  signal: AbortSignal;
  /** Runs before the progress passes `index`, so a resumed scan repeats a failed save. */
  saveActiveAddress: (index: number) => Promise<void>;
  onProgress: (progress: ScanProgress) => void;
}

/** Returns the number of consecutive inactive addresses before `nextIndex`. */
export function getGapLength({nextIndex, activeIndices}: ScanProgress): number {
  return nextIndex - (activeIndices.at(-1) ?? -1) - 1;
}

/** Any TRX transaction creates the account. A TRC20 transfer does not, so only the index knows of it. */
async function inspectAddress(
  chainClient: ChainClient,
  address: string,
  options: RequestOptions,
): Promise<{isActive: boolean; hasChangedPermissions: boolean}> {
  const account = await chainClient.getAccount(address, options);
  const hasChangedPermissions = checkPermissions(account).risk !== null;
  if (account !== null) {
    return {isActive: true, hasChangedPermissions};
  }
  const {rows, skippedRowCount} = await chainClient.getTokenEventPage(
    address,
    {limit: TOKEN_EVENT_LIMIT},
    options,
  );
  return {isActive: rows.length + skippedRowCount > 0, hasChangedPermissions};
}

/** Reports in index order. Rejects at the first failed request or save, and when `signal` aborts. */
export async function scanAddresses({
  chainClient,
  deriveAddress,
  initialProgress,
  signal,
  saveActiveAddress,
  onProgress,
}: ScanOptions): Promise<void> {
  const options: RequestOptions = {priority: 'low', signal};
  let progress = initialProgress;
  while (getGapLength(progress) < SCAN_GAP_LIMIT) {
    const firstIndex = progress.nextIndex;
    const batchSize = Math.min(
      MAX_BATCH_SIZE,
      SCAN_GAP_LIMIT - getGapLength(progress),
    );
    const results = await Promise.allSettled(
      Array.from({length: batchSize}, (_, offset) =>
        inspectAddress(
          chainClient,
          deriveAddress(firstIndex + offset),
          options,
        ),
      ),
    );
    for (const result of results) {
      if (result.status === 'rejected') {
        throw result.reason;
      }
      const {
        nextIndex: index,
        activeIndices,
        changedPermissionIndices,
      } = progress;
      const {isActive, hasChangedPermissions} = result.value;
      if (isActive) {
        await saveActiveAddress(index);
      }
      progress = {
        nextIndex: index + 1,
        activeIndices: isActive ? [...activeIndices, index] : activeIndices,
        changedPermissionIndices: hasChangedPermissions
          ? [...changedPermissionIndices, index]
          : changedPermissionIndices,
      };
      onProgress(progress);
    }
  }
}
