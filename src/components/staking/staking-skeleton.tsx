import {StyleSheet, View} from 'react-native';

import {t} from '@app/i18n/i18n';
import {RADII, SPACING} from '@app/theme/metrics';

import {ButtonRow} from '../ui/button-row';
import {Skeleton} from '../ui/skeleton';

export function StakingSkeleton() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.column}>
      <Skeleton height={158} radius={RADII.panel} />
      <ButtonRow>
        <Skeleton height={56} />
        <Skeleton height={56} />
        <Skeleton height={56} />
        <Skeleton height={56} />
      </ButtonRow>
      <ButtonRow>
        <Skeleton height={78} radius={RADII.panel} />
        <Skeleton height={78} radius={RADII.panel} />
      </ButtonRow>
      <Skeleton height={68} radius={RADII.panel} />
      <Skeleton height={68} radius={RADII.panel} />
    </View>
  );
}

const styles = StyleSheet.create({column: {gap: SPACING.md}});
