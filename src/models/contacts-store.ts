import {bytesToHex} from '@noble/hashes/utils.js';
import * as v from 'valibot';

import {
  type Contact,
  type ContactConflict,
  type ContactFields,
  contactSchema,
  findContactConflict,
} from '@app/core/recipients/contact';
import type {AppServices} from '@app/services/app-services';

import {StoredState} from './stored-state';

const ID_BYTE_COUNT = 16;

function compareLabels(first: Contact, second: Contact): number {
  return first.label.toLowerCase() < second.label.toLowerCase() ? -1 : 1;
}

export class ContactsStore {
  readonly state: StoredState<Contact[]>;

  constructor(
    private readonly services: Pick<
      AppServices,
      'clock' | 'crypto' | 'storage'
    >,
  ) {
    this.state = new StoredState<Contact[]>(services.storage, {
      key: 'user/contacts',
      schema: v.array(contactSchema),
      defaultValue: [],
    });
  }

  /** Ordered by label. */
  get contacts(): readonly Contact[] {
    return this.state.value;
  }

  /**
   * Adds a contact, or replaces the fields of `editedContact`. Resolves to the
   * conflict that prevented the change, or `null`. Rejects when the write fails.
   */
  async saveContact(
    fields: ContactFields,
    editedContact?: Contact,
  ): Promise<ContactConflict | null> {
    const {clock, crypto} = this.services;
    const {id, createdTimeMs} = editedContact ?? {
      id: bytesToHex(crypto.getRandomBytes(ID_BYTE_COUNT)),
      createdTimeMs: clock.getWallTimeMs(),
    };
    let conflict: ContactConflict | null = null;
    // The check runs inside the update so that it sees every earlier save.
    await this.state.update(contacts => {
      const otherContacts = contacts.filter(contact => contact.id !== id);
      conflict = findContactConflict(otherContacts, fields);
      return conflict
        ? contacts
        : [...otherContacts, {id, createdTimeMs, ...fields}].sort(
            compareLabels,
          );
    });
    return conflict;
  }

  deleteContact(contactId: string): Promise<void> {
    return this.state.update(contacts =>
      contacts.filter(contact => contact.id !== contactId),
    );
  }
}
