import fc from 'fast-check';

import {parseJson, stringifyJson} from './json';

test('parseJson restores any text and bigint that stringifyJson wrote', () => {
  const records = fc.array(
    fc.record({text: fc.string({unit: 'binary'}), amount: fc.bigInt()}),
  );
  fc.assert(
    fc.property(records, data => {
      expect(parseJson(stringifyJson(data))).toEqual(data);
    }),
    {seed: 8},
  );
});
