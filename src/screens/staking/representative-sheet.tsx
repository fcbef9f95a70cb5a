import {observer} from 'mobx-react-lite';

import {VoteCountForm} from '@app/components/staking/vote-count-form';
import {AddressText} from '@app/components/ui/address-text';
import {DetailRow} from '@app/components/ui/detail-row';
import {Panel} from '@app/components/ui/panel';
import {Sheet} from '@app/components/ui/sheet';
import {Text} from '@app/components/ui/text';
import type {Vote} from '@app/core/chain/account';
import {
  type RankedRepresentative,
  computeRewardPerVoteSun,
} from '@app/core/staking/representative-ranking';
import {useCommissions} from '@app/hooks/use-commissions';
import {t} from '@app/i18n/i18n';
import {formatApr} from '@app/i18n/staking-text';

interface RepresentativeSheetProps {
  /** `null` closes the sheet. */
  representative: RankedRepresentative | null;
  votes: readonly Vote[];
  getMaxCount: (address: string) => bigint;
  areBalancesHidden: boolean;
  onSave: (vote: Vote) => void;
  onRemove: (address: string) => void;
  onClose: () => void;
}

export const RepresentativeSheet = observer(
  ({
    representative,
    votes,
    getMaxCount,
    areBalancesHidden,
    onSave,
    onRemove,
    onClose,
  }: RepresentativeSheetProps) => {
    const {commissions} = useCommissions(
      representative ? [representative] : [],
    );

    function renderDetails(selected: RankedRepresentative) {
      const {address} = selected;
      const commissionPercent = commissions.get(address);
      const rewardPerVoteSun = computeRewardPerVoteSun(selected, commissions);

      return (
        <Panel padding="rows">
          <DetailRow
            label={t('staking.vote.sheet.rank')}
            value={selected.rank}
          />
          {commissionPercent !== undefined && (
            <DetailRow
              label={t('staking.vote.sheet.commission')}
              value={`${commissionPercent}%`}
            />
          )}
          <DetailRow
            label={t('staking.vote.sheet.apr')}
            value={
              rewardPerVoteSun === null
                ? t('staking.vote.sheet.unknown')
                : formatApr(rewardPerVoteSun)
            }
          />
          <DetailRow label={t('staking.vote.sheet.address')}>
            <AddressText address={address} />
            <Text variant="caption" color="textSecondary">
              {t('staking.vote.sheet.nameNote')}
            </Text>
          </DetailRow>
        </Panel>
      );
    }

    function renderForm({address}: RankedRepresentative) {
      return (
        <VoteCountForm
          key={address}
          allocatedCount={votes.find(vote => vote.address === address)?.count}
          maxCount={getMaxCount(address)}
          areBalancesHidden={areBalancesHidden}
          onSave={count => {
            onSave({address, count});
            onClose();
          }}
          onRemove={() => {
            onRemove(address);
            onClose();
          }}
        />
      );
    }

    return (
      <Sheet
        isVisible={representative !== null}
        title={representative?.name ?? ''}
        onClose={onClose}
        footer={representative && renderForm(representative)}>
        {representative && renderDetails(representative)}
      </Sheet>
    );
  },
);
