import fc from 'fast-check';
import {utils} from 'tronweb';

import {MAX_UINT256, encodeUintWord} from '@app/core/chain/abi';

import {decodeRound} from './oracle-round';

const PROPERTY_OPTIONS = {seed: 4};
const ROUND_TYPES = ['uint80', 'int256', 'uint256', 'uint256', 'uint80'];

test('decodeRound reads what tronweb encodes', () => {
  const rounds = fc.record({
    phaseId: fc.nat(2 ** 16 - 1),
    index: fc.nat(),
    answer: fc.bigInt(-(2n ** 255n), 2n ** 255n - 1n),
    updatedTimeMs: fc.nat().map(seconds => seconds * 1000),
  });
  fc.assert(
    fc.property(rounds, round => {
      const id = BigInt(round.phaseId) * 2n ** 64n + BigInt(round.index);
      const values = [id, round.answer, 0, round.updatedTimeMs / 1000, id];
      const dataHex = utils.abi.encodeParams(ROUND_TYPES, values).slice(2);

      expect(decodeRound(dataHex)).toEqual(round);
    }),
    PROPERTY_OPTIONS,
  );
});

test('any words decode to null or to a round with a valid date', () => {
  const word = fc.oneof(fc.bigInt(0n, MAX_UINT256), fc.bigInt(0n, 2n ** 33n));
  fc.assert(
    fc.property(fc.array(word.map(encodeUintWord)), words => {
      const round = decodeRound(words.join(''));

      expect(new Date(round?.updatedTimeMs ?? 0).getTime()).not.toBeNaN();
    }),
    PROPERTY_OPTIONS,
  );
});
