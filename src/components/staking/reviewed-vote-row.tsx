import {StyleSheet, View} from 'react-native';

import {shortenAddress} from '@app/core/address';
import {formatInteger} from '@app/core/amount-format';
import type {Vote} from '@app/core/chain/account';
import type {RankedRepresentative} from '@app/core/staking/representative-ranking';
import {SPACING} from '@app/theme/metrics';

import {AddressText} from '../ui/address-text';
import {Text} from '../ui/text';
import {useIsLargeText} from '../ui/use-is-large-text';

interface ReviewedVoteRowProps {
  vote: Vote;
  /** `undefined` if the list has not loaded or does not have the address. */
  representative: RankedRepresentative | undefined;
}

/** One vote of a review. It shows the whole name and address, because anyone can register any name. */
export function ReviewedVoteRow({vote, representative}: ReviewedVoteRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      <View style={!isLargeText && styles.heading}>
        <Text weight="semibold" style={styles.name}>
          {representative?.name ?? shortenAddress(vote.address)}
        </Text>
        <Text
          weight="semibold"
          isTabular
          align={isLargeText ? 'left' : 'right'}
          style={styles.count}>
          {formatInteger(vote.count)}
        </Text>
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
    columnGap: SPACING.sm,
  },
  name: {maxWidth: '100%'},
  count: {flexGrow: 1},
});
