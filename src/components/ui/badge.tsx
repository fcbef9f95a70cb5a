import {StyleSheet, View} from 'react-native';

import {TONE_COLORS, type Tone} from '@app/theme/colors';
import {RADII} from '@app/theme/metrics';
import {useTheme} from '@app/theme/theme';

import {Text} from './text';

/** A short status beside a title, such as "Unverified". */
export function Badge({label, tone = 'neutral'}: {label: string; tone?: Tone}) {
  const {colors} = useTheme();
  const {foreground, background} = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[background]}]}>
      <Text
        variant="caption"
        weight="semibold"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {paddingHorizontal: 6, paddingVertical: 2, borderRadius: RADII.badge},
});
