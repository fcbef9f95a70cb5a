import {StyleSheet, View} from 'react-native';

import {SPACING} from '@app/theme/metrics';

import {AmountText} from '../ui/amount-text';
import {Panel} from '../ui/panel';
import {Skeleton} from '../ui/skeleton';
import {Text} from '../ui/text';

const PANEL_PADDING_WIDTH = 2 * SPACING.lg;

interface FigureTileProps {
  label: string;
  /** `undefined` while it loads. */
  value: string | undefined;
  note?: string | null;
}

/** Shares a wrapping row with other tiles, and takes a whole line when its value is long. */
export function FigureTile({label, value, note}: FigureTileProps) {
  return (
    <Panel accessible style={styles.tile}>
      <Text variant="secondary" color="textSecondary">
        {label}
      </Text>
      {value === undefined ? (
        <View style={styles.skeleton}>
          <Skeleton width={96} height={16} />
        </View>
      ) : (
        <AmountText weight="semibold" reservedWidth={PANEL_PADDING_WIDTH}>
          {value}
        </AmountText>
      )}
      {note ? (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      ) : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '48%',
    gap: 2,
    paddingVertical: SPACING.md,
  },
  skeleton: {paddingVertical: 3},
});
