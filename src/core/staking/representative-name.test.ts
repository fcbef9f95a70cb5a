import fc from 'fast-check';

import {COUNTERPARTY_ADDRESS} from '@test/support/sample-addresses';

import {getRepresentativeName} from './representative-name';

const SHORT_ADDRESS = 'TSeJ…NQZK';

function getName(url: string) {
  return getRepresentativeName({address: COUNTERPARTY_ADDRESS, url});
}

test.each([
  ['https://www.North.example/about?ref=1', 'north.example'],
  ['north.example', 'north.example'],
  ['http://north.example:8090', 'north.example'],
  ['https://north.example@imitation.example/', 'imitation.example'],
])('the name of %j is its host', (url, expected) => {
  expect(getName(url)).toBe(expected);
});

test.each([
  '',
  'Claim your airdrop now',
  'https://nоrth.example',
  'https://\u202Eelpmaxe.htron',
  'a'.repeat(200),
])('%j has no usable host, so the name is the address', url => {
  expect(getName(url)).toBe(SHORT_ADDRESS);
});

test('any text gives a short ASCII host or the address', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({unit: 'binary'}), fc.webUrl()), url => {
      expect(getName(url)).toMatch(/^([a-z0-9.-]{1,64}|TSeJ…NQZK)$/);
    }),
    {seed: 1},
  );
});
