import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {View} from 'react-native';

import {IconButton} from '@app/components/ui/icon-button';
import {Text} from '@app/components/ui/text';
import {t} from '@app/i18n/i18n';
import {createThemedStyles} from '@app/theme/themed-styles';

const MAX_DOT_COUNT = 9;

interface PageIndicatorProps {
  /** The page after the last address, which adds one, has the index `addressCount`. */
  pageIndex: number;
  addressCount: number;
  onChange: (pageIndex: number) => void;
}

/** Its buttons change the page without a swipe. */
export function PageIndicator({
  pageIndex,
  addressCount,
  onChange,
}: PageIndicatorProps) {
  const styles = useStyles();
  const isAddPage = pageIndex === addressCount;
  const position = isAddPage
    ? t('home.addAddress.title')
    : t('home.pager.position', {number: pageIndex + 1, total: addressCount});
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label={t('home.pager.previous')}
        color="textSecondary"
        size={16}
        isDisabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      {addressCount < MAX_DOT_COUNT ? (
        <View accessible role="img" aria-label={position} style={styles.dots}>
          {Array.from({length: addressCount + 1}, (_, index) => (
            <View
              key={index}
              style={[styles.dot, index === pageIndex && styles.currentDot]}
            />
          ))}
        </View>
      ) : (
        <Text
          variant="caption"
          weight="medium"
          color="textSecondary"
          maxFontSizeMultiplier={1.3}
          isTabular>
          {position}
        </Text>
      )}
      <IconButton
        icon={ChevronRight}
        label={t('home.pager.next')}
        color="textSecondary"
        size={16}
        isDisabled={isAddPage}
        onPress={() => onChange(pageIndex + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // The buttons keep their 44-point targets while the row takes less height.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    marginVertical: -6,
  },
  dots: {flexDirection: 'row', gap: 6},
  dot: {
    width: 6,
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.textDisabled,
  },
  currentDot: {backgroundColor: colors.textPrimary},
}));
