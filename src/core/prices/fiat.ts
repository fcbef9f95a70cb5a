import Decimal from 'decimal.js';

import {MINUS_SIGN, groupDigits} from '@app/core/amount-format';
import {allowWrappingIfLong} from '@app/core/amount-layout';

import type {FiatCurrency} from './price';

/** The default of 20 significant digits would round an 18-decimal balance. */
const FiatDecimal = Decimal.clone({precision: 60});

const PRICE_SIGNIFICANT_DIGIT_COUNT = 4;
const MIN_PRICE_DECIMALS = 2;
const COMPACT_SIGNIFICANT_DIGIT_COUNT = 3;

const CURRENCY_FORMATS: Record<FiatCurrency, {sign: string; decimals: number}> =
  {
    USD: {sign: '$', decimals: 2},
    EUR: {sign: '€', decimals: 2},
    GBP: {sign: '£', decimals: 2},
    JPY: {sign: '¥', decimals: 0},
    CAD: {sign: 'CA$', decimals: 2},
    AUD: {sign: 'A$', decimals: 2},
  };

const COMPACT_UNITS = [
  {suffix: 'T', size: '1e12'},
  {suffix: 'B', size: '1e9'},
  {suffix: 'M', size: '1e6'},
];

export function getCurrencySign(currency: FiatCurrency): string {
  return CURRENCY_FORMATS[currency].sign;
}

export function convertUsd(usd: Decimal.Value, perUsd: string): Decimal {
  return new FiatDecimal(usd).times(perUsd);
}

export function computeFiatValue(
  amountBaseUnits: bigint,
  decimals: number,
  unitPrice: Decimal.Value,
): Decimal {
  return new FiatDecimal(`${amountBaseUnits}e-${decimals}`).times(unitPrice);
}

export function sumFiatValues(values: readonly Decimal[]): Decimal {
  return values.reduce((total, value) => total.plus(value), new FiatDecimal(0));
}

/** The difference between two values. `percent` is relative to the earlier one. */
export interface FiatChange {
  amount: Decimal;
  percent: Decimal;
}

/** `startValue` is not zero. */
export function computeChange(
  startValue: Decimal,
  endValue: Decimal,
): FiatChange {
  const amount = endValue.minus(startValue);
  return {amount, percent: amount.div(startValue).times(100)};
}

/** The value that became `value` by changing `changePercent`. */
export function computeStartValue(
  value: Decimal,
  changePercent: Decimal.Value,
): Decimal {
  return value.div(new FiatDecimal(changePercent).div(100).plus(1));
}

function formatMagnitude(
  value: Decimal,
  currency: FiatCurrency,
  decimals: number,
): string {
  return allowWrappingIfLong(
    getCurrencySign(currency) + groupDigits(value.abs().toFixed(decimals)),
  );
}

function getSignText(value: Decimal): string {
  if (value.isZero()) {
    return '';
  }
  return value.isNegative() ? MINUS_SIGN : '+';
}

/** `$12,480.60`, `¥1,965,695`, `−€3.10`. A non-zero value never shows as 0: `<$0.01`. */
export function formatFiat(value: Decimal, currency: FiatCurrency): string {
  const {decimals} = CURRENCY_FORMATS[currency];
  const sign = value.lt(0) ? MINUS_SIGN : '';
  if (!value.isZero() && value.toDecimalPlaces(decimals).isZero()) {
    const smallestUnit = new FiatDecimal(`1e-${decimals}`);
    return `${sign}<${formatMagnitude(smallestUnit, currency, decimals)}`;
  }
  return sign + formatMagnitude(value, currency, decimals);
}

/** `+$126.23`, `−$4.10`, `$0.00` */
export function formatSignedFiat(
  value: Decimal,
  currency: FiatCurrency,
): string {
  return getSignText(value) + formatFiat(value.abs(), currency);
}

/** Four significant digits, and at least two decimals in every currency: `$1.00`, `$0.3341`, `¥157.50`. */
export function formatPrice(price: Decimal, currency: FiatCurrency): string {
  const significantDecimals = price
    .toSignificantDigits(PRICE_SIGNIFICANT_DIGIT_COUNT)
    .decimalPlaces();
  const decimals = Math.max(significantDecimals, MIN_PRICE_DECIMALS);
  return formatMagnitude(price, currency, decimals);
}

/** A change of `price`, at the precision of that price: `+$0.0059`. */
export function formatPriceChange(
  amount: Decimal,
  price: Decimal,
  currency: FiatCurrency,
): string {
  const decimals = Math.max(
    PRICE_SIGNIFICANT_DIGIT_COUNT - 1 - price.e,
    MIN_PRICE_DECIMALS,
  );
  const roundedAmount = amount.toDecimalPlaces(decimals);
  return getSignText(roundedAmount) + formatPrice(roundedAmount, currency);
}

/** `$31.7B`, `¥4.99T`. A value below a million is written in full. */
export function formatCompactFiat(
  value: Decimal,
  currency: FiatCurrency,
): string {
  const roundedValue = value.toSignificantDigits(
    COMPACT_SIGNIFICANT_DIGIT_COUNT,
  );
  const unit = COMPACT_UNITS.find(({size}) => roundedValue.gte(size));
  if (unit === undefined) {
    return formatFiat(value, currency);
  }
  const digits = groupDigits(roundedValue.div(unit.size).toFixed());
  return getCurrencySign(currency) + digits + unit.suffix;
}

type ChangeDirection = 'up' | 'down' | 'flat';

/** The direction that `formatSignedPercent` shows with the same arguments. */
export function getChangeDirection(
  percent: Decimal,
  decimals = 1,
): ChangeDirection {
  if (percent.toDecimalPlaces(decimals).isZero()) {
    return 'flat';
  }
  return percent.isNegative() ? 'down' : 'up';
}

/** Without a sign: `1.8%`. */
export function formatPercent(percent: Decimal, decimals = 1): string {
  return `${groupDigits(percent.abs().toFixed(decimals))}%`;
}

/** `+1.8%`, `−2.4%`, `0.0%` */
export function formatSignedPercent(percent: Decimal, decimals = 1): string {
  return (
    getSignText(percent.toDecimalPlaces(decimals)) +
    formatPercent(percent, decimals)
  );
}
