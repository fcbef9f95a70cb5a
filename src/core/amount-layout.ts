/** Upper bounds for Inter Bold, in em. */
const CHARACTER_WIDTH_EM = 0.68;
const SEPARATOR_WIDTH_EM = 0.33;

/** A longer text can be wider than a line at 200% text size. */
const MAX_UNBREAKABLE_LENGTH = 16;

const NO_BREAK_SPACE = '\u00A0';
const ZERO_WIDTH_SPACE = '\u200B';

/** The largest font size at which `amountText` fits on one line of `width` points. */
export function computeFittingFontSize(
  amountText: string,
  width: number,
): number {
  const visibleText = amountText.replaceAll(ZERO_WIDTH_SPACE, '');
  const separatorCount = visibleText.match(/[,.\s]/g)?.length ?? 0;
  const widthEm =
    separatorCount * SEPARATOR_WIDTH_EM +
    (visibleText.length - separatorCount) * CHARACTER_WIDTH_EM;
  return Math.floor(width / widthEm);
}

/**
 * Lets a line break after a group separator, so that none falls between two
 * digits, and before the decimal point, so that a fraction never reads as an integer.
 */
export function insertBreakOpportunities(amountText: string): string {
  return amountText
    .replace(/,(?=\d)/g, `,${ZERO_WIDTH_SPACE}`)
    .replace(/(\d)\.(?=\d)/g, `$1${ZERO_WIDTH_SPACE}.`);
}

/** Inserts break opportunities only into a `numberText` that can be wider than a line. */
export function allowWrappingIfLong(numberText: string): string {
  return numberText.length > MAX_UNBREAKABLE_LENGTH
    ? insertBreakOpportunities(numberText)
    : numberText;
}

/** Keeps both on one line, unless they can be wider than a line. */
export function appendSymbol(numberText: string, symbol: string): string {
  return numberText.length + symbol.length < MAX_UNBREAKABLE_LENGTH
    ? numberText + NO_BREAK_SPACE + symbol
    : `${allowWrappingIfLong(numberText)} ${symbol}`;
}
