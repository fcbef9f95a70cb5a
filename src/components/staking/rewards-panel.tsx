import {StyleSheet, View} from 'react-native';

import type {Account} from '@app/core/chain/account';
import {getNextClaimTimeMs} from '@app/core/staking/staking-limits';
import {t} from '@app/i18n/i18n';
import {formatTrxBalance} from '@app/i18n/staking-text';
import {formatCountdown} from '@app/i18n/time-format';
import {SPACING} from '@app/theme/metrics';

import {Button} from '../ui/button';
import {Panel} from '../ui/panel';
import {Skeleton} from '../ui/skeleton';
import {Text} from '../ui/text';

interface RewardsPanelProps {
  account: Account;
  /** `undefined` until the cache or the node has answered. */
  rewardSun: bigint | undefined;
  hasLoadFailed: boolean;
  headTimeMs: number | null;
  areBalancesHidden: boolean;
  canTransact: boolean;
  onClaim: () => void;
}

export function RewardsPanel({
  account,
  rewardSun,
  hasLoadFailed,
  headTimeMs,
  areBalancesHidden,
  canTransact,
  onClaim,
}: RewardsPanelProps) {
  const remainingMs =
    headTimeMs === null ? null : getNextClaimTimeMs(account) - headTimeMs;
  const isClaimAllowed = remainingMs !== null && remainingMs <= 0;

  function getNote(): string | null {
    if (rewardSun === undefined) {
      return hasLoadFailed ? t('staking.rewards.loadError') : null;
    }
    if (remainingMs !== null && remainingMs > 0) {
      return t('staking.rewards.nextClaim', {
        countdown: formatCountdown(remainingMs),
      });
    }
    if (rewardSun > 0n) {
      return null;
    }
    return account.votes.length > 0
      ? t('staking.rewards.none')
      : t('staking.rewards.needsVotes');
  }
  const note = getNote();

  return (
    <Panel style={styles.panel}>
      <View style={styles.labels}>
        <Text variant="secondary" color="textSecondary">
          {t('staking.rewards.title')}
        </Text>
        {rewardSun !== undefined && (
          <Text
            variant="heading"
            color={rewardSun > 0n ? 'accent' : 'textPrimary'}>
            {formatTrxBalance(rewardSun, areBalancesHidden)}
          </Text>
        )}
        {rewardSun === undefined && !hasLoadFailed && (
          <Skeleton width={96} height={24} />
        )}
        {note !== null && (
          <Text variant="secondary" color="textSecondary">
            {note}
          </Text>
        )}
      </View>
      <Button
        label={t('staking.actions.claim')}
        size="small"
        isDisabled={!canTransact || !rewardSun || !isClaimAllowed}
        onPress={onClaim}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  labels: {flex: 1, gap: 1},
});
