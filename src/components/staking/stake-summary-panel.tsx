import {StyleSheet, View} from 'react-native';

import {
  type Account,
  RESOURCES,
  getStakedSun,
  getTotalStakedSun,
  sumUnstakes,
} from '@app/core/chain/account';
import {t} from '@app/i18n/i18n';
import {maskAmount} from '@app/i18n/mask-amount';
import {formatShortAmount, formatTrxBalance} from '@app/i18n/staking-text';
import {SPACING} from '@app/theme/metrics';
import {useTheme} from '@app/theme/theme';

import {MaskedBar} from './masked-bar';
import {RESOURCE_APPEARANCE} from './resource-appearance';
import {SEGMENT_BAR_HEIGHT, type Segment, SegmentBar} from './segment-bar';
import {AmountText} from '../ui/amount-text';
import {Panel} from '../ui/panel';
import {Text} from '../ui/text';

function listStakedSegments(account: Account): Segment[] {
  return RESOURCES.map(resource => ({
    label: t(`staking.resources.${resource}`),
    color: RESOURCE_APPEARANCE[resource].color,
    amountSun: getStakedSun(account, resource),
  }));
}

function listUnstakedSegments(
  account: Account,
  withdrawableSun: bigint,
): Segment[] {
  const withdrawable: Segment = {
    label: t('staking.summary.withdrawable'),
    color: 'textSecondary',
    amountSun: withdrawableSun,
  };
  return [
    {
      label: t('staking.summary.unfreezing'),
      color: 'chartTertiary',
      amountSun: sumUnstakes(account.unstakes) - withdrawableSun,
    },
    ...(withdrawableSun > 0n ? [withdrawable] : []),
    {
      label: t('staking.summary.available'),
      color: 'textDisabled',
      amountSun: account.balanceSun,
    },
  ];
}

interface StakeSummaryPanelProps {
  account: Account;
  withdrawableSun: bigint;
  areBalancesHidden: boolean;
}

/** The total stake, and a bar of where all of the account's TRX is. */
export function StakeSummaryPanel({
  account,
  withdrawableSun,
  areBalancesHidden,
}: StakeSummaryPanelProps) {
  const {colors} = useTheme();
  const columns = [
    listStakedSegments(account),
    listUnstakedSegments(account, withdrawableSun),
  ];
  const legacySun =
    account.stake.energy.legacySun + account.stake.bandwidth.legacySun;

  return (
    <Panel style={styles.panel}>
      <View>
        <Text variant="secondary" color="textSecondary">
          {t('staking.summary.staked')}
        </Text>
        <AmountText variant="title" reservedWidth={2 * SPACING.lg}>
          {formatTrxBalance(getTotalStakedSun(account), areBalancesHidden)}
        </AmountText>
      </View>
      {areBalancesHidden ? (
        <MaskedBar height={SEGMENT_BAR_HEIGHT} />
      ) : (
        <SegmentBar segments={columns.flat()} />
      )}
      <View style={styles.legend}>
        {columns.map((segments, index) => (
          <View key={index} style={styles.legendColumn}>
            {segments.map(({label, color, amountSun}) => (
              <View key={label} style={styles.legendEntry}>
                <View style={[styles.dot, {backgroundColor: colors[color]}]} />
                <Text
                  variant="secondary"
                  color="textSecondary"
                  style={styles.legendLabel}>
                  {label}
                </Text>
                <Text variant="secondary" weight="semibold">
                  {maskAmount(formatShortAmount(amountSun), areBalancesHidden)}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </View>
      {legacySun > 0n && (
        <Text variant="caption" color="textSecondary">
          {t('staking.summary.legacy', {
            amount: formatTrxBalance(legacySun, areBalancesHidden),
          })}
        </Text>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: 10},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    rowGap: 6,
  },
  // The columns are side by side unless the phone is narrow or an amount is long.
  legendColumn: {flexGrow: 1, gap: 6, minWidth: 136, maxWidth: '100%'},
  legendEntry: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 6,
  },
  legendLabel: {flexGrow: 1},
  dot: {width: 8, height: 8, borderRadius: 4},
});
