import fc from 'fast-check';
import {utils} from 'tronweb';

import {
  decodeArray,
  decodeInt,
  decodeRevertReason,
  decodeString,
  encodeUintWord,
} from './abi';

const SEED = 20;

function encodeWithTronWeb(type: string, value: unknown): string {
  return utils.abi.encodeParams([type], [value]).slice(2);
}

test('decodeInt reads what tronweb encodes', () => {
  fc.assert(
    fc.property(fc.bigInt(-(1n << 255n), (1n << 255n) - 1n), value => {
      expect(decodeInt(encodeWithTronWeb('int256', value))).toBe(value);
    }),
    {seed: SEED},
  );
});

test('decodeString reads what tronweb encodes', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme', maxLength: 50}), text => {
      expect(decodeString(encodeWithTronWeb('string', text))).toBe(text);
    }),
    {seed: SEED},
  );
});

test.each([-1n, 1n << 256n])('encodeUintWord refuses %d', value => {
  expect(() => encodeUintWord(value)).toThrow('outside the range');
});

test.each([decodeString, decodeArray])(
  '%p refuses a length beyond the data',
  decode => {
    const dataHex = encodeUintWord(32) + 'f'.repeat(64);

    expect(() => decode(dataHex)).toThrow('expected at least');
  },
);

test.each([decodeString, decodeArray])(
  '%p refuses data above 64 KiB',
  decode => {
    const dataHex = encodeUintWord(32) + '00'.repeat(64 * 1024);

    expect(() => decode(dataHex)).toThrow('expected at most');
  },
);

test('decodeRevertReason reads Error(string)', () => {
  const dataHex = `08c379a0${encodeWithTronWeb('string', 'paused')}`;

  expect(decodeRevertReason(dataHex)).toBe('paused');
});

test('decodeRevertReason never throws', () => {
  const words = fc.array(fc.nat(100).map(encodeUintWord));
  fc.assert(
    fc.property(words, fc.string(), (wordHexes, suffix) => {
      expect(() =>
        decodeRevertReason(`08c379a0${wordHexes.join('')}${suffix}`),
      ).not.toThrow();
    }),
    {seed: SEED},
  );
});
