import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';

import {Text} from '@app/components/ui/text';
import {useFiat} from '@app/hooks/use-fiat';
import {useServices} from '@app/hooks/use-services';
import {useStores} from '@app/hooks/use-stores';
import {t} from '@app/i18n/i18n';
import {getRateDateText} from '@app/i18n/rate-date-text';
import {SPACING} from '@app/theme/metrics';

/** Says how current the totals of the list are. */
export const TotalsCaption = observer(() => {
  const {clock} = useServices();
  const {isMainnet} = useStores().network;
  const {rateDate} = useFiat({isCacheOnly: true});
  return (
    <View style={styles.caption}>
      <Text variant="caption" color="textSecondary">
        {t('wallets.totalsNote')}
      </Text>
      {rateDate !== null && isMainnet && (
        <Text variant="caption" color="textSecondary">
          {getRateDateText(rateDate, clock.getWallTimeMs())}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  caption: {gap: SPACING.xs, paddingVertical: SPACING.sm},
});
