import {computed, makeObservable} from 'mobx';

import type {LabeledAddress} from '@app/core/recipients/labeled-address';

import type {ContactsStore} from './contacts-store';
import type {WalletStore} from './wallet-store';

/** Every address that the user named, derived from the wallets and the address book. */
export class AddressDirectory {
  constructor(
    private readonly walletStore: Pick<
      WalletStore,
      'selectedWallet' | 'wallets'
    >,
    private readonly contactsStore: Pick<ContactsStore, 'contacts'>,
  ) {
    makeObservable(this, {
      contacts: computed,
      entriesByAddress: computed,
      ownAddresses: computed,
    });
  }

  /** Wallets share default address names, so an address of another wallet names its wallet too. */
  get ownAddresses(): readonly LabeledAddress[] {
    const {selectedWallet, wallets} = this.walletStore;
    return wallets.flatMap(wallet =>
      wallet.addresses.map(({base58, name}) => ({
        kind: 'own',
        address: base58,
        label:
          wallet.id === selectedWallet?.id ? name : `${wallet.name} · ${name}`,
      })),
    );
  }

  get contacts(): readonly LabeledAddress[] {
    return this.contactsStore.contacts.map(({address, label}) => ({
      kind: 'contact',
      address,
      label,
    }));
  }

  /** An own address takes precedence over a contact. */
  get entriesByAddress(): ReadonlyMap<string, LabeledAddress> {
    return new Map(
      [...this.contacts, ...this.ownAddresses].map(entry => [
        entry.address,
        entry,
      ]),
    );
  }
}
