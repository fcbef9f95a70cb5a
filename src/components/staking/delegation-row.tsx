import type {Delegation} from '@app/core/chain/delegation';
import {
  type NetworkSupply,
  convertStakeToUnits,
} from '@app/core/staking/resource-conversion';
import {isDelegationLocked} from '@app/core/staking/staking-limits';
import {t} from '@app/i18n/i18n';
import {maskAmount} from '@app/i18n/mask-amount';
import {formatResourceUnits, formatShortTrx} from '@app/i18n/staking-text';
import {formatDeadline} from '@app/i18n/time-format';

import {ActionRow} from './action-row';
import {Button} from '../ui/button';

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
  const lines = [
    networkSupply && !areBalancesHidden
      ? formatResourceUnits(
          convertStakeToUnits(amountSun, resource, networkSupply),
          resource,
        )
      : t(`staking.resources.${resource}`),
    ...(isLocked
      ? [
          t('staking.delegations.lockedUntil', {
            time: formatDeadline(delegation.lockExpiryTimeMs),
          }),
        ]
      : []),
  ];

  return (
    <ActionRow
      title={maskAmount(formatShortTrx(amountSun), areBalancesHidden)}
      subtitle={lines.join('\n')}
      trailing={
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
  );
}
