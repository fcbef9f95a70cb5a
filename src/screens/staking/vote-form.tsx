import {observer} from 'mobx-react-lite';
import {type ReactNode, useMemo, useState} from 'react';

import {VotePowerPanel} from '@app/components/staking/vote-power-panel';
import {Button} from '@app/components/ui/button';
import {Notice} from '@app/components/ui/notice';
import {Screen} from '@app/components/ui/screen';
import {useToast} from '@app/components/ui/use-toast';
import {maxBigInt} from '@app/core/bigint-math';
import type {Account, Vote} from '@app/core/chain/account';
import {
  type RankedRepresentative,
  appendUnlistedRepresentatives,
} from '@app/core/staking/representative-ranking';
import {
  MAX_VOTED_REPRESENTATIVE_COUNT,
  getVotePower,
} from '@app/core/staking/staking-limits';
import {
  omitZeroVotes,
  splitVotesEvenly,
  sumVotes,
  upsertVote,
} from '@app/core/staking/votes';
import {useStores} from '@app/hooks/use-stores';
import {t} from '@app/i18n/i18n';
import {formatVoteBalance} from '@app/i18n/staking-text';
import type {RepresentativeView} from '@app/navigation/staking-routes';
import {useOpenReview} from '@app/screens/common/use-open-review';

import {DiscardVotesPrompt} from './discard-votes-prompt';
import {RepresentativeList} from './representative-list';
import {RepresentativeSheet} from './representative-sheet';

interface VoteFormProps {
  header: ReactNode;
  notice: ReactNode;
  account: Account;
  representatives: readonly RankedRepresentative[];
  initialView: RepresentativeView;
  canTransact: boolean;
}

export const VoteForm = observer(
  ({
    header,
    notice,
    account,
    representatives,
    initialView,
    canTransact,
  }: VoteFormProps) => {
    const {areBalancesHidden} = useStores().settings.values;
    const {showToast} = useToast();
    const openReview = useOpenReview();
    const [editedVotes, setEditedVotes] = useState<Vote[] | null>(null);
    const [openedRepresentative, setOpenedRepresentative] =
      useState<RankedRepresentative | null>(null);

    // A vote replaces all earlier ones, so the form starts from them.
    const votes = editedVotes ?? account.votes;
    const rows = useMemo(
      () => appendUnlistedRepresentatives(representatives, account.votes),
      [representatives, account.votes],
    );
    const votePower = getVotePower(account);
    const allocatedCount = sumVotes(votes);
    const excessCount = allocatedCount - votePower;

    const omitVote = (address: string) =>
      votes.filter(vote => vote.address !== address);
    const getMaxCount = (address: string) =>
      maxBigInt(0n, votePower - sumVotes(omitVote(address)));

    function saveVote(vote: Vote) {
      const nextVotes = upsertVote(votes, vote);
      if (nextVotes.length > MAX_VOTED_REPRESENTATIVE_COUNT) {
        showToast(
          t('staking.vote.limit', {limit: MAX_VOTED_REPRESENTATIVE_COUNT}),
          'error',
        );
      } else {
        setEditedVotes(nextVotes);
      }
    }

    return (
      <Screen
        layout="list"
        header={header}
        footer={
          <>
            {excessCount > 0n && (
              <Notice
                tone="error"
                text={t('staking.vote.excess', {
                  number: formatVoteBalance(excessCount, areBalancesHidden),
                })}
              />
            )}
            <Button
              label={t('staking.vote.review')}
              isDisabled={
                !canTransact || allocatedCount === 0n || excessCount > 0n
              }
              onPress={() =>
                openReview({
                  type: 'vote',
                  ownerAddress: account.address,
                  votes: omitZeroVotes(votes),
                })
              }
            />
          </>
        }>
        <RepresentativeList
          notice={notice}
          summary={
            <VotePowerPanel
              votes={votes}
              votePower={votePower}
              areBalancesHidden={areBalancesHidden}
              onSplitEvenly={() =>
                setEditedVotes(splitVotesEvenly(votes, votePower))
              }
            />
          }
          representatives={rows}
          votes={votes}
          initialView={initialView}
          areBalancesHidden={areBalancesHidden}
          onAdd={({address}) =>
            saveVote({address, count: getMaxCount(address)})
          }
          onOpen={setOpenedRepresentative}
        />
        <RepresentativeSheet
          representative={openedRepresentative}
          votes={votes}
          getMaxCount={getMaxCount}
          areBalancesHidden={areBalancesHidden}
          onSave={saveVote}
          onRemove={address => setEditedVotes(omitVote(address))}
          onClose={() => setOpenedRepresentative(null)}
        />
        <DiscardVotesPrompt hasChanges={editedVotes !== null} />
      </Screen>
    );
  },
);
