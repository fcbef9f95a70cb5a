import type {Wallet} from '@app/core/keys/wallet';

import {AddressDirectory} from './address-directory';

function createWallet(id: string, base58: string): Wallet {
  return {
    id,
    name: `Wallet ${id}`,
    mnemonicRef: id,
    wordCount: 12,
    createdTimeMs: 0,
    colorIndex: 0,
    addresses: [{id, walletId: id, index: 0, base58, name: 'Address 1'}],
  };
}

const selectedWallet = createWallet('A', 'selected');
const directory = new AddressDirectory(
  {selectedWallet, wallets: [selectedWallet, createWallet('B', 'other')]},
  {
    contacts: [
      {id: '1', label: 'Landlord', address: 'landlord', createdTimeMs: 0},
      {id: '2', label: 'Me', address: 'selected', createdTimeMs: 0},
    ],
  },
);

test.each([
  ['a contact', 'landlord', 'Landlord'],
  ['an own address that is also a contact', 'selected', 'Address 1'],
  ['an address of another wallet', 'other', 'Wallet B · Address 1'],
  ['an unknown address', 'unknown', undefined],
])('labels %s', (_description, address, expectedLabel) => {
  expect(directory.entriesByAddress.get(address)?.label).toBe(expectedLabel);
});
