import type {CryptoProvider} from '@app/core/keys/crypto-provider';
import {
  type AddressDeriver,
  createAddressDeriver,
} from '@app/core/keys/derivation';
import type {Wallet, WalletAddress} from '@app/core/keys/wallet';
import {
  type WalletDescriptor,
  getMnemonicRef,
} from '@app/services/security/wallet-record';

export function createWalletAddress(
  walletId: string,
  index: number,
  name: string,
  deriveAddress: AddressDeriver,
): WalletAddress {
  const base58 = deriveAddress(index);
  return {id: `${walletId}/${index}`, walletId, index, base58, name};
}

/** The wallet with its first address, as it was when its keystore record was written. */
export function createWallet(
  crypto: CryptoProvider,
  id: string,
  descriptor: WalletDescriptor,
): Wallet {
  const {name, wordCount, createdTimeMs, colorIndex} = descriptor;
  const firstAddress = createWalletAddress(
    id,
    0,
    descriptor.firstAddressName,
    createAddressDeriver(crypto, descriptor.accountPublicKey),
  );
  return {
    id,
    name,
    mnemonicRef: getMnemonicRef(id),
    wordCount,
    createdTimeMs,
    colorIndex,
    addresses: [firstAddress],
  };
}
