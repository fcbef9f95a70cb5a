import type {Wallet, WalletAddress} from '@app/core/keys/wallet';

export type WalletListItem = {key: string; wallet: Wallet} & (
  {kind: 'heading' | 'actions'} | {kind: 'address'; address: WalletAddress}
);

/** Flattens the wallets, so that a list mounts only the visible rows of a wallet with many addresses. */
export function listWalletItems(wallets: Wallet[]): WalletListItem[] {
  return wallets.flatMap((wallet): WalletListItem[] => [
    {kind: 'heading', key: `heading/${wallet.id}`, wallet},
    ...wallet.addresses.map((address): WalletListItem => ({
      kind: 'address',
      key: address.id,
      wallet,
      address,
    })),
    {kind: 'actions', key: `actions/${wallet.id}`, wallet},
  ]);
}
