export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  /** The horizontal margin of a page. */
  gutter: 20,
  xl: 24,
} as const;

export const RADII = {
  badge: 6,
  chip: 10,
  /** Buttons, tiles and notices. */
  tile: 12,
  /** Panels, cards and fields. */
  panel: 16,
  sheet: 24,
} as const;

export type TileShape = 'square' | 'circle';

/** The corner radius of an avatar or icon tile that is `size` points wide. */
export function getTileRadius(size: number, shape: TileShape): number {
  return size * (shape === 'circle' ? 0.5 : 0.29);
}

export const SIZES = {
  touchTarget: 44,
  header: 56,
  row: 60,
  /** The icon, logo or avatar at the start of a list row. */
  rowTile: 42,
  icon: 24,
} as const;

/** Reanimated skips an animation when the device has Reduce Motion on. */
export const DURATIONS_MS = {fast: 150, standard: 300, slow: 600} as const;
