import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {type Unstake, sumUnstakes} from '@app/core/chain/account';
import {partitionUnstakes} from '@app/core/staking/stake-effects';
import {t} from '@app/i18n/i18n';
import {formatTrxBalance} from '@app/i18n/staking-text';
import {formatCountdown, formatDeadline} from '@app/i18n/time-format';

import {ActionRow} from './action-row';
import {Button} from '../ui/button';
import {Divider} from '../ui/divider';
import {Panel} from '../ui/panel';

const COLLAPSED_ROW_COUNT = 3;

interface UnstakesPanelProps {
  unstakes: readonly Unstake[];
  /** While it is `null`, rows show their unlock time and nothing can be withdrawn. */
  headTimeMs: number | null;
  areBalancesHidden: boolean;
  canTransact: boolean;
  onWithdraw: () => void;
  onCancel: () => void;
}

export function UnstakesPanel({
  unstakes,
  headTimeMs,
  areBalancesHidden,
  canTransact,
  onWithdraw,
  onCancel,
}: UnstakesPanelProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const {matured, pending} = partitionUnstakes(unstakes, headTimeMs ?? 0);
  const hasMatured = matured.length > 0;
  const visibleUnstakes = isExpanded
    ? pending
    : pending.slice(0, COLLAPSED_ROW_COUNT);

  const formatAmount = (amountSun: bigint) =>
    formatTrxBalance(amountSun, areBalancesHidden);
  const describeUnlock = ({unlockTimeMs}: Unstake) =>
    headTimeMs === null
      ? t('staking.unstakes.unlockTime', {time: formatDeadline(unlockTimeMs)})
      : t('staking.unstakes.countdown', {
          countdown: formatCountdown(unlockTimeMs - headTimeMs),
        });

  // One transaction withdraws every matured entry, so only the first row has the button.
  const withdrawButton = (
    <Button
      label={t('staking.actions.withdraw')}
      size="small"
      isDisabled={!canTransact || !hasMatured}
      onPress={onWithdraw}
    />
  );

  return (
    <Panel padding="rows">
      {hasMatured && (
        <ActionRow
          title={t('staking.unstakes.ready', {
            amount: formatAmount(sumUnstakes(matured)),
          })}
          subtitle={t('staking.unstakes.readyText')}
          button={withdrawButton}
        />
      )}
      {visibleUnstakes.map((unstake, index) => (
        <ActionRow
          key={index}
          title={t('staking.unstakes.pending', {
            amount: formatAmount(unstake.amountSun),
          })}
          subtitle={describeUnlock(unstake)}
          button={index === 0 && !hasMatured && withdrawButton}
        />
      ))}
      {pending.length > 0 && (
        <>
          <Divider />
          <View style={styles.links}>
            <Button
              label={t('staking.actions.cancelUnstakes')}
              variant="text"
              size="small"
              isDisabled={!canTransact}
              onPress={onCancel}
            />
            {pending.length > COLLAPSED_ROW_COUNT && (
              <Button
                label={
                  isExpanded
                    ? t('staking.unstakes.showFewer')
                    : t('staking.unstakes.showAll', {count: pending.length})
                }
                variant="text"
                size="small"
                onPress={() => setIsExpanded(!isExpanded)}
              />
            )}
          </View>
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: -6,
  },
});
