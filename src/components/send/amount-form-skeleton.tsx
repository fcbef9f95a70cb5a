import {StyleSheet, View} from 'react-native';

import {Skeleton} from '@app/components/ui/skeleton';
import {useIsCompactHeight} from '@app/components/ui/use-is-compact-height';
import {t} from '@app/i18n/i18n';
import {RADII, SPACING} from '@app/theme/metrics';

/** The placeholder for an `AmountForm` whose token is loading. Screen readers hear "Loading". */
export function AmountFormSkeleton() {
  const isCompact = useIsCompactHeight();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.form}>
      {!isCompact && <Skeleton height={68} radius={RADII.panel} />}
      <View style={styles.amount}>
        <Skeleton width={110} height={34} />
        <Skeleton width={160} height={56} />
        <Skeleton width={70} height={14} />
      </View>
      <Skeleton width={150} height={14} />
      <Skeleton height={44} />
      <View style={styles.keypadSpace} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: {flex: 1, gap: SPACING.lg},
  amount: {
    flex: 2,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  keypadSpace: {flex: 3},
});
