import {useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {LOGO_GRADIENT} from '@app/theme/card-gradients';
import {useTheme} from '@app/theme/theme';

/** The centres of the diamonds in `assets/logo.svg`. */
const DIAMONDS = [
  {x: 25, y: 28, opacity: 0.8},
  {x: 48, y: 28, opacity: 1},
  {x: 71, y: 28, opacity: 0.8},
  {x: 48, y: 50, opacity: 0.8},
  {x: 48, y: 72, opacity: 0.55},
];

export function Logo({size = 96}: {size?: number}) {
  const {colors} = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={LOGO_GRADIENT[0]} />
            <Stop offset="1" stopColor={LOGO_GRADIENT[1]} />
          </LinearGradient>
        </Defs>
        <Rect width={96} height={96} rx={24} fill={`url(#${gradientId})`} />
        {DIAMONDS.map(({x, y, opacity}) => (
          <Rect
            key={`${x},${y}`}
            x={x - 8}
            y={y - 8}
            width={16}
            height={16}
            rx={4}
            transform={`rotate(45 ${x} ${y})`}
            fill={colors.onCard}
            opacity={opacity}
          />
        ))}
      </Svg>
    </View>
  );
}
