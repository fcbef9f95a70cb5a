import {View} from 'react-native';

import {createThemedStyles} from '@app/theme/themed-styles';

/** A line between groups of rows in a `Panel`. */
export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(colors => ({
  divider: {height: 1, marginVertical: 6, backgroundColor: colors.track},
}));
