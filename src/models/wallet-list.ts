import {computed, makeObservable, observableRef, runInAction} from 'mobx';
import * as v from 'valibot';

import {type Wallet, walletSchema} from '@app/core/keys/wallet';
import type {AppServices} from '@app/services/app-services';
import {DamagedRecordError} from '@app/services/security/keystore-record';
import {
  archiveWalletRecord,
  listWalletIds,
  readWalletDescriptor,
} from '@app/services/security/wallet-record';

import {StoredState} from './stored-state';
import {createWallet} from './wallet-factory';

const walletListSchema = v.object({
  wallets: v.array(walletSchema),
  /** The wallet whose keystore record is being written or removed. */
  pendingWalletId: v.nullable(v.string()),
  /** True from a rebuild out of the keystore until the user has been told. */
  wasRebuilt: v.boolean(),
});
type StoredWalletList = v.InferOutput<typeof walletListSchema>;

export type WalletListServices = Pick<
  AppServices,
  'crypto' | 'keystore' | 'storage'
>;

/**
 * Keeps ordinary storage consistent with the keystore. A wallet exists exactly
 * while its keystore record does, so one keystore write adds or deletes it.
 */
export class WalletList {
  private readonly state: StoredState<StoredWalletList>;
  keystoreWalletIds: ReadonlySet<string> = new Set();
  /** Wallets that ordinary storage does not list, and whose keystore record fails validation. */
  readonly damagedWalletIds: string[] = [];

  constructor(private readonly services: WalletListServices) {
    this.state = new StoredState<StoredWalletList>(services.storage, {
      key: 'user/wallets',
      schema: walletListSchema,
      defaultValue: {wallets: [], pendingWalletId: null, wasRebuilt: false},
    });
    makeObservable(this, {keystoreWalletIds: observableRef, wallets: computed});
  }

  get wallets(): Wallet[] {
    return this.state.value.wallets.filter(({id}) =>
      this.keystoreWalletIds.has(id),
    );
  }

  get wasRebuilt(): boolean {
    return this.state.value.wasRebuilt;
  }

  /** Wallets whose keystore record the system removed. Only their mnemonic restores them. */
  get lostWallets(): Wallet[] {
    const {wallets, pendingWalletId} = this.state.value;
    return wallets.filter(
      ({id}) => id !== pendingWalletId && !this.keystoreWalletIds.has(id),
    );
  }

  async load(): Promise<void> {
    const [walletIds] = await Promise.all([
      listWalletIds(this.services.keystore),
      this.state.load(),
    ]);
    this.setKeystoreWalletIds(walletIds);
    const listedIds = new Set(this.state.value.wallets.map(({id}) => id));
    const unlistedIds = walletIds.filter(id => !listedIds.has(id));
    if (unlistedIds.length > 0) {
      await this.rebuildWallets(unlistedIds);
    }
    if (walletIds.length > 0 && this.wallets.length === 0) {
      throw new Error(`all ${walletIds.length} wallet records are damaged`);
    }
    if (this.state.value.pendingWalletId !== null) {
      await this.finishPendingChange();
    }
  }

  async addWallet(
    wallet: Wallet,
    writeKeystoreRecord: () => Promise<void>,
  ): Promise<void> {
    await this.state.update(list => ({
      ...list,
      wallets: [...this.dropPendingWallet(list), wallet],
      pendingWalletId: wallet.id,
    }));
    await writeKeystoreRecord();
    this.setKeystoreWalletIds([...this.keystoreWalletIds, wallet.id]);
    await this.finishPendingChange();
  }

  async removeWallet(
    walletId: string,
    removeKeystoreRecord: () => Promise<void>,
  ): Promise<void> {
    await this.state.update(list => ({
      ...list,
      wallets: this.dropPendingWallet(list),
      pendingWalletId: walletId,
    }));
    await removeKeystoreRecord();
    this.setKeystoreWalletIds(
      [...this.keystoreWalletIds].filter(id => id !== walletId),
    );
    await this.finishPendingChange();
  }

  updateWallet(
    walletId: string,
    getNextWallet: (wallet: Wallet) => Wallet,
  ): Promise<void> {
    return this.state.update(list => ({
      ...list,
      wallets: list.wallets.map(wallet =>
        wallet.id === walletId ? getNextWallet(wallet) : wallet,
      ),
    }));
  }

  /** Call it once the user has been told about the rebuilt, lost and damaged wallets. */
  async acknowledgeRecovery(): Promise<void> {
    for (const walletId of this.damagedWalletIds.splice(0)) {
      await archiveWalletRecord(this.services.keystore, walletId);
    }
    await this.state.update(list => ({
      ...list,
      wasRebuilt: false,
      wallets: list.wallets.filter(
        wallet => !this.lostWallets.includes(wallet),
      ),
    }));
  }

  /** A damaged record does not keep the other wallets from opening. */
  private async rebuildWallets(walletIds: string[]): Promise<void> {
    const {crypto, keystore} = this.services;
    const rebuiltWallets: Wallet[] = [];
    for (const id of walletIds) {
      try {
        const descriptor = await readWalletDescriptor(keystore, id);
        rebuiltWallets.push(createWallet(crypto, id, descriptor));
      } catch (error) {
        if (!(error instanceof DamagedRecordError)) {
          throw error;
        }
        this.damagedWalletIds.push(id);
      }
    }
    if (rebuiltWallets.length === 0) {
      return;
    }
    rebuiltWallets.sort(
      (first, second) => first.createdTimeMs - second.createdTimeMs,
    );
    await this.state.update(list => ({
      ...list,
      wallets: [...list.wallets, ...rebuiltWallets],
      wasRebuilt: true,
    }));
  }

  /** The pending wallet stays only if its keystore record exists. */
  private dropPendingWallet(list: StoredWalletList): Wallet[] {
    return list.wallets.filter(
      ({id}) => id !== list.pendingWalletId || this.keystoreWalletIds.has(id),
    );
  }

  /** The keystore already holds the outcome, so a failure here changes nothing and `load` repeats it. */
  private finishPendingChange(): Promise<void> {
    return this.state
      .update(list => ({
        ...list,
        wallets: this.dropPendingWallet(list),
        pendingWalletId: null,
      }))
      .catch(() => undefined);
  }

  private setKeystoreWalletIds(walletIds: string[]): void {
    runInAction(() => {
      this.keystoreWalletIds = new Set(walletIds);
    });
  }
}
