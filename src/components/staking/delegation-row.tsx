import Lock from 'lucide-react-native/icons/lock';
import {StyleSheet, View} from 'react-native';

import type {Delegation} from '@app/core/chain/delegation';
import {
  type NetworkSupply,
  convertStakeToUnits,
} from '@app/core/staking/resource-conversion';
import {isDelegationLocked} from '@app/core/staking/staking-limits';
import {t} from '@app/i18n/i18n';
import {formatResourceUnits, formatTrxBalance} from '@app/i18n/staking-text';
import {formatDeadline} from '@app/i18n/time-format';
import {SPACING} from '@app/theme/metrics';

import {ActionRow} from './action-row';
import {Button} from '../ui/button';
import {Icon} from '../ui/icon';
import {Text} from '../ui/text';

interface DelegationRowProps {
  delegation: Delegation;
  counterpartyName: string;
  networkSupply: NetworkSupply | undefined;
  headTimeMs: number | null;
  areBalancesHidden: boolean;
  canTransact: boolean;
  /** Omit it for an incoming delegation. */
  onUndelegate?: () => void;
}

export function DelegationRow({
  delegation,
  counterpartyName,
  networkSupply,
  headTimeMs,
  areBalancesHidden,
  canTransact,
  onUndelegate,
}: DelegationRowProps) {
  const {amountSun, resource} = delegation;
  // Without the block time, any lock counts as active.
  const isLocked = isDelegationLocked(delegation, headTimeMs ?? 0);
  const subtitle =
    networkSupply && !areBalancesHidden
      ? formatResourceUnits(
          convertStakeToUnits(amountSun, resource, networkSupply),
          resource,
        )
      : t(`staking.resources.${resource}`);

  return (
    <>
      <ActionRow
        title={formatTrxBalance(amountSun, areBalancesHidden)}
        subtitle={subtitle}
        button={
          onUndelegate && (
            <Button
              label={t('staking.actions.undelegate')}
              aria-label={t('staking.delegations.undelegateLabel', {
                resource: t(`staking.resourcesInSentence.${resource}`),
                name: counterpartyName,
              })}
              variant="secondary"
              size="small"
              isDisabled={isLocked || !canTransact}
              onPress={onUndelegate}
            />
          )
        }
      />
      {isLocked && (
        <View style={styles.lock}>
          <Icon icon={Lock} color="textSecondary" size={14} />
          <Text
            variant="secondary"
            color="textSecondary"
            style={styles.lockText}>
            {t('staking.delegations.lockedUntil', {
              time: formatDeadline(delegation.lockExpiryTimeMs),
            })}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lock: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingBottom: SPACING.sm,
  },
  lockText: {flex: 1},
});
