import {View} from 'react-native';

import {useTheme} from '@app/theme/theme';

/** Replaces a bar while balances are hidden, because its proportions reveal amounts. */
export function MaskedBar({height = 6}: {height?: number}) {
  const {colors} = useTheme();
  return (
    <View
      style={{height, borderRadius: height / 2, backgroundColor: colors.track}}
    />
  );
}
