import {StyleSheet, View} from 'react-native';

import {TRX} from '@app/core/tokens/token';

import {TokenIcon} from '../tokens/token-icon';
import {Text} from '../ui/text';

/** Names the unit of an amount that can only be TRX. */
export function TrxLabel() {
  return (
    <View style={styles.row}>
      <TokenIcon token={TRX} size={20} />
      <Text variant="secondary" weight="semibold">
        {TRX.symbol}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
