import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {Text} from '@app/components/ui/text';
import {useIsCompactHeight} from '@app/components/ui/use-is-compact-height';
import {useIsLargeText} from '@app/components/ui/use-is-large-text';
import {groupDigits} from '@app/core/amount-format';
import {t} from '@app/i18n/i18n';
import {SPACING} from '@app/theme/metrics';
import {TEXT_VARIANTS} from '@app/theme/typography';

/** The advance of Inter Bold's widest digit, as a share of the font size. */
const DIGIT_WIDTH_RATIO = 0.68;
/** Below this size the amount wraps instead of shrinking. */
const MIN_FONT_SIZE = 20;

interface AmountDisplayProps {
  text: string;
  symbol: string;
}

/** The amount being typed. It shrinks to fit the width, and never drops a digit. */
export function AmountDisplay({text, symbol}: AmountDisplayProps) {
  const width = useSafeAreaFrame().width - 2 * SPACING.gutter;
  const isLargeText = useIsLargeText();
  const variant =
    useIsCompactHeight() && !isLargeText ? 'balance' : 'amountEntry';
  const fullSize = TEXT_VARIANTS[variant].style;
  const amount = groupDigits(text || '0');
  const fontSize = Math.min(
    fullSize.fontSize,
    Math.max(MIN_FONT_SIZE, width / (amount.length * DIGIT_WIDTH_RATIO)),
  );
  const scale = fontSize / fullSize.fontSize;
  const textStyle = {
    fontSize,
    lineHeight: fullSize.lineHeight * scale,
    letterSpacing: fullSize.letterSpacing * scale,
  };
  return (
    <View style={[styles.frame, {minHeight: fullSize.lineHeight}]}>
      <Text
        variant={variant}
        color={text === '' ? 'textSecondary' : 'textPrimary'}
        align="center"
        allowFontScaling={false}
        role="status"
        aria-label={t('send.amount.value', {amount, symbol})}
        style={textStyle}>
        {amount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {alignSelf: 'stretch', justifyContent: 'center'},
});
