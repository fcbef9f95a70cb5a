/** More whole units than any token has in supply, and still legible on one line. */
const MAX_INTEGER_DIGIT_COUNT = 18;

/** Applies a digit or `.` from the keypad. Returns `text` unchanged when the key does not fit. */
export function appendAmountCharacter(
  text: string,
  character: string,
  decimals: number,
): string {
  const [integer = '', fraction] = text.split('.');
  if (character === '.') {
    return fraction === undefined && decimals > 0 ? `${integer || '0'}.` : text;
  }
  if (fraction !== undefined) {
    return fraction.length < decimals ? text + character : text;
  }
  if (integer === '0') {
    return character;
  }
  return integer.length < MAX_INTEGER_DIGIT_COUNT ? text + character : text;
}
