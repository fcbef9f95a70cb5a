import type {NetworkId} from '@app/core/chain/network';
import type {KeyValueStorage} from '@app/services/device/key-value-storage';
import {CacheStorage} from '@app/services/storage/cache-storage';

import {AddressHistory} from './address-history';

export const MAX_STORED_HISTORY_COUNT = 12;
const MAX_LOADED_HISTORY_COUNT = 3;

/** The histories of the most recently viewed addresses. */
export class HistoryStore {
  private readonly cache: CacheStorage;
  /** By cache key, least recently used first. */
  private readonly histories = new Map<string, AddressHistory>();

  constructor(storage: KeyValueStorage) {
    this.cache = new CacheStorage(storage, 'history', MAX_STORED_HISTORY_COUNT);
  }

  getAddressHistory(networkId: NetworkId, address: string): AddressHistory {
    const key = `${networkId}/${address}`;
    const history =
      this.histories.get(key) ?? new AddressHistory(this.cache, key);
    this.histories.delete(key);
    this.histories.set(key, history);

    const [oldestKey] = this.histories.keys();
    if (oldestKey && this.histories.size > MAX_LOADED_HISTORY_COUNT) {
      this.histories.delete(oldestKey);
    }
    return history;
  }
}
