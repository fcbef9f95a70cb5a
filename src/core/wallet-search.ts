import type {Wallet} from './wallet';

/** Keeps each wallet whose name contains `query`, and only the matching addresses of the others. */
export function searchWallets(wallets: Wallet[], query: string): Wallet[] {
  const term = query.trim().toLowerCase();
  const isMatch = (text: string) => text.toLowerCase().includes(term);
  return wallets.flatMap(wallet => {
    if (isMatch(wallet.name)) {
      return wallet;
    }
    const addresses = wallet.addresses.filter(
      ({name, base58}) => isMatch(name) || isMatch(base58),
    );
    return addresses.length > 0 ? {...wallet, addresses} : [];
  });
}
