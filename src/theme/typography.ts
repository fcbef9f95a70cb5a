/** Each weight is its own font file, so styles set `fontFamily` and never `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

function defineVariant(
  fontSize: number,
  lineHeight: number,
  weight: FontWeight,
  maxFontScale: number,
  letterSpacing = 0,
) {
  return {
    style: {
      fontSize,
      lineHeight,
      letterSpacing,
      fontFamily: FONT_FAMILIES[weight],
    },
    maxFontScale,
  };
}

/** Reading sizes scale to 200%. Display sizes are already large and scale less. */
export const TEXT_VARIANTS = {
  amountEntry: defineVariant(56, 68, 'bold', 1.1, -1.2),
  balance: defineVariant(36, 44, 'bold', 1.25, -0.7),
  keypad: defineVariant(30, 38, 'medium', 1.15),
  title: defineVariant(28, 36, 'bold', 1.4, -0.5),
  subtitle: defineVariant(22, 30, 'semibold', 1.5, -0.3),
  heading: defineVariant(18, 24, 'semibold', 1.8, -0.1),
  body: defineVariant(16, 22, 'regular', 2),
  secondary: defineVariant(14, 18, 'regular', 2),
  /** A grouped address fits one line of a panel on most phones. */
  address: defineVariant(13, 20, 'medium', 2, -0.1),
  tileLabel: defineVariant(13, 18, 'semibold', 1.3),
  caption: defineVariant(12, 16, 'regular', 2),
  tabLabel: defineVariant(11, 14, 'semibold', 1.15),
};

export type TextVariant = keyof typeof TEXT_VARIANTS;
