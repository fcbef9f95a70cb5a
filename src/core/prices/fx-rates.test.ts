import fc from 'fast-check';
import * as v from 'valibot';

import {BUNDLED_RATE_TABLE, listFxRates, rateTableSchema} from './fx-rates';
import {fxRateSchema} from './price';

test('a date that is not in the calendar is refused', () => {
  const table = {...BUNDLED_RATE_TABLE, date: '2027-02-31'};

  expect(v.safeParse(rateTableSchema, table).success).toBe(false);
});

test('any rate is refused or becomes decimal text', () => {
  const rates = fc.oneof(fc.jsonValue(), fc.double(), fc.double().map(String));
  fc.assert(
    fc.property(rates, EUR => {
      const result = v.safeParse(rateTableSchema, {
        ...BUNDLED_RATE_TABLE,
        rates: {...BUNDLED_RATE_TABLE.rates, EUR},
      });
      const fxRates = result.success ? listFxRates(result.output) : [];

      expect(v.is(v.array(fxRateSchema), fxRates)).toBe(true);
    }),
    {seed: 4, numRuns: 300},
  );
});
