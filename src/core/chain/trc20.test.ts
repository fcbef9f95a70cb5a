import {keccak_256} from '@noble/hashes/sha3.js';
import {bytesToHex, utf8ToBytes} from '@noble/hashes/utils.js';
import fc from 'fast-check';

import {USDT_CONTRACT_ADDRESS} from '@test/support/sample-addresses';

import {TRC20_SELECTORS, decodeTokenCall} from './trc20';

const ADDRESS_WORD = 'a614f803b6fd780986a42c78ec9c7f77e6ded13c'.padStart(
  64,
  '0',
);

test.each([
  ['approve', 'address,uint256'],
  ['balanceOf', 'address'],
  ['decimals', ''],
  ['isBlackListed', 'address'],
  ['name', ''],
  ['symbol', ''],
  ['totalSupply', ''],
  ['transfer', 'address,uint256'],
] as const)(
  'the selector of %s(%s) is the start of its Keccak hash',
  (name, types) => {
    const hashHex = bytesToHex(keccak_256(utf8ToBytes(`${name}(${types})`)));

    expect(TRC20_SELECTORS[name]).toBe(hashHex.slice(0, 8));
  },
);

test('a transfer with 0x41 in its padding has the same recipient', () => {
  const prefixedWord = ADDRESS_WORD.replace('00a614', '41a614');

  expect(
    decodeTokenCall(`a9059cbb${prefixedWord}${'2710'.padStart(64, '0')}`),
  ).toEqual({
    method: 'transfer',
    recipientAddress: USDT_CONTRACT_ADDRESS,
    amountBaseUnits: 10_000n,
  });
});

test('an unlimited approval keeps its exact amount', () => {
  expect(decodeTokenCall(`095ea7b3${ADDRESS_WORD}${'f'.repeat(64)}`)).toEqual({
    method: 'approve',
    spenderAddress: USDT_CONTRACT_ADDRESS,
    amountBaseUnits: (1n << 256n) - 1n,
  });
});

test('truncated or malformed call data is not a token call', () => {
  fc.assert(
    fc.property(fc.string({maxLength: 63}), suffix => {
      expect(decodeTokenCall(`a9059cbb${ADDRESS_WORD}${suffix}`)).toBeNull();
    }),
    {seed: 20},
  );
});
