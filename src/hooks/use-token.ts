import {millisecondsInHour} from 'date-fns/constants';
import {useMemo} from 'react';
import * as v from 'valibot';

import {type Token, tokenSchema} from '@app/core/tokens/token';
import {
  type ClassifiedToken,
  classifyToken,
} from '@app/core/tokens/token-classification';
import {findVerifiedToken} from '@app/core/tokens/verified-tokens';
import {getMetadataKey} from '@app/models/token-metadata-store';
import {readTokenContract} from '@app/services/chain/token-contract';

import {useCachedQuery} from './use-cached-query';
import {useStores} from './use-stores';

const CONTRACT_STALE_TIME_MS = millisecondsInHour;

const nullableTokenSchema = v.nullable(tokenSchema);

export interface TokenClassifier {
  /** For metadata that came with a history row. */
  classifyToken: (token: Token) => ClassifiedToken;
  /** Looks among the verified, the added and the cached tokens. */
  findToken: (tokenId: string) => ClassifiedToken | undefined;
}

/** For lists. It makes no request, and keeps its identity until a result can change. */
export function useTokenClassifier(): TokenClassifier {
  const {network, tokens, tokenMetadata} = useStores();
  const {networkId} = network;
  const {overrides, addedTokens} = tokens.getPreferences(networkId);
  const {metadata} = tokenMetadata;

  return useMemo(() => {
    const classify = (token: Token) =>
      classifyToken(networkId, token, overrides[token.id]);
    return {
      classifyToken: classify,
      findToken: tokenId => {
        const token =
          findVerifiedToken(networkId, tokenId) ??
          addedTokens.find(({id}) => id === tokenId) ??
          metadata.get(getMetadataKey(networkId, tokenId));
        return token ? classify(token) : undefined;
      },
    };
  }, [networkId, overrides, addedTokens, metadata]);
}

export interface TokenQuery {
  /** `undefined` until the contract has answered, and `null` when it is not a TRC20 token. */
  token: ClassifiedToken | null | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/**
 * For a screen that parses or signs an amount. A verified token is returned at
 * once. Any other is read from its contract, because the index's decimals may be wrong.
 */
export function useToken(tokenId: string): TokenQuery {
  const {network, tokenMetadata} = useStores();
  const classifier = useTokenClassifier();
  const verifiedToken = findVerifiedToken(network.networkId, tokenId);

  const {data, error, refetch} = useCachedQuery({
    key: ['token', tokenId],
    schema: nullableTokenSchema,
    fetchData: async chainClient => {
      const result = await readTokenContract(chainClient, tokenId);
      if (!result.ok) {
        return null;
      }
      tokenMetadata.saveToken(chainClient.networkId, result.value);
      return result.value;
    },
    staleTimeMs: CONTRACT_STALE_TIME_MS,
    isCacheOnly: verifiedToken !== undefined,
  });

  const token = useMemo(() => {
    const knownToken = verifiedToken ?? data;
    return knownToken && classifier.classifyToken(knownToken);
  }, [classifier, verifiedToken, data]);

  return {token, error, refetch};
}
