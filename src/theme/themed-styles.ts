import {StyleSheet} from 'react-native';

import type {Colors} from './colors';
import {useTheme} from './theme';

/**
 * Returns a hook whose style sheet is built once for each theme.
 *
 * @example
 * const useStyles = createThemedStyles(colors => ({
 *   panel: {backgroundColor: colors.surface},
 * }));
 */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const cache = new Map<Colors, Styles>();
  return function useStyles() {
    const {colors} = useTheme();
    const styles = cache.get(colors) ?? StyleSheet.create(buildStyles(colors));
    cache.set(colors, styles);
    return styles;
  };
}
