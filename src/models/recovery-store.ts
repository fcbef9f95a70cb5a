import {makeObservable, observableRef, runInAction} from 'mobx';

import type {KeyValueStorage} from '@app/services/device/key-value-storage';
import {withSplitValues} from '@app/services/storage/split-value-storage';

import {DAMAGED_KEY_PREFIX} from './stored-state';
import type {WalletList} from './wallet-list';

const ARCHIVED_KEY_PREFIX = 'archived/';

/** What a launch repaired or found missing. It is reported on every launch until the user dismisses it. */
export class RecoveryStore {
  damagedKeys: string[] = [];
  private readonly storage: KeyValueStorage;

  constructor(
    storage: KeyValueStorage,
    private readonly walletList: WalletList,
  ) {
    this.storage = withSplitValues(storage);
    makeObservable(this, {damagedKeys: observableRef});
  }

  get hasDamagedData(): boolean {
    return this.damagedKeys.length > 0;
  }

  get wereWalletsRebuilt(): boolean {
    return this.walletList.wasRebuilt;
  }

  get damagedWalletCount(): number {
    return this.walletList.damagedWalletIds.length;
  }

  get lostWalletNames(): string[] {
    return this.walletList.lostWallets.map(({name}) => name);
  }

  /** Call it after every other store has loaded. */
  async load(): Promise<void> {
    const keys = await this.storage.listKeys();
    this.setDamagedKeys(keys.filter(key => key.startsWith(DAMAGED_KEY_PREFIX)));
  }

  /** Damaged records move to `archived/`, so that nothing is erased. */
  async dismissReport(): Promise<void> {
    for (const key of this.damagedKeys) {
      const text = await this.storage.getItem(key);
      if (text !== null) {
        await this.storage.setItem(ARCHIVED_KEY_PREFIX + key, text);
        await this.storage.removeItem(key);
      }
    }
    this.setDamagedKeys([]);
    await this.walletList.acknowledgeRecovery();
  }

  private setDamagedKeys(keys: string[]): void {
    runInAction(() => {
      this.damagedKeys = keys;
    });
  }
}
