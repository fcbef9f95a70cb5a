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
  const separatorCount = amountText.match(/[,.\s]/g)?.length ?? 0;
  const widthEm =
    separatorCount * SEPARATOR_WIDTH_EM +
    (amountText.length - separatorCount) * CHARACTER_WIDTH_EM;
  return Math.floor(width / widthEm);
}

/** Lets a line break after each group separator and the decimal point, so that none falls between two digits. */
export function insertBreakOpportunities(amountText: string): string {
  return amountText.replace(/[,.](?=\d)/g, `$&${ZERO_WIDTH_SPACE}`);
}

/** Keeps both on one line, unless they are too long for one. */
export function appendSymbol(numberText: string, symbol: string): string {
  const isUnbreakable =
    numberText.length + symbol.length < MAX_UNBREAKABLE_LENGTH;
  return numberText + (isUnbreakable ? NO_BREAK_SPACE : ' ') + symbol;
}
