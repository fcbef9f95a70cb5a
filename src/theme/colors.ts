export const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#F4F8F8',
  /** Toasts and the selected segment, which sit above a surface. */
  raisedSurface: '#FFFFFF',
  inputBackground: '#F4F5F8',
  textPrimary: '#2E312D',
  textSecondary: '#6B6B6B',
  textDisabled: '#B2B4BB',
  accent: '#007D4D',
  onAccent: '#FFFFFF',
  accentBackground: '#EEF9F5',
  chartPrimary: '#01B26E',
  chartSecondary: '#368DB2',
  chartTertiary: '#EB9226',
  error: '#C03535',
  errorBackground: '#F9EEEE',
  warning: '#8F5710',
  warningBackground: '#FCEDCE',
  border: '#EFEFEF',
  /** The unfilled part of meters and switches, dividers and skeletons. */
  track: '#E1E6E6',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.14)',
  /** Text and icons on a wallet card or an avatar. */
  onCard: '#FFFFFF',
  /** Tiles and skeletons on a wallet card. */
  cardOverlay: 'rgba(255, 255, 255, 0.13)',
  /** Scanners need a dark code on a light ground in both themes. */
  qrBackground: '#FFFFFF',
  qrForeground: '#181C1A',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorToken, string>;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#181C1A',
  surface: '#212624',
  raisedSurface: '#353B39',
  inputBackground: '#292E2D',
  textPrimary: '#FFFFFF',
  textSecondary: '#A0A5A2',
  textDisabled: '#5E6061',
  accent: '#04D484',
  onAccent: '#0B1F16',
  accentBackground: '#25332E',
  chartPrimary: '#04D484',
  chartSecondary: '#6BB6D6',
  chartTertiary: '#F5B25C',
  error: '#F08A8A',
  errorBackground: '#3A2626',
  warning: '#F5B25C',
  warningBackground: '#3D2F18',
  border: '#2C3231',
  track: '#353B39',
  shadow: 'rgba(0, 0, 0, 0.4)',
};

export type Tone = 'neutral' | 'success' | 'warning' | 'error';

/** The text and background tokens of notices, badges and icon tiles. */
export const TONE_COLORS: Record<
  Tone,
  {foreground: ColorToken; background: ColorToken}
> = {
  neutral: {foreground: 'textSecondary', background: 'inputBackground'},
  success: {foreground: 'accent', background: 'accentBackground'},
  warning: {foreground: 'warning', background: 'warningBackground'},
  error: {foreground: 'error', background: 'errorBackground'},
};

/** The text of a price change, by its direction. */
export const CHANGE_COLORS = {
  up: 'accent',
  down: 'error',
  flat: 'textSecondary',
} as const;
