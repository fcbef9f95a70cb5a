import type {KeyValueStorage} from '@app/services/device/key-value-storage';

/** `cache/<name>/<networkId>/<address>`, with or without further segments. */
const ADDRESS_CACHE_KEY_PATTERN = /^cache\/[^/]+\/[^/]+\/(T\w{33})(?:\/|$)/;

/** Removes the cache entries of every address but `keptAddresses`, on every network. */
export async function pruneAddressCaches(
  storage: KeyValueStorage,
  keptAddresses: ReadonlySet<string>,
): Promise<void> {
  for (const key of await storage.listKeys()) {
    const address = ADDRESS_CACHE_KEY_PATTERN.exec(key)?.[1];
    if (address !== undefined && !keptAddresses.has(address)) {
      await storage.removeItem(key);
    }
  }
}
