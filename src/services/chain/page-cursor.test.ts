import fc from 'fast-check';

import {ChainError} from '@app/core/chain/chain-error';

import {createNextCursor, getFingerprint} from './page-cursor';

const PROPERTY_OPTIONS = {seed: 8};

const fingerprintsArbitrary = fc.uniqueArray(
  fc.stringMatching(/^[!-~]{1,20}$/),
  {minLength: 1},
);

function followPages(fingerprints: string[]): string {
  return fingerprints.reduce((cursor, next) => createNextCursor(cursor, next));
}

test('a cursor returns the fingerprint of its last page', () => {
  fc.assert(
    fc.property(fingerprintsArbitrary, fingerprints => {
      expect(getFingerprint(followPages(fingerprints))).toBe(
        fingerprints.at(-1),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('a cycle of any length is refused', () => {
  fc.assert(
    fc.property(fingerprintsArbitrary, fc.nat(), (fingerprints, index) => {
      const repeated = fingerprints[index % fingerprints.length]!;

      expect(() => followPages([...fingerprints, repeated])).toThrow(
        ChainError,
      );
    }),
    PROPERTY_OPTIONS,
  );
});
