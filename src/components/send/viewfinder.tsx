import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {useIsCompactHeight} from '@app/components/ui/use-is-compact-height';
import {useTheme} from '@app/theme/theme';

/** Four rounded corners of a 100-unit square. */
const CORNERS_PATH = [
  'M1 22V11A10 10 0 0 1 11 1H22',
  'M78 1H89A10 10 0 0 1 99 11V22',
  'M99 78V89A10 10 0 0 1 89 99H78',
  'M22 99H11A10 10 0 0 1 1 89V78',
].join('');

export function Viewfinder({hasError}: {hasError: boolean}) {
  const {colors} = useTheme();
  const size = useIsCompactHeight() ? 184 : 264;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={hasError ? colors.error : colors.onCard}
          strokeWidth={1.6}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
