import {StyleSheet, View} from 'react-native';

import {shortenAddress} from '@app/core/address';
import type {Vote} from '@app/core/chain/account';
import type {RankedRepresentative} from '@app/core/staking/representative-ranking';
import {formatVoteCount} from '@app/i18n/staking-text';
import {SPACING} from '@app/theme/metrics';

import {AddressText} from '../ui/address-text';
import {Text} from '../ui/text';
import {useIsCompactHeight} from '../ui/use-is-compact-height';

interface ReviewedVoteRowProps {
  vote: Vote;
  /** `undefined` if the list has not loaded or does not have the address. */
  representative: RankedRepresentative | undefined;
}

/** One vote of a review. It shows the whole name and address, because anyone can register any name. */
export function ReviewedVoteRow({vote, representative}: ReviewedVoteRowProps) {
  const isCompact = useIsCompactHeight();
  return (
    <View style={styles.row}>
      <View style={!isCompact && styles.heading}>
        <Text weight="semibold" style={styles.name}>
          {representative?.name ?? shortenAddress(vote.address)}
        </Text>
        <Text isTabular>{formatVoteCount(vote.count)}</Text>
      </View>
      <AddressText address={vote.address} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: SPACING.xs, paddingVertical: 10},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  name: {maxWidth: '100%'},
});
