import {bytesToHex} from '@noble/hashes/utils.js';
import fc from 'fast-check';
import {utils} from 'tronweb';

import {encodeHexAddress} from '@app/core/address';

import {MAX_UINT256, encodeUintWord} from './abi';
import {decodeAggregate3Result, encodeAggregate3Call} from './multicall';

const SEED = 3;

const {Interface} = utils.ethersUtils;
const multicall = new Interface([
  'function aggregate3((address,bool,bytes)[]) returns ((bool,bytes)[])',
]);

function generateHex(minLength: number, maxLength: number) {
  return fc.uint8Array({minLength, maxLength}).map(bytes => bytesToHex(bytes));
}

test('the call data equals what tronweb encodes', () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(generateHex(20, 20), generateHex(0, 100))),
      calls => {
        const dataHex = encodeAggregate3Call(
          calls.map(([addressHex, callHex]) => ({
            contractAddress: encodeHexAddress(addressHex),
            dataHex: callHex,
          })),
        );

        const tuples = calls.map(([addressHex, callHex]) => [
          `0x${addressHex}`,
          true,
          `0x${callHex}`,
        ]);
        expect(`0x${dataHex}`).toBe(
          multicall.encodeFunctionData('aggregate3', [tuples]),
        );
      },
    ),
    {seed: SEED, numRuns: 30},
  );
});

test('results that tronweb encodes are decoded in order', () => {
  const results = fc.array(
    fc.record({isSuccessful: fc.boolean(), returnDataHex: generateHex(0, 100)}),
  );
  fc.assert(
    fc.property(results, expectedResults => {
      const tuples = expectedResults.map(result => [
        result.isSuccessful,
        `0x${result.returnDataHex}`,
      ]);
      const dataHex = multicall
        .encodeFunctionResult('aggregate3', [tuples])
        .slice(2);

      expect(decodeAggregate3Result(dataHex)).toEqual(expectedResults);
    }),
    {seed: SEED, numRuns: 30},
  );
});

test('a reply with one word replaced is decoded, or refused for its length', () => {
  const validHex = multicall
    .encodeFunctionResult('aggregate3', [
      [
        [true, '0x01'],
        [false, '0x'],
      ],
    ])
    .slice(2);
  const wordIndex = fc.nat(validHex.length / 64 - 1);
  const word = fc.oneof(fc.bigInt(0n, 400n), fc.bigInt(0n, MAX_UINT256));
  const decodeOutcome = (dataHex: string) => {
    try {
      return `${decodeAggregate3Result(dataHex).length} results`;
    } catch (error) {
      return String(error);
    }
  };
  fc.assert(
    fc.property(wordIndex, word, (index, value) => {
      const dataHex =
        validHex.slice(0, 64 * index) +
        encodeUintWord(value) +
        validHex.slice(64 * (index + 1));

      expect(decodeOutcome(dataHex)).toMatch(/^\d+ results$|expected at least/);
    }),
    {seed: SEED, numRuns: 300},
  );
});
