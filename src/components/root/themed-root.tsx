import type {ReactNode} from 'react';
import {StatusBar, View} from 'react-native';

import {useTheme} from '@app/theme/theme';
import {createThemedStyles} from '@app/theme/themed-styles';

/** Gives the window and the status bar the theme's colours. */
export function ThemedRoot({children}: {children?: ReactNode}) {
  const styles = useStyles();
  const {isDark} = useTheme();
  return (
    <View style={styles.root}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  root: {flex: 1, backgroundColor: colors.background},
}));
