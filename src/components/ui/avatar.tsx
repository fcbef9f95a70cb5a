import {StyleSheet, View} from 'react-native';
import {splitGraphemes} from 'unicode-segmenter/grapheme';

import {getCardGradient} from '@app/theme/card-gradients';
import {SIZES, type TileShape, getTileRadius} from '@app/theme/metrics';
import {useTheme} from '@app/theme/theme';

import {Text} from './text';

interface AvatarProps {
  /** Its first character is the monogram. */
  name: string;
  /** Selects the colour: pass the address. Without it the tile is grey. */
  colorSeed?: string;
  size?: number;
  shape?: TileShape;
}

function getSeedColor(colorSeed: string): string {
  const codeSum = Array.from(colorSeed).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return getCardGradient(codeSum)[0];
}

/** A monogram tile for a contact, a counterparty or an unverified token. */
export function Avatar({
  name,
  colorSeed,
  size = SIZES.rowTile,
  shape = 'square',
}: AvatarProps) {
  const {colors} = useTheme();
  // A flag or a joined emoji is one grapheme of several code points.
  const [initial = '?'] = splitGraphemes(name.trim());
  const frame = {
    width: size,
    height: size,
    borderRadius: getTileRadius(size, shape),
    backgroundColor: colorSeed ? getSeedColor(colorSeed) : colors.track,
  };
  return (
    <View aria-hidden style={[styles.tile, frame]}>
      <Text
        weight="semibold"
        color={colorSeed ? 'onCard' : 'textPrimary'}
        allowFontScaling={false}
        style={{fontSize: size * 0.4, lineHeight: size * 0.56}}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});
