import {StyleSheet, View} from 'react-native';

import {t} from '@app/i18n/i18n';
import {SIZES, SPACING, type TileShape} from '@app/theme/metrics';

import {ROW_STYLES} from './row-styles';
import {Skeleton} from './skeleton';

interface SkeletonListProps {
  rowCount?: number;
  tileShape?: TileShape;
}

/** The placeholder for `ListRow`s that are loading. Screen readers hear "Loading". */
export function SkeletonList({
  rowCount = 5,
  tileShape = 'square',
}: SkeletonListProps) {
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} style={ROW_STYLES.listRow}>
          <Skeleton
            width={SIZES.rowTile}
            height={SIZES.rowTile}
            radius={tileShape === 'circle' ? SIZES.rowTile / 2 : undefined}
          />
          <View style={styles.labels}>
            <Skeleton width={72} height={14} />
            <Skeleton width={110} height={12} />
          </View>
          <View style={styles.values}>
            <Skeleton width={80} height={14} />
            <Skeleton width={56} height={12} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {flex: 1, gap: SPACING.sm},
  values: {alignItems: 'flex-end', gap: SPACING.sm},
});
