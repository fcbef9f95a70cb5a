import {RESOURCES} from '@app/core/chain/account';
import type {StakePlan} from '@app/core/staking/planner';
import {t} from '@app/i18n/i18n';
import {formatShortTrx, formatTrxBalance} from '@app/i18n/staking-text';
import {SPACING} from '@app/theme/metrics';
import {createThemedStyles} from '@app/theme/themed-styles';

import {AmountText} from '../ui/amount-text';
import {DetailRow} from '../ui/detail-row';
import {Divider} from '../ui/divider';
import {Notice} from '../ui/notice';
import {Panel} from '../ui/panel';
import {Text} from '../ui/text';

interface PlanResultProps {
  plan: StakePlan;
  savingFiatText: string | null;
  availableSun: bigint | undefined;
  areBalancesHidden: boolean;
  onReceive: () => void;
}

export function PlanResult({
  plan: {stakeSun, monthlySavingSun},
  savingFiatText,
  availableSun,
  areBalancesHidden,
  onReceive,
}: PlanResultProps) {
  const styles = useStyles();
  const totalSun = stakeSun.energy + stakeSun.bandwidth;

  return (
    <>
      <Panel style={styles.saving}>
        <Text variant="secondary" color="accent">
          {t('staking.planner.saving')}
        </Text>
        <AmountText
          variant="title"
          color="accent"
          reservedWidth={2 * SPACING.lg}>
          {formatShortTrx(monthlySavingSun)}
        </AmountText>
        {savingFiatText !== null && (
          <Text variant="secondary" color="accent">
            {t('staking.planner.savingFiat', {fiat: savingFiatText})}
          </Text>
        )}
      </Panel>
      <Panel padding="rows">
        {RESOURCES.map(resource => (
          <DetailRow
            key={resource}
            label={t('staking.planner.stakeFor', {
              resource: t(`staking.resourcesInSentence.${resource}`),
            })}
            value={formatShortTrx(stakeSun[resource])}
          />
        ))}
        <Divider />
        <DetailRow
          label={t('staking.planner.total')}
          value={formatShortTrx(totalSun)}
          isEmphasized
        />
      </Panel>
      {availableSun !== undefined && availableSun < totalSun && (
        <Notice
          text={t('staking.planner.shortfall', {
            amount: formatTrxBalance(
              totalSun - availableSun,
              areBalancesHidden,
            ),
          })}
          action={{label: t('staking.planner.receive'), onPress: onReceive}}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  saving: {backgroundColor: colors.accentBackground},
}));
