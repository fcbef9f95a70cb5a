import {RESOURCES} from '@app/core/chain/account';
import type {StakePlan} from '@app/core/staking/planner';
import {t} from '@app/i18n/i18n';
import {maskAmount} from '@app/i18n/mask-amount';
import {formatShortTrx} from '@app/i18n/staking-text';
import {createThemedStyles} from '@app/theme/themed-styles';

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
}

export function PlanResult({
  plan: {stakeSun, monthlySavingSun},
  savingFiatText,
  availableSun,
  areBalancesHidden,
}: PlanResultProps) {
  const styles = useStyles();
  const totalSun = stakeSun.energy + stakeSun.bandwidth;
  const formatBalance = (amountSun: bigint) =>
    maskAmount(formatShortTrx(amountSun), areBalancesHidden);

  return (
    <>
      <Panel style={styles.saving}>
        <Text variant="secondary" color="accent">
          {t('staking.planner.saving')}
        </Text>
        <Text variant="title" color="accent">
          {formatShortTrx(monthlySavingSun)}
        </Text>
        <Text variant="secondary" color="accent">
          {savingFiatText === null
            ? t('staking.planner.perMonth')
            : t('staking.planner.perMonthWithFiat', {fiat: savingFiatText})}
        </Text>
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
            amount: formatBalance(totalSun - availableSun),
          })}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  saving: {backgroundColor: colors.accentBackground},
}));
