import Share2 from 'lucide-react-native/icons/share-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {observer} from 'mobx-react-lite';

import {ResourceChangeRow} from '@app/components/review/resource-change-row';
import {StakingHero} from '@app/components/review/staking-hero';
import {AddressText} from '@app/components/ui/address-text';
import {DetailRow} from '@app/components/ui/detail-row';
import {Notice} from '@app/components/ui/notice';
import {Panel} from '@app/components/ui/panel';
import {formatTrx} from '@app/core/amount-format';
import {computeLockEffect} from '@app/core/staking/delegations';
import {convertStakeToUnits} from '@app/core/staking/resource-conversion';
import {useAddressLabel} from '@app/hooks/use-address-label';
import {t} from '@app/i18n/i18n';
import {formatDeadline} from '@app/i18n/time-format';

import {OwnerRow} from './owner-row';
import type {SummaryProps} from './summary-props';

export const DelegationSummary = observer(
  ({intent, facts}: SummaryProps<'delegate' | 'undelegate'>) => {
    const {type, amountSun, recipientAddress, resource} = intent;
    const recipientLabel = useAddressLabel(recipientAddress);
    const isDelegating = type === 'delegate';
    const units =
      facts &&
      convertStakeToUnits(amountSun, resource, facts.resources.networkSupply);
    const lock =
      isDelegating && facts ? computeLockEffect(intent, facts) : null;

    return (
      <>
        <StakingHero
          icon={isDelegating ? Share2 : Undo2}
          amountText={formatTrx(amountSun)}
          description={t(`staking.review.${type}Subtitle`, {
            resource: t(`staking.resourcesInSentence.${resource}`),
          })}
        />
        <Panel padding="rows">
          <OwnerRow address={intent.ownerAddress} />
          <DetailRow
            label={
              isDelegating ? t('review.to') : t('staking.review.undelegateFrom')
            }
            value={recipientLabel ?? t('review.unnamedRecipient')}
            valueColor={recipientLabel ? 'textPrimary' : 'textSecondary'}>
            <AddressText address={recipientAddress} />
          </DetailRow>
          {units !== null && (
            <ResourceChangeRow
              subject={resource}
              change={isDelegating ? -units : units}
            />
          )}
          {lock && (
            <DetailRow
              label={t('staking.review.lock')}
              value={formatDeadline(lock.expiryTimeMs)}
            />
          )}
        </Panel>
        {lock && lock.extendedSun > 0n && (
          <Notice
            tone="warning"
            text={t('staking.review.lockExtended', {
              amount: formatTrx(lock.extendedSun),
            })}
          />
        )}
      </>
    );
  },
);
