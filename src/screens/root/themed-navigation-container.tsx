import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {type ReactNode, useMemo} from 'react';

import {useTheme} from '@app/theme/theme';

/** Keeps the theme's background behind screen transitions. */
export function ThemedNavigationContainer({children}: {children: ReactNode}) {
  const {colors, isDark} = useTheme();
  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: {...baseTheme.colors, background: colors.background},
    };
  }, [colors, isDark]);
  return (
    <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
      {children}
    </NavigationContainer>
  );
}
