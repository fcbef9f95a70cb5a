import {bytesToHex} from '@noble/hashes/utils.js';
import {action, computed, makeObservable, observableRef} from 'mobx';
import * as v from 'valibot';

import {
  type AddressDeriver,
  createAddressDeriver,
  deriveAccountPublicKey,
} from '@app/core/keys/derivation';
import type {Wallet, WalletAddress} from '@app/core/keys/wallet';
import type {AppServices} from '@app/services/app-services';
import type {Authorization} from '@app/services/security/authorization';
import type {Vault} from '@app/services/security/vault';
import {
  type WalletDescriptor,
  readWalletDescriptor,
} from '@app/services/security/wallet-record';

import {StoredState} from './stored-state';
import {createWallet, createWalletAddress} from './wallet-factory';
import {WalletList, type WalletListServices} from './wallet-list';

const WALLET_ID_BYTE_COUNT = 16;

export interface WalletDraft {
  /** Canonical, as `parseMnemonic` and `generateMnemonic` return it. */
  mnemonic: string;
  name: string;
  firstAddressName: string;
  isRestored: boolean;
}

/** Returns the default name of the address at `index`, in the user's language. */
type AddressNamer = (index: number) => string;

export class WalletStore {
  readonly list: WalletList;
  /** The wallet that was just restored, until the offer to scan it has been answered. */
  restoredWalletId: string | null = null;
  /** A separate record, so that a switch does not rewrite the list. */
  private readonly selectedAddressId: StoredState<string | null>;

  constructor(
    private readonly services: WalletListServices & Pick<AppServices, 'clock'>,
    private readonly vault: Vault,
    /** Removes what other stores hold about the addresses of a deleted wallet. */
    private readonly onWalletDeleted?: (
      deletedAddresses: string[],
    ) => Promise<unknown>,
  ) {
    this.list = new WalletList(services);
    this.selectedAddressId = new StoredState(services.storage, {
      key: 'user/selected-address',
      schema: v.nullable(v.string()),
      defaultValue: null,
    });
    makeObservable(this, {
      restoredWalletId: observableRef,
      addresses: computed,
      selectedAddress: computed,
      selectedWallet: computed,
      setRestoredWalletId: action,
    });
  }

  get wallets(): Wallet[] {
    return this.list.wallets;
  }

  /** The addresses of every wallet. */
  get addresses(): WalletAddress[] {
    return this.wallets.flatMap(wallet => wallet.addresses);
  }

  /** `null` only when there is no wallet. */
  get selectedAddress(): WalletAddress | null {
    const selectedId = this.selectedAddressId.value;
    const {addresses} = this;
    return addresses.find(({id}) => id === selectedId) ?? addresses[0] ?? null;
  }

  get selectedWallet(): Wallet | null {
    return (
      this.selectedAddress && this.findWallet(this.selectedAddress.walletId)
    );
  }

  get nextColorIndex(): number {
    return Math.max(-1, ...this.wallets.map(({colorIndex}) => colorIndex)) + 1;
  }

  async load(): Promise<void> {
    await Promise.all([this.list.load(), this.selectedAddressId.load()]);
  }

  findWallet(walletId: string): Wallet | null {
    return this.wallets.find(({id}) => id === walletId) ?? null;
  }

  selectAddress(addressId: string): Promise<void> {
    return this.selectedAddressId.update(() => addressId);
  }

  setRestoredWalletId(walletId: string | null): void {
    this.restoredWalletId = walletId;
  }

  /**
   * Adds and selects the wallet. A mnemonic that is already present selects
   * its wallet instead, and repairs that wallet's keystore record if it is damaged.
   */
  async addWallet(
    {mnemonic, name, firstAddressName, isRestored}: WalletDraft,
    authorization: Authorization,
  ): Promise<{wallet: Wallet; isDuplicate: boolean}> {
    const {clock, crypto} = this.services;
    const descriptor: WalletDescriptor = {
      accountPublicKey: await deriveAccountPublicKey(crypto, mnemonic),
      wordCount: mnemonic.split(' ').length,
      createdTimeMs: clock.getWallTimeMs(),
      colorIndex: this.nextColorIndex,
      name,
      firstAddressName,
    };
    const id = bytesToHex(crypto.getRandomBytes(WALLET_ID_BYTE_COUNT));
    const newWallet = createWallet(crypto, id, descriptor);
    const duplicate = this.wallets.find(
      ({addresses}) => addresses[0]?.base58 === newWallet.addresses[0]?.base58,
    );
    const wallet = duplicate ?? newWallet;
    const storeRecord = () =>
      this.vault.storeWallet(authorization, wallet.id, {descriptor, mnemonic});

    try {
      await (duplicate
        ? storeRecord()
        : this.list.addWallet(wallet, storeRecord));
    } finally {
      authorization.revoke();
    }
    // The wallet exists by now, so a selection that cannot be saved is no failure to add it.
    await this.selectedAddressId
      .update(selectedId => wallet.addresses[0]?.id ?? selectedId)
      .catch(() => undefined);
    this.setRestoredWalletId(isRestored && !duplicate ? wallet.id : null);
    return {wallet, isDuplicate: duplicate !== undefined};
  }

