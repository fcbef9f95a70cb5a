import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';
import Decimal from 'decimal.js';
import * as v from 'valibot';

import bundledRateTable from '@assets/fiat-rates.json';

import {FIAT_CURRENCIES, type FiatCurrency, type FxRate} from './price';

const rateSchema = v.pipe(
  v.union([v.pipe(v.number(), v.finite()), v.pipe(v.string(), v.decimal())]),
  v.transform(rate => new Decimal(rate)),
  v.check(rate => rate.gt(0), 'rate is not positive'),
  v.transform(rate => rate.toFixed()),
);

/** The format of the bundled table and of the rates URL. Rates are units per US dollar. */
export const rateTableSchema = v.object({
  date: v.pipe(
    v.string(),
    v.isoDate(),
    v.check(date => isValid(parseISO(date)), 'date is not in the calendar'),
  ),
  rates: v.object({
    EUR: rateSchema,
    GBP: rateSchema,
    JPY: rateSchema,
    CAD: rateSchema,
    AUD: rateSchema,
  }),
});
export type RateTable = v.InferOutput<typeof rateTableSchema>;

export const BUNDLED_RATE_TABLE: RateTable = bundledRateTable;

export function getFxRate(table: RateTable, currency: FiatCurrency): FxRate {
  return {
    currency,
    perUsd: currency === 'USD' ? '1' : table.rates[currency],
    date: table.date,
  };
}

export function listFxRates(table: RateTable): FxRate[] {
  return FIAT_CURRENCIES.map(currency => getFxRate(table, currency));
}
