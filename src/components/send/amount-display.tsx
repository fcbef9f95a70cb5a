import {StyleSheet, View} from 'react-native';

import {AmountText} from '@app/components/ui/amount-text';
import {useIsCompactHeight} from '@app/components/ui/use-is-compact-height';
import {useIsLargeText} from '@app/components/ui/use-is-large-text';
import {groupDigits} from '@app/core/amount-format';
import {t} from '@app/i18n/i18n';
import {TEXT_VARIANTS} from '@app/theme/typography';

interface AmountDisplayProps {
  text: string;
  symbol: string;
}

/** The amount being typed. It shrinks to fit the width, and never drops a digit. */
export function AmountDisplay({text, symbol}: AmountDisplayProps) {
  const isLargeText = useIsLargeText();
  const variant =
    useIsCompactHeight() && !isLargeText ? 'balance' : 'amountEntry';
  const {lineHeight} = TEXT_VARIANTS[variant].style;
  const amount = groupDigits(text || '0');
  return (
    <View style={[styles.frame, {minHeight: lineHeight}]}>
      <AmountText
        variant={variant}
        color={text === '' ? 'textSecondary' : 'textPrimary'}
        align="center"
        maxFontSizeMultiplier={1}
        role="status"
        aria-label={t('send.amount.value', {amount, symbol})}>
        {amount}
      </AmountText>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {alignSelf: 'stretch', justifyContent: 'center'},
});
