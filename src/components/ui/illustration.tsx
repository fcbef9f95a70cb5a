import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import KeyRound from 'lucide-react-native/icons/key-round';
import Sprout from 'lucide-react-native/icons/sprout';
import Unplug from 'lucide-react-native/icons/unplug';
import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, Path, RadialGradient, Stop} from 'react-native-svg';

import {TONE_COLORS, type Tone} from '@app/theme/colors';
import {useTheme} from '@app/theme/theme';

import {Icon} from './icon';
import {buildDiamondPath} from './lattice-path';

type Cell = readonly [column: number, row: number];

interface Artwork {
  icon: LucideIcon;
  tone: Tone;
  /** The lattice cells that are drawn solid, counted from the centre. */
  filledCells: Cell[];
}

const ARTWORKS = {
  backup: {
    icon: KeyRound,
    tone: 'warning',
    filledCells: [
      [-3, 0],
      [3, 0],
      [-2, -2],
      [2, 2],
    ],
  },
  biometrics: {
    icon: FingerprintPattern,
    tone: 'success',
    filledCells: [
      [-2, -2],
      [2, -2],
      [-2, 2],
      [2, 2],
    ],
  },
  empty: {
    icon: Sprout,
    tone: 'success',
    filledCells: [
      [-3, 1],
      [-2, 2],
      [3, -1],
    ],
  },
  error: {
    icon: Unplug,
    tone: 'error',
    filledCells: [
      [-3, -1],
      [2, 2],
    ],
  },
  success: {
    icon: Check,
    tone: 'success',
    filledCells: [
      [-3, 0],
      [-2, -2],
      [2, -2],
      [3, 0],
      [-2, 2],
      [2, 2],
    ],
  },
} satisfies Record<string, Artwork>;

const VIEW_WIDTH = 220;
const VIEW_HEIGHT = 160;
const CELL_SIZE = 24;
const EMBLEM_RADIUS = 54;
const GLYPH_SIZE = 40;

function buildCellsPath(cells: Cell[], radius: number): string {
  return cells
    .map(([column, row]) =>
      buildDiamondPath(column * CELL_SIZE, row * CELL_SIZE, radius),
    )
    .join('');
}

/** The cells around the emblem, which replaces the innermost ones. */
const LATTICE_CELLS = [-4, -3, -2, -1, 0, 1, 2, 3, 4]
  .flatMap(column => [-3, -2, -1, 0, 1, 2, 3].map((row): Cell => [column, row]))
  .filter(([column, row]) => Math.abs(column) + Math.abs(row) > 2);
const LATTICE_PATH = buildCellsPath(LATTICE_CELLS, CELL_SIZE * 0.52);

interface IllustrationProps {
  name: keyof typeof ARTWORKS;
  /** Replaces the glyph at the centre. */
  icon?: LucideIcon;
  width?: number;
}

/** An emblem in a fading lattice. It centres itself. */
export function Illustration({
  name,
  icon,
  width = VIEW_WIDTH,
}: IllustrationProps) {
  const {colors} = useTheme();
  const gradientId = useId();
  const artwork: Artwork = ARTWORKS[name];
  const {foreground, background} = TONE_COLORS[artwork.tone];
  const color = colors[foreground];
  const scale = width / VIEW_WIDTH;
  const size = {width, height: VIEW_HEIGHT * scale};
  return (
    <View aria-hidden style={[styles.frame, size]}>
      <Svg
        {...size}
        viewBox={`${-VIEW_WIDTH / 2} ${-VIEW_HEIGHT / 2} ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
        style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset="0.35" stopColor={color} stopOpacity={0.5} />
            <Stop offset="0.95" stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Path
          d={LATTICE_PATH}
          fill="none"
          stroke={`url(#${gradientId})`}
          strokeWidth={1.2}
        />
        <Path
          d={buildCellsPath(artwork.filledCells, CELL_SIZE * 0.3)}
          fill={color}
          opacity={0.3}
        />
        <Path
          d={buildDiamondPath(0, 0, EMBLEM_RADIUS)}
          fill={colors[background]}
          stroke={color}
          strokeOpacity={0.35}
          strokeWidth={1.2}
        />
      </Svg>
      <Icon
        icon={icon ?? artwork.icon}
        color={foreground}
        size={GLYPH_SIZE * scale}
        strokeWidth={1.7}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {alignSelf: 'center', alignItems: 'center', justifyContent: 'center'},
});
