import * as v from 'valibot';

import {parseJson, stringifyJson} from '@app/core/json';
import type {KeyValueStorage} from '@app/services/device/key-value-storage';

import {MAX_VALUE_LENGTH} from './value-limit';

const SCHEMA_VERSION = 1;

/**
 * A bounded store for data that the node can supply again. It never rejects:
 * an entry that cannot be read is a miss, and one that cannot be written is dropped.
 */
export class CacheStorage {
  private readonly keyPrefix: string;
  /** Storage keys, least recently written first. */
  private storageKeys: Promise<Set<string>> | undefined;

  constructor(
    private readonly storage: KeyValueStorage,
    name: string,
    private readonly maxEntryCount: number,
  ) {
    this.keyPrefix = `cache/${name}/`;
  }

  async readEntry<Data>(
    key: string,
    schema: v.GenericSchema<unknown, Data>,
  ): Promise<Data | null> {
    try {
      const text = await this.storage.getItem(this.keyPrefix + key);
      const entrySchema = v.object({
        schemaVersion: v.literal(SCHEMA_VERSION),
        data: schema,
      });
      return text === null
        ? null
        : (v.parse(entrySchema, parseJson(text)).data as Data);
    } catch {
      return null;
    }
  }

  /** Resolves whether the entry was stored. */
  async writeEntry(key: string, data: unknown): Promise<boolean> {
    const storageKey = this.keyPrefix + key;
    const text = stringifyJson({schemaVersion: SCHEMA_VERSION, data});
    if (text.length > MAX_VALUE_LENGTH) {
      return false;
    }
    try {
      const storageKeys = await this.getStorageKeys();
      storageKeys.delete(storageKey);
      storageKeys.add(storageKey);
      await this.evictOldestEntries(storageKeys);
      await this.storage.setItem(storageKey, text);
      return true;
    } catch {
      return false;
    }
  }

  private getStorageKeys(): Promise<Set<string>> {
    this.storageKeys ??= this.storage.listKeys().then(
      keys => new Set(keys.filter(key => key.startsWith(this.keyPrefix))),
      (error: unknown) => {
        this.storageKeys = undefined;
        throw error;
      },
    );
    return this.storageKeys;
  }

  private async evictOldestEntries(storageKeys: Set<string>): Promise<void> {
    for (const storageKey of storageKeys) {
      if (storageKeys.size <= this.maxEntryCount) {
        return;
      }
      storageKeys.delete(storageKey);
      await this.storage.removeItem(storageKey);
    }
  }
}
