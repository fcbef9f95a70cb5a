import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';

import {Text} from '@app/components/ui/text';
import {useFiat} from '@app/hooks/use-fiat';
import {useServices} from '@app/hooks/use-services';
import {useStores} from '@app/hooks/use-stores';
import {getRateDateText} from '@app/i18n/rate-date-text';
import {SPACING} from '@app/theme/metrics';

/** Dates the converted totals of the list. */
export const RateDateCaption = observer(() => {
  const {clock} = useServices();
  const {isMainnet} = useStores().network;
  const {rateDate} = useFiat({isCacheOnly: true});
  if (rateDate === null || !isMainnet) {
    return null;
  }
  return (
    <Text variant="caption" color="textSecondary" style={styles.caption}>
      {getRateDateText(rateDate, clock.getWallTimeMs())}
    </Text>
  );
});

const styles = StyleSheet.create({caption: {paddingVertical: SPACING.sm}});
