import {millisecondsInDay} from 'date-fns/constants';
import * as v from 'valibot';

/** A decimal number as text, which decimal.js reads without loss. */
const decimalText = v.pipe(v.string(), v.decimal());

export const FIAT_CURRENCIES = [
  'USD',
  'EUR',
  'GBP',
  'JPY',
  'CAD',
  'AUD',
] as const;
export const fiatCurrencySchema = v.picklist(FIAT_CURRENCIES);
export type FiatCurrency = v.InferOutput<typeof fiatCurrencySchema>;

export const priceSchema = v.object({
  symbol: v.string(),
  usd: decimalText,
  /** In percent. `null` when no price from 24 hours ago is known. */
  change24h: v.nullable(decimalText),
  /** The time of the fetch, in Unix milliseconds. */
  updatedAt: v.number(),
});
export type Price = v.InferOutput<typeof priceSchema>;

export const fxRateSchema = v.object({
  currency: fiatCurrencySchema,
  perUsd: decimalText,
  date: v.pipe(v.string(), v.isoDate()),
});
export type FxRate = v.InferOutput<typeof fxRateSchema>;

export const CHART_RANGES = ['1D', '7D', '30D', '1Y'] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

export const CHART_DURATION_MS: Record<ChartRange, number> = {
  '1D': millisecondsInDay,
  '7D': 7 * millisecondsInDay,
  '30D': 30 * millisecondsInDay,
  '1Y': 365 * millisecondsInDay,
};

export const chartPointSchema = v.object({
  timeMs: v.number(),
  usd: decimalText,
});
export type ChartPoint = v.InferOutput<typeof chartPointSchema>;
