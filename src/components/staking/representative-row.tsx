import {View} from 'react-native';

import {formatCompactInteger} from '@app/core/amount-format';
import type {RankedRepresentative} from '@app/core/staking/representative-ranking';
import {t} from '@app/i18n/i18n';
import {maskAmount} from '@app/i18n/mask-amount';
import {
  formatApr,
  formatVoteBalance,
  formatVoteCount,
} from '@app/i18n/staking-text';
import {RADII, SIZES, SPACING} from '@app/theme/metrics';
import {createThemedStyles} from '@app/theme/themed-styles';

import {Button} from '../ui/button';
import {Skeleton} from '../ui/skeleton';
import {Text} from '../ui/text';
import {Touchable} from '../ui/touchable';
import {useIsCompactHeight} from '../ui/use-is-compact-height';
import {useIsLargeText} from '../ui/use-is-large-text';

export interface RepresentativeRowProps {
  representative: RankedRepresentative;
  /** Net of commission. `null` while the commission is unknown. */
  rewardPerVoteSun: bigint | null;
  isCommissionLoading: boolean;
  /** `undefined` if the user has not added this representative. */
  allocatedCount: bigint | undefined;
  areBalancesHidden: boolean;
  onAdd: () => void;
  onOpen: () => void;
}

function AprText({rewardPerVoteSun}: {rewardPerVoteSun: bigint | null}) {
  if (rewardPerVoteSun === null) {
    return (
      <Text variant="secondary" color="textSecondary">
        {t('staking.vote.aprUnknown')}
      </Text>
    );
  }
  return rewardPerVoteSun === 0n ? (
    <Text variant="secondary" color="warning">
      {t('staking.vote.paysNothing')}
    </Text>
  ) : (
    <Text variant="secondary" color="accent">
      {t('staking.vote.apr', {apr: formatApr(rewardPerVoteSun)})}
    </Text>
  );
}

export function RepresentativeRow({
  representative: {name, rank, voteCount},
  rewardPerVoteSun,
  isCommissionLoading,
  allocatedCount,
  areBalancesHidden,
  onAdd,
  onOpen,
}: RepresentativeRowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isCompact = useIsCompactHeight() && !isLargeText;
  const totalVotes = t('staking.voteCount', {
    count: Number(voteCount),
    number: formatCompactInteger(voteCount),
  });

  return (
    <View style={[styles.row, isLargeText && styles.stackedRow]}>
      <Touchable
        onPress={() => onOpen()}
        style={[
          styles.details,
          isCompact && styles.compactDetails,
          isLargeText && styles.fullLine,
        ]}>
        <View style={[styles.rank, isCompact && styles.compactRank]}>
          <Text
            variant="secondary"
            weight="semibold"
            color="textSecondary"
            maxFontSizeMultiplier={1.3}>
            {rank}
          </Text>
        </View>
        <View style={styles.labels}>
          <Text weight="semibold">{name}</Text>
          <View style={styles.figures}>
            <Text variant="secondary" color="textSecondary">
              {totalVotes} ·{' '}
              {!isCommissionLoading && (
                <AprText rewardPerVoteSun={rewardPerVoteSun} />
              )}
            </Text>
            {isCommissionLoading && <Skeleton width={62} height={12} />}
          </View>
        </View>
      </Touchable>
      {allocatedCount === undefined ? (
        <Button
          label={t('staking.vote.add')}
          aria-label={t('staking.vote.addLabel', {name})}
          variant="secondary"
          size="small"
          onPress={onAdd}
        />
      ) : (
        <Touchable
          aria-label={t('staking.vote.editLabel', {
            name,
            votes: maskAmount(
              formatVoteCount(allocatedCount),
              areBalancesHidden,
            ),
          })}
          onPress={() => onOpen()}>
          <View style={styles.count}>
            <Text
              variant="secondary"
              weight="semibold"
              color="accent"
              align="center"
              maxFontSizeMultiplier={1.5}>
              {formatVoteBalance(allocatedCount, areBalancesHidden)}
            </Text>
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // A count that leaves the details less than their basis wraps below them.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  stackedRow: {
    paddingBottom: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  fullLine: {flexBasis: '100%'},
  details: {
    flexGrow: 1,
    flexBasis: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.row,
    paddingVertical: SPACING.sm,
  },
  compactDetails: {gap: SPACING.sm},
  rank: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZES.rowTile,
    height: SIZES.rowTile,
    borderRadius: RADII.tile,
    backgroundColor: colors.surface,
  },
  compactRank: {
    minWidth: 28,
    height: 28,
    paddingHorizontal: 2,
    borderRadius: RADII.chip,
  },
  labels: {flex: 1, gap: 1},
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 2,
  },
  count: {
    justifyContent: 'center',
    minWidth: 55,
    minHeight: 34,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.chip,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentBackground,
  },
}));