  /** Deleting the last wallet also removes the passcode and the biometric key. */
  async deleteWallet(
    walletId: string,
    authorization: Authorization,
  ): Promise<void> {
    const addresses = this.findWallet(walletId)?.addresses ?? [];
    try {
      await this.list.removeWallet(walletId, () =>
        this.vault.removeWallet(authorization, walletId),
      );
    } finally {
      authorization.revoke();
    }
    // A key without a wallet decrypts nothing, and the next first wallet replaces it.
    await this.vault.removeUnusedKey().catch(() => undefined);
    const deletedAddresses = addresses
      .map(({base58}) => base58)
      .filter(base58 => !this.addresses.some(kept => kept.base58 === base58));
    // The wallet is deleted by now, so data that cannot be removed is no failure to delete it.
    await this.onWalletDeleted?.(deletedAddresses).catch(() => undefined);
  }

  /** Rejects an authorization that came from biometrics. */
  revealMnemonic(
    walletId: string,
    authorization: Authorization,
  ): Promise<string> {
    return this.vault.revealMnemonic(authorization, walletId);
  }

  renameWallet(walletId: string, name: string): Promise<void> {
    return this.list.updateWallet(walletId, wallet => ({...wallet, name}));
  }

  renameAddress({id, walletId}: WalletAddress, name: string): Promise<void> {
    return this.list.updateWallet(walletId, wallet => ({
      ...wallet,
      addresses: wallet.addresses.map(address =>
        address.id === id ? {...address, name} : address,
      ),
    }));
  }

  /** Needs no authentication: it uses the account's extended public key. */
  async loadAddressDeriver(walletId: string): Promise<AddressDeriver> {
    const {crypto, keystore} = this.services;
    const {accountPublicKey} = await readWalletDescriptor(keystore, walletId);
    return createAddressDeriver(crypto, accountPublicKey);
  }

  /** False when ordinary storage holds an address that the keystore does not derive. */
  async verifyAddress(address: WalletAddress): Promise<boolean> {
    const deriveAddress = await this.loadAddressDeriver(address.walletId);
    return deriveAddress(address.index) === address.base58;
  }

  /** Adds the address after the highest index, without selecting it. */
  async addNextAddress(
    walletId: string,
    getName: AddressNamer,
  ): Promise<WalletAddress> {
    const deriveAddress = await this.loadAddressDeriver(walletId);
    const lastAddress = this.findWallet(walletId)?.addresses.at(-1);
    const index = (lastAddress?.index ?? -1) + 1;
    const address = createWalletAddress(
      walletId,
      index,
      getName(index),
      deriveAddress,
    );
    await this.insertAddresses(walletId, [address]);
    return address;
  }

  /** Skips each index that the wallet already has. */
  async addAddresses(
    walletId: string,
    indices: number[],
    getName: AddressNamer,
  ): Promise<void> {
    const deriveAddress = await this.loadAddressDeriver(walletId);
    const addresses = indices.map(index =>
      createWalletAddress(walletId, index, getName(index), deriveAddress),
    );
    await this.insertAddresses(walletId, addresses);
  }

  private insertAddresses(
    walletId: string,
    newAddresses: WalletAddress[],
  ): Promise<void> {
    return this.list.updateWallet(walletId, wallet => {
      const addressesByIndex = new Map(
        [...newAddresses, ...wallet.addresses].map(address => [
          address.index,
          address,
        ]),
      );
      const addresses = [...addressesByIndex.values()];
      return {
        ...wallet,
        addresses: addresses.sort(
          (first, second) => first.index - second.index,
        ),
      };
    });
  }
}
