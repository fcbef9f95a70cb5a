import {StyleSheet, View} from 'react-native';

import type {Vote} from '@app/core/chain/account';
import {MAX_VOTED_REPRESENTATIVE_COUNT} from '@app/core/staking/staking-limits';
import {sumVotes} from '@app/core/staking/votes';
import {t} from '@app/i18n/i18n';
import {maskAmount} from '@app/i18n/mask-amount';
import {formatVoteBalance, formatVoteCount} from '@app/i18n/staking-text';
import {SPACING} from '@app/theme/metrics';

import {MaskedBar} from './masked-bar';
import {Button} from '../ui/button';
import {Meter} from '../ui/meter';
import {Panel} from '../ui/panel';
import {Text} from '../ui/text';
import {useIsCompactHeight} from '../ui/use-is-compact-height';

/** The limit of the button's label, which shares a line with these texts. */
const MAX_FONT_SCALE = 1.5;

interface VotePowerPanelProps {
  votes: readonly Vote[];
  votePower: bigint;
  areBalancesHidden: boolean;
  onSplitEvenly: () => void;
}

export function VotePowerPanel({
  votes,
  votePower,
  areBalancesHidden,
  onSplitEvenly,
}: VotePowerPanelProps) {
  const isCompact = useIsCompactHeight();
  const allocatedCount = sumVotes(votes);
  const remainingCount = votePower - allocatedCount;

  function describeRemainder(): string {
    if (remainingCount < 0n) {
      return t('staking.vote.tooMany');
    }
    if (remainingCount > 0n) {
      return t('staking.vote.remaining', {
        number: formatVoteBalance(remainingCount, areBalancesHidden),
      });
    }
    return votes.some(({count}) => count === 0n)
      ? t('staking.vote.noneLeft')
      : t('staking.vote.allGiven');
  }

  const selectionText = t(
    votes.length === 0
      ? 'staking.vote.noneSelected'
      : 'staking.vote.selectedCount',
    {count: votes.length, limit: MAX_VOTED_REPRESENTATIVE_COUNT},
  );
  const splitButton = (
    <Button
      label={t('staking.vote.splitEvenly')}
      variant="text"
      size="small"
      isDisabled={votes.length === 0}
      onPress={onSplitEvenly}
    />
  );

  return (
    <Panel style={styles.panel}>
      <View style={styles.line}>
        <Text
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          color="textSecondary"
          style={styles.heading}>
          <Text maxFontSizeMultiplier={MAX_FONT_SCALE} weight="semibold">
            {formatVoteBalance(allocatedCount, areBalancesHidden)}
          </Text>{' '}
          {t('staking.vote.ofTotal', {
            votes: maskAmount(formatVoteCount(votePower), areBalancesHidden),
          })}
        </Text>
        {!isCompact && splitButton}
      </View>
      {areBalancesHidden ? (
        <MaskedBar />
      ) : (
        <Meter
          label={t('staking.vote.meter')}
          fraction={Number(allocatedCount) / Number(votePower)}
          color={remainingCount < 0n ? 'error' : 'chartPrimary'}
        />
      )}
      <View style={styles.line}>
        <View style={[styles.captions, !isCompact && styles.inlineCaptions]}>
          {[describeRemainder(), selectionText].map((text, index) => (
            <Text
              key={index}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              variant="caption"
              color="textSecondary">
              {text}
            </Text>
          ))}
        </View>
        {isCompact && splitButton}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {paddingTop: 2, paddingBottom: SPACING.xs},
  line: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  heading: {flex: 1, paddingVertical: SPACING.sm},
  captions: {flex: 1, paddingVertical: SPACING.sm},
  inlineCaptions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
