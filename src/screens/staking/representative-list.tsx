import Hourglass from 'lucide-react-native/icons/hourglass';
import Search from 'lucide-react-native/icons/search';
import VoteIcon from 'lucide-react-native/icons/vote';
import {observer} from 'mobx-react-lite';
import {type ReactNode, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  RepresentativeRow,
  type RepresentativeRowProps,
} from '@app/components/staking/representative-row';
import {Chip} from '@app/components/ui/chip';
import {EmptyState} from '@app/components/ui/empty-state';
import {List} from '@app/components/ui/list';
import {Notice} from '@app/components/ui/notice';
import {SearchField} from '@app/components/ui/search-field';
import {useIsCompactHeight} from '@app/components/ui/use-is-compact-height';
import type {Vote} from '@app/core/chain/account';
import {
  type RankedRepresentative,
  computeRewardPerVoteSun,
  searchRepresentatives,
  sortByReward,
} from '@app/core/staking/representative-ranking';
import {useCommissions} from '@app/hooks/use-commissions';
import {t} from '@app/i18n/i18n';
import type {RepresentativeView} from '@app/navigation/staking-routes';
import {SPACING} from '@app/theme/metrics';

const VIEWS: readonly RepresentativeView[] = ['rank', 'apr', 'selected'];

interface RepresentativeListProps {
  notice: ReactNode;
  /** Stays above the list, except on short phones, where it scrolls away. */
  summary: ReactNode;
  representatives: readonly RankedRepresentative[];
  votes: readonly Vote[];
  initialView: RepresentativeView;
  areBalancesHidden: boolean;
  onAdd: (representative: RankedRepresentative) => void;
  onOpen: (representative: RankedRepresentative) => void;
}

/** Each mounted row requests its own commission. */
const RepresentativeCell = observer(
  (
    props: Omit<
      RepresentativeRowProps,
      'isCommissionLoading' | 'rewardPerVoteSun'
    >,
  ) => {
    const {commissions, pendingCount} = useCommissions([props.representative]);
    return (
      <RepresentativeRow
        {...props}
        rewardPerVoteSun={computeRewardPerVoteSun(
          props.representative,
          commissions,
        )}
        isCommissionLoading={pendingCount > 0}
      />
    );
  },
);

export const RepresentativeList = observer(
  ({
    notice,
    summary,
    representatives,
    votes,
    initialView,
    areBalancesHidden,
    onAdd,
    onOpen,
  }: RepresentativeListProps) => {
    const isCompact = useIsCompactHeight();
    const [view, setView] = useState(initialView);
    const [searchText, setSearchText] = useState('');
    // Only the order by APR needs the commissions of rows that are not on screen.
    const {commissions, pendingCount, failedCount, retryFailed} =
      useCommissions(view === 'apr' ? representatives : []);

    const rows = useMemo(() => {
      const matches = searchRepresentatives(representatives, searchText);
      switch (view) {
        case 'rank':
          return matches;
        case 'apr':
          return sortByReward(matches, commissions);
        case 'selected':
          return matches.filter(({address}) =>
            votes.some(vote => vote.address === address),
          );
      }
    }, [representatives, searchText, view, commissions, votes]);

    const listHeader = (
      <View style={styles.header}>
        {notice}
        {isCompact && summary}
        <SearchField
          label={t('staking.vote.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
        <View
          role="radiogroup"
          aria-label={t('staking.vote.order')}
          style={styles.views}>
          {VIEWS.map(name => (
            <Chip
              key={name}
              label={t(`staking.vote.views.${name}`)}
              isSelected={name === view}
              onPress={() => setView(name)}
            />
          ))}
        </View>
        {pendingCount > 0 && (
          <Notice
            icon={Hourglass}
            text={t('staking.vote.checkingCommissions', {count: pendingCount})}
          />
        )}
        {pendingCount === 0 && failedCount > 0 && (
          <Notice
            tone="warning"
            text={t('staking.vote.commissionsFailed')}
            action={{label: t('common.retry'), onPress: retryFailed}}
          />
        )}
      </View>
    );

    return (
      <>
        {!isCompact && <View style={styles.pinnedSummary}>{summary}</View>}
        <List
          data={rows}
          keyExtractor={({address}) => address}
          renderItem={({item: representative}) => (
            <RepresentativeCell
              representative={representative}
              allocatedCount={
                votes.find(({address}) => address === representative.address)
                  ?.count
              }
              areBalancesHidden={areBalancesHidden}
              onAdd={() => onAdd(representative)}
              onOpen={() => onOpen(representative)}
            />
          )}
          ListHeaderComponent={listHeader}
          ListEmptyComponent={
            searchText === '' ? (
              <EmptyState
                icon={VoteIcon}
                title={t('staking.vote.noSelectionTitle')}
                text={t('staking.vote.noSelectionText')}
              />
            ) : (
              <EmptyState
                icon={Search}
                title={t('staking.vote.noMatchTitle')}
                text={t('staking.vote.noMatchText')}
              />
            )
          }
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
        />
      </>
    );
  },
);

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingHorizontal: SPACING.gutter},
  pinnedSummary: {paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm},
  header: {gap: SPACING.sm, paddingTop: SPACING.xs},
  views: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
});
