import * as v from 'valibot';

import type {NetworkId} from '@app/core/chain/network';
import {type Token, tokenSchema} from '@app/core/tokens/token';
import {
  type TokenOverride,
  tokenOverrideSchema,
} from '@app/core/tokens/token-classification';
import type {KeyValueStorage} from '@app/services/device/key-value-storage';

import {StoredState} from './stored-state';

const preferencesSchema = v.object({
  /** By contract address. */
  overrides: v.record(v.string(), tokenOverrideSchema),
  /** Listed even with a zero balance. */
  addedTokens: v.array(tokenSchema),
});
export type TokenPreferences = v.InferOutput<typeof preferencesSchema>;

const DEFAULT_PREFERENCES: TokenPreferences = {overrides: {}, addedTokens: []};

/** The tokens that the user added, showed or hid, by network. */
export class TokenStore {
  readonly state: StoredState<Record<NetworkId, TokenPreferences>>;

  constructor(storage: KeyValueStorage) {
    this.state = new StoredState(storage, {
      key: 'user/tokens',
      schema: v.record(v.string(), preferencesSchema),
      defaultValue: {},
    });
  }

  getPreferences(networkId: NetworkId): TokenPreferences {
    return this.state.value[networkId] ?? DEFAULT_PREFERENCES;
  }

  setOverride(
    networkId: NetworkId,
    tokenId: string,
    override: TokenOverride,
  ): Promise<void> {
    return this.updatePreferences(networkId, ({overrides, addedTokens}) => ({
      overrides: {...overrides, [tokenId]: override},
      addedTokens,
    }));
  }

  /** Also shows the token, if it was hidden. */
  addToken(networkId: NetworkId, token: Token): Promise<void> {
    return this.updatePreferences(networkId, ({overrides, addedTokens}) => ({
      overrides: {...overrides, [token.id]: 'show'},
      addedTokens: [...addedTokens.filter(({id}) => id !== token.id), token],
    }));
  }

  private updatePreferences(
    networkId: NetworkId,
    getNextPreferences: (preferences: TokenPreferences) => TokenPreferences,
  ): Promise<void> {
    return this.state.update(preferencesByNetwork => ({
      ...preferencesByNetwork,
      [networkId]: getNextPreferences(this.getPreferences(networkId)),
    }));
  }
}
