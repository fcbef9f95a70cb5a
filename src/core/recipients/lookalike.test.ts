import {generateAddress} from '@dev/node/generated-values';
import {DEMO_ADDRESSES} from '@dev/scenarios/demo-addresses';

import type {LabeledAddress} from './labeled-address';
import {
  type KnownAddresses,
  findImitatedAddress,
  splitAtDifference,
} from './lookalike';

const {landlord, landlordLookalike} = DEMO_ADDRESSES;

function createKnownAddresses(
  paymentCounts: Record<string, number>,
  ...entries: LabeledAddress[]
): KnownAddresses {
  return {
    paymentCounts: new Map(Object.entries(paymentCounts)),
    labeledAddresses: new Map(entries.map(entry => [entry.address, entry])),
  };
}

/** Copies the ends of `address` onto a random one. The check reads no checksum. */
function forgeAddress(
  address: string,
  prefixLength: number,
  suffixLength: number,
): string {
  const start = 'T'.length + prefixLength;
  const end = address.length - suffixLength;
  const middle = generateAddress(`forged ${address}`).slice(start, end);
  return address.slice(0, start) + middle + address.slice(end);
}

describe('against 1,000 known addresses', () => {
  const addresses = Array.from({length: 1000}, (_, index) =>
    generateAddress(`known ${index}`),
  );
  const known = createKnownAddresses(
    Object.fromEntries(addresses.map(address => [address, 1])),
  );

  test.each([
    [4, 0],
    [0, 4],
    [8, 0],
    [0, 8],
    [2, 2],
    [1, 3],
    [3, 3],
  ])(
    'fault 20: flags every forgery of the first %i and last %i characters',
    (prefixLength, suffixLength) => {
      const missedAddresses = addresses
        .map(address => forgeAddress(address, prefixLength, suffixLength))
        .filter(forgery => findImitatedAddress(forgery, known) === null);

      expect(missedAddresses).toEqual([]);
    },
  );

  test('flags under 1% of 5,000 random addresses', () => {
    const flaggedAddresses = Array.from({length: 5000}, (_, index) =>
      generateAddress(`random ${index}`),
    ).filter(address => findImitatedAddress(address, known) !== null);

    expect(flaggedAddresses.length).toBeLessThan(50);
  });
});

test.each(['contact', 'own'] as const)(
  'flags a lookalike of a(n) %s address',
  kind => {
    const entry = {kind, address: landlord, label: 'Landlord'};

    expect(
      findImitatedAddress(landlordLookalike, createKnownAddresses({}, entry)),
    ).toBe(entry);
  },
);

test('flags ends that differ only in case', () => {
  const forgery = forgeAddress(landlord, 0, 4).replace(/Q9BJ$/, 'q9bj');

  expect(
    findImitatedAddress(forgery, createKnownAddresses({[landlord]: 1})),
  ).toEqual({kind: 'pastRecipient', address: landlord});
});

test('a known address is no lookalike of itself', () => {
  expect(
    findImitatedAddress(landlord, createKnownAddresses({[landlord]: 1})),
  ).toBeNull();
});

describe('after one payment to a forgery', () => {
  const paymentCounts = {[landlord]: 3, [landlordLookalike]: 1};

  test('still flags the forgery', () => {
    expect(
      findImitatedAddress(
        landlordLookalike,
        createKnownAddresses(paymentCounts),
      ),
    ).toMatchObject({address: landlord});
  });

  test('does not offer the forgery for the usual recipient', () => {
    expect(
      findImitatedAddress(landlord, createKnownAddresses(paymentCounts)),
    ).toBeNull();
  });

  test('does not present the forgery as known to a recipient with equal payments', () => {
    const known = createKnownAddresses({[landlord]: 1, [landlordLookalike]: 1});

    expect(findImitatedAddress(landlord, known)).toEqual({
      kind: 'similarRecipient',
      address: landlordLookalike,
    });
  });

  test('does not offer the forgery for a contact', () => {
    const known = createKnownAddresses(
      {[landlordLookalike]: 1},
      {kind: 'contact', address: landlord, label: 'Landlord'},
    );

    expect(findImitatedAddress(landlord, known)).toBeNull();
  });
});

describe('after more payments to a forgery than to the real address', () => {
  const known = createKnownAddresses({[landlord]: 1, [landlordLookalike]: 3});

  test('still flags the forgery, which was paid later', () => {
    expect(findImitatedAddress(landlordLookalike, known)).toEqual({
      kind: 'similarRecipient',
      address: landlord,
    });
  });

  test('does not offer it for a third lookalike', () => {
    expect(findImitatedAddress(forgeAddress(landlord, 0, 4), known)?.kind).toBe(
      'similarRecipient',
    );
  });
});

test('splitAtDifference separates the shared ends', () => {
  expect(splitAtDifference(landlordLookalike, landlord)).toEqual({
    prefix: 'TYJhGn',
    difference: 'eA1VmBSfc6RnM49Vxq5hxiqJ',
    suffix: 'Q9BJ',
  });
});
