import {CARD_GRADIENTS} from './card-gradients';
import {
  type ColorToken,
  DARK_COLORS,
  LIGHT_COLORS,
  TONE_COLORS,
} from './colors';

const MIN_CONTRAST = 4.5;

function parseChannels(hexColor: string): number[] {
  return [1, 3, 5].map(index => parseInt(hexColor.slice(index, index + 2), 16));
}

/** WCAG 2.2, "relative luminance". */
function computeLuminance(channels: number[]): number {
  const [red = 0, green = 0, blue = 0] = channels.map(channel => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first: number[], second: number[]): number {
  const values = [
    computeLuminance(first) + 0.05,
    computeLuminance(second) + 0.05,
  ];
  return Math.max(...values) / Math.min(...values);
}

function mixChannels(
  first: number[],
  second: number[],
  fraction: number,
): number[] {
  return first.map(
    (channel, index) => channel + (second[index]! - channel) * fraction,
  );
}

const TEXT_TOKENS = [
  'textPrimary',
  'textSecondary',
  'accent',
  'error',
  'warning',
] as const;
const GROUND_TOKENS = ['background', 'surface', 'inputBackground'] as const;
const TOKEN_PAIRS: {foreground: ColorToken; background: ColorToken}[] = [
  ...TEXT_TOKENS.flatMap(foreground =>
    GROUND_TOKENS.map(background => ({foreground, background})),
  ),
  ...Object.values(TONE_COLORS),
  {foreground: 'onAccent', background: 'accent'},
  {foreground: 'textPrimary', background: 'raisedSurface'},
  {foreground: 'textPrimary', background: 'track'},
  {foreground: 'textPrimary', background: 'errorBackground'},
  {foreground: 'textSecondary', background: 'errorBackground'},
];

test('the contrast formula gives the published 4.54 for #767676 on white', () => {
  expect(
    computeContrast(parseChannels('#767676'), parseChannels('#FFFFFF')),
  ).toBeCloseTo(4.54);
});

describe.each([
  {themeName: 'light', colors: LIGHT_COLORS},
  {themeName: 'dark', colors: DARK_COLORS},
])('the $themeName theme', ({colors}) => {
  test.each(TOKEN_PAIRS)(
    '$foreground on $background reaches 4.5:1',
    ({foreground, background}) => {
      expect(
        computeContrast(
          parseChannels(colors[foreground]),
          parseChannels(colors[background]),
        ),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST);
    },
  );
});

describe.each(CARD_GRADIENTS.map(([start, end]) => ({start, end})))(
  'the card gradient from $start',
  ({start, end}) => {
    const textChannels = parseChannels(LIGHT_COLORS.onCard);

    test.each([start, end])('gives text 4.5:1 at %s', color => {
      expect(
        computeContrast(textChannels, parseChannels(color)),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });

    test('gives an action tile 4.5:1 at the midpoint, where the first label is', () => {
      const overlayOpacity = parseFloat(
        LIGHT_COLORS.cardOverlay.split(',')[3]!,
      );
      const midpoint = mixChannels(
        parseChannels(start),
        parseChannels(end),
        0.5,
      );
      const tileChannels = mixChannels(midpoint, textChannels, overlayOpacity);

      expect(
        computeContrast(textChannels, tileChannels),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });
  },
);
