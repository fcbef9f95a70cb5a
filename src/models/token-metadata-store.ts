import {makeObservable, observableRef, runInAction} from 'mobx';
import * as v from 'valibot';

import type {NetworkId} from '@app/core/chain/network';
import {type Token, tokenSchema} from '@app/core/tokens/token';
import {sanitizeToken} from '@app/core/tokens/token-text';
import type {ChainClient} from '@app/services/chain/chain-client';
import type {CacheStorage} from '@app/services/storage/cache-storage';

const MAX_METADATA_COUNT = 2500;

const CACHE_KEY = 'tokenMetadata';

const entriesSchema = v.array(v.tuple([v.string(), v.nullable(tokenSchema)]));

/** Keyed by `getMetadataKey`, oldest first. `null` marks a contract with no valid metadata. */
type TokenMetadata = ReadonlyMap<string, Token | null>;

export function getMetadataKey(networkId: NetworkId, tokenId: string): string {
  return `${networkId}/${tokenId}`;
}

/** A bounded cache of the symbol, name and decimals that unverified contracts declare. */
export class TokenMetadataStore {
  metadata: TokenMetadata = new Map();

  constructor(private readonly cache: CacheStorage) {
    makeObservable(this, {metadata: observableRef});
  }

  async load(): Promise<void> {
    const entries = await this.cache.readEntry(CACHE_KEY, entriesSchema);
    this.setMetadata(new Map(entries));
  }

  async fetchMetadata(
    chainClient: ChainClient,
    contractAddresses: readonly string[],
  ): Promise<void> {
    const tokens = await chainClient.getTokenMetadata(contractAddresses, {
      priority: 'low',
    });
    this.addEntries(
      contractAddresses.map(address => {
        const token = tokens.find(({id}) => id === address);
        const key = getMetadataKey(chainClient.networkId, address);
        return [key, token ? sanitizeToken(token) : null];
      }),
    );
  }

  /** Replaces the index's description with the contract's own. */
  saveToken(networkId: NetworkId, token: Token): void {
    this.addEntries([[getMetadataKey(networkId, token.id), token]]);
  }

  private addEntries(newEntries: [string, Token | null][]): void {
    const entries = [...new Map([...this.metadata, ...newEntries])].slice(
      -MAX_METADATA_COUNT,
    );
    this.setMetadata(new Map(entries));
    void this.cache.writeEntry(CACHE_KEY, entries);
  }

  private setMetadata(metadata: TokenMetadata): void {
    runInAction(() => {
      this.metadata = metadata;
    });
  }
}
