import {StyleSheet, View} from 'react-native';

import {formatInteger} from '@app/core/amount-format';
import type {Vote} from '@app/core/chain/account';
import {MAX_VOTED_REPRESENTATIVE_COUNT} from '@app/core/staking/staking-limits';
import {sumVotes} from '@app/core/staking/votes';
import {t} from '@app/i18n/i18n';
import {maskAmount} from '@app/i18n/mask-amount';
import {formatVoteCount} from '@app/i18n/staking-text';
import {SPACING} from '@app/theme/metrics';

import {Button} from '../ui/button';
import {FieldError} from '../ui/field-error';
import {Meter} from '../ui/meter';
import {Panel} from '../ui/panel';
import {Text} from '../ui/text';

/** The panel stays above the list, and must leave room for it. */
const MAX_FONT_SCALE = 1.3;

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
  const givenCount = sumVotes(votes);
  const remainingCount = votePower - givenCount;
  const formatCount = (count: bigint) =>
    maskAmount(formatInteger(count), areBalancesHidden);

  return (
    <Panel style={styles.panel}>
      <View style={styles.line}>
        <Text
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          color="textSecondary"
          style={[styles.total, styles.heading]}>
          <Text maxFontSizeMultiplier={MAX_FONT_SCALE} weight="semibold">
            {formatCount(givenCount)}
          </Text>{' '}
          {t('staking.vote.ofTotal', {
            votes: maskAmount(formatVoteCount(votePower), areBalancesHidden),
          })}
        </Text>
        <Button
          label={t('staking.vote.splitEvenly')}
          variant="text"
          size="small"
          isDisabled={votes.length === 0}
          onPress={onSplitEvenly}
        />
      </View>
      <Meter
        label={t('staking.vote.meter')}
        fraction={Number(givenCount) / Number(votePower)}
        color={remainingCount < 0n ? 'error' : 'chartPrimary'}
      />
      <View style={styles.footer}>
        {remainingCount < 0n ? (
          <FieldError
            message={t('staking.vote.excess', {
              number: formatCount(-remainingCount),
            })}
          />
        ) : (
          <View style={styles.line}>
            <Text
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              variant="caption"
              color="textSecondary"
              style={styles.total}>
              {remainingCount === 0n
                ? t('staking.vote.allGiven')
                : t('staking.vote.remaining', {
                    number: formatCount(remainingCount),
                  })}
            </Text>
            <Text
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              variant="caption"
              color="textSecondary">
              {t('staking.vote.selectedCount', {
                count: votes.length,
                limit: MAX_VOTED_REPRESENTATIVE_COUNT,
              })}
            </Text>
          </View>
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {paddingTop: 2, paddingBottom: SPACING.md},
  line: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  heading: {paddingVertical: SPACING.sm},
  total: {flex: 1},
  footer: {paddingTop: SPACING.sm},
});
