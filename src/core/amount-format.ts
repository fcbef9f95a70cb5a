import {allowWrappingIfLong, appendSymbol} from './amount-layout';
import {TRX, type Token} from './tokens/token';

const MIN_FRACTION_DIGIT_COUNT = 2;
const MAX_ROUNDED_FRACTION_DIGIT_COUNT = 6;
export const MINUS_SIGN = '\u2212';

const MAX_UNABBREVIATED_DIGIT_COUNT = 12;
const MAX_ABBREVIATED_DIGIT_COUNT = 15;

const MIN_COMPACT_VALUE = 10_000n;
const COMPACT_UNITS = [
  {suffix: 'T', size: 10n ** 12n},
  {suffix: 'B', size: 10n ** 9n},
  {suffix: 'M', size: 10n ** 6n},
  {suffix: 'K', size: 10n ** 3n},
];

/** `fraction` has no trailing zeros. */
function splitDigits(amountBaseUnits: bigint, decimals: number) {
  const isNegative = amountBaseUnits < 0n;
  const digits = (isNegative ? -amountBaseUnits : amountBaseUnits)
    .toString()
    .padStart(decimals + 1, '0');
  const pointIndex = digits.length - decimals;
  return {
    sign: isNegative ? MINUS_SIGN : '',
    integer: digits.slice(0, pointIndex),
    fraction: digits.slice(pointIndex).replace(/0+$/, ''),
  };
}

function joinDigits(integer: string, fraction: string): string {
  return fraction === '' ? integer : `${integer}.${fraction}`;
}

function padFraction(fraction: string, decimals: number): string {
  return fraction.padEnd(Math.min(MIN_FRACTION_DIGIT_COUNT, decimals), '0');
}

/** Adds thousands separators to the integer part: `1234.5678` becomes `1,234.5678`. */
export function groupDigits(numberText: string): string {
  return numberText.replace(/\d+/, integer =>
    integer.replace(/\B(?=(\d{3})+$)/g, ','),
  );
}

/** `64,285` */
export function formatInteger(value: bigint | number): string {
  return groupDigits(value.toString());
}

/** Rounds down: `1,840`, `64.2K`, `141K`, `3.1B`. */
export function formatCompactInteger(value: bigint | number): string {
  const integer = BigInt(value);
  const unit = COMPACT_UNITS.find(({size}) => integer >= size);
  if (unit === undefined || integer < MIN_COMPACT_VALUE) {
    return formatInteger(integer);
  }
  const tenths = (integer * 10n) / unit.size;
  const text =
    tenths < 1000n ? formatPlainAmount(tenths, 1) : formatInteger(tenths / 10n);
  return text + unit.suffix;
}

/** The exact amount without grouping or padding, for an input field: `4250.5`. */
export function formatPlainAmount(
  amountBaseUnits: bigint,
  decimals: number,
): string {
  const {sign, integer, fraction} = splitDigits(amountBaseUnits, decimals);
  return sign + joinDigits(integer, fraction);
}

/** Every digit, for reviews and details: `250.00`, `6.4285`, `0`. */
export function formatExactAmount(
  amountBaseUnits: bigint,
  decimals: number,
): string {
  if (amountBaseUnits === 0n) {
    return '0';
  }
  const {sign, integer, fraction} = splitDigits(amountBaseUnits, decimals);
  return (
    sign + joinDigits(groupDigits(integer), padFraction(fraction, decimals))
  );
}

/**
 * For lists. Rounds toward zero to 2 decimals, or to 6 below 1, and never shows
 * a non-zero amount as 0: `21,840.52`, `0.004512`, `<0.000001`. A trillion or
 * more is abbreviated: `1.2T`, `>999T`.
 */
export function formatRoundedAmount(
  amountBaseUnits: bigint,
  decimals: number,
): string {
  const {sign, integer} = splitDigits(amountBaseUnits, decimals);
  if (integer.length > MAX_ABBREVIATED_DIGIT_COUNT) {
    return `${sign}>999T`;
  }
  if (integer.length > MAX_UNABBREVIATED_DIGIT_COUNT) {
    return sign + formatCompactInteger(BigInt(integer));
  }
  const keptDecimals = Math.min(
    decimals,
    integer === '0'
      ? MAX_ROUNDED_FRACTION_DIGIT_COUNT
      : MIN_FRACTION_DIGIT_COUNT,
  );
  const roundedAmount =
    amountBaseUnits / 10n ** BigInt(decimals - keptDecimals);
  if (roundedAmount === 0n && amountBaseUnits !== 0n) {
    return `${sign}<${formatExactAmount(1n, keptDecimals)}`;
  }
  return allowWrappingIfLong(formatExactAmount(roundedAmount, keptDecimals));
}

/** The rounded amount with its sign: `+1,200.00`, `−250.00`, `0`. */
export function formatSignedAmount(
  amountBaseUnits: bigint,
  decimals: number,
): string {
  const text = formatRoundedAmount(amountBaseUnits, decimals);
  return amountBaseUnits > 0n ? `+${text}` : text;
}

/** The exact amount and the symbol: `250.00 USDT`. */
export function formatTokenAmount(
  amountBaseUnits: bigint,
  token: Pick<Token, 'decimals' | 'symbol'>,
): string {
  return appendSymbol(
    formatExactAmount(amountBaseUnits, token.decimals),
    token.symbol,
  );
}

/** The exact amount in TRX: `6.4285 TRX`. */
export function formatTrx(amountSun: bigint): string {
  return formatTokenAmount(amountSun, TRX);
}
