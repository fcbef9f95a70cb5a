import {View, type ViewProps} from 'react-native';

import {RADII, SPACING} from '@app/theme/metrics';
import {createThemedStyles} from '@app/theme/themed-styles';

interface PanelProps extends ViewProps {
  /** `rows` has less vertical padding, for rows that bring their own. */
  padding?: 'content' | 'rows';
}

/** The tinted, rounded container that groups content. */
export function Panel({padding = 'content', style, ...viewProps}: PanelProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.panel, styles[padding], style]} />;
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.panel,
    backgroundColor: colors.surface,
  },
  content: {paddingVertical: SPACING.lg},
  rows: {paddingVertical: 6},
}));
