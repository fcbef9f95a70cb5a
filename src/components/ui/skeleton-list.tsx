import {View} from 'react-native';

import {t} from '@app/i18n/i18n';
import {
  SIZES,
  SPACING,
  type TileShape,
  getTileRadius,
} from '@app/theme/metrics';
import {useTheme} from '@app/theme/theme';
import {createThemedStyles} from '@app/theme/themed-styles';

import {ROW_STYLES} from './row-styles';
import {Shimmer} from './shimmer';

interface SkeletonListProps {
  rowCount?: number;
  tileShape?: TileShape;
}

/**
 * The placeholder for `ListRow`s that are loading. Screen readers hear "Loading".
 * One band in the background's colour sweeps across all the rows.
 */
export function SkeletonList({
  rowCount = 5,
  tileShape = 'square',
}: SkeletonListProps) {
  const {colors} = useTheme();
  const styles = useStyles();
  const borderRadius = getTileRadius(SIZES.rowTile, tileShape);
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} style={ROW_STYLES.listRow}>
          <View style={[styles.block, styles.tile, {borderRadius}]} />
          <View style={styles.labels}>
            <View style={[styles.block, styles.title]} />
            <View style={[styles.block, styles.subtitle]} />
          </View>
          <View style={styles.values}>
            <View style={[styles.block, styles.value]} />
            <View style={[styles.block, styles.subvalue]} />
          </View>
        </View>
      ))}
      <Shimmer color={colors.background} opacity={0.6} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  labels: {flex: 1, gap: SPACING.sm},
  values: {alignItems: 'flex-end', gap: SPACING.sm},
  block: {borderRadius: SPACING.sm, backgroundColor: colors.border},
  tile: {width: SIZES.rowTile, height: SIZES.rowTile},
  title: {width: 72, height: 14},
  subtitle: {width: 110, height: 12},
  value: {width: 80, height: 14},
  subvalue: {width: 56, height: 12},
}));
