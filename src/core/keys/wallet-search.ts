import {matchesQuery} from '@app/core/text/text-search';

import type {Wallet} from './wallet';

/** Keeps each wallet whose name contains `query`, and only the matching addresses of the others. */
export function searchWallets(wallets: Wallet[], query: string): Wallet[] {
  return wallets.flatMap(wallet => {
    if (matchesQuery(wallet.name, query)) {
      return wallet;
    }
    const addresses = wallet.addresses.filter(
      ({name, base58}) =>
        matchesQuery(name, query) || matchesQuery(base58, query),
    );
    return addresses.length > 0 ? {...wallet, addresses} : [];
  });
}
