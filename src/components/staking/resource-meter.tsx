import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {formatCompactInteger} from '@app/core/amount-format';
import {sumBigInts} from '@app/core/bigint-math';
import type {Resource} from '@app/core/chain/account';
import {type ResourcePool, getAvailableUnits} from '@app/core/chain/resources';
import {t} from '@app/i18n/i18n';
import {maskAmount} from '@app/i18n/mask-amount';
import {SPACING} from '@app/theme/metrics';

import {MaskedBar} from './masked-bar';
import {RESOURCE_APPEARANCE} from './resource-appearance';
import {Icon} from '../ui/icon';
import {Meter} from '../ui/meter';
import {Panel} from '../ui/panel';
import {Text} from '../ui/text';

/** Below this width, "Bandwidth" and its value do not share a line, so both meters stack them. */
const MIN_INLINE_WIDTH = 360;

interface ResourceMeterProps {
  resource: Resource;
  pools: readonly ResourcePool[];
  /** The free transfers. While it is `null` or balances are hidden, the resource's purpose is shown. */
  caption: string | null;
  areBalancesHidden: boolean;
}

export function ResourceMeter({
  resource,
  pools,
  caption,
  areBalancesHidden,
}: ResourceMeterProps) {
  const {icon, color} = RESOURCE_APPEARANCE[resource];
  const isInline = useSafeAreaFrame().width >= MIN_INLINE_WIDTH;
  const name = t(`staking.resources.${resource}`);
  const availableUnits = sumBigInts(pools.map(getAvailableUnits));
  const limit = sumBigInts(pools.map(pool => pool.limit));

  return (
    <Panel style={styles.panel}>
      <View style={isInline && styles.heading}>
        <View style={styles.name}>
          <Icon icon={icon} color="textSecondary" size={15} />
          <Text variant="secondary" color="textSecondary">
            {name}
          </Text>
        </View>
        <Text variant="secondary" weight="semibold" isTabular>
          {maskAmount(formatCompactInteger(availableUnits), areBalancesHidden)}
        </Text>
      </View>
      {areBalancesHidden ? (
        <MaskedBar />
      ) : (
        <Meter
          label={t('staking.meters.label', {resource: name})}
          fraction={limit === 0n ? 0 : Number(availableUnits) / Number(limit)}
          color={color}
        />
      )}
      <Text variant="caption" color="textSecondary">
        {caption === null || areBalancesHidden
          ? t(`staking.meters.purpose.${resource}`)
          : caption}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    gap: 7,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.md,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  name: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
});
