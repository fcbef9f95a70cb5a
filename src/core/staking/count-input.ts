import {parseAmount} from '@app/core/amount';

/** Parses a typed whole number, 0 included. Returns `null` for any other text. */
export function parseCount(text: string): bigint | null {
  // `parseAmount` reads a typed separator as a decimal point, which would turn `1,000` into 1.
  if (/[.,]/.test(text)) {
    return null;
  }
  const result = parseAmount(text, 0, {source: 'typed', symbol: ''});
  if (result.ok) {
    return result.value;
  }
  return result.error === 'zero' ? 0n : null;
}
