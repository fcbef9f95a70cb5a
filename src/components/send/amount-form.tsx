import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '@app/components/ui/button';
import {FieldError} from '@app/components/ui/field-error';
import {IconButton} from '@app/components/ui/icon-button';
import {Keypad} from '@app/components/ui/keypad';
import {Screen} from '@app/components/ui/screen';
import {Skeleton} from '@app/components/ui/skeleton';
import {Text} from '@app/components/ui/text';
import {useIsCompactHeight} from '@app/components/ui/use-is-compact-height';
import {useIsLargeText} from '@app/components/ui/use-is-large-text';
import {useToast} from '@app/components/ui/use-toast';
import {parseAmount} from '@app/core/amount';
import {formatPlainAmount} from '@app/core/amount-format';
import {appendAmountCharacter} from '@app/core/amount-keypad';
import type {Token} from '@app/core/tokens/token';
import {getAmountErrorMessage} from '@app/i18n/amount-error-message';
import {t} from '@app/i18n/i18n';
import {SPACING} from '@app/theme/metrics';

import {AmbiguousAmountSheet} from './ambiguous-amount-sheet';
import {AmountDisplay} from './amount-display';

interface AmountFormProps {
  header: ReactNode;
  /** Above the amount, such as the recipient. */
  summary?: ReactNode;
  /** A `Chip` that names the asset. */
  chip?: ReactNode;
  token: Pick<Token, 'decimals' | 'symbol'>;
  /** Digits and at most one `.`: parse it as `typed`. */
  text: string;
  onChangeText: (text: string) => void;
  /** The line below the amount, usually its fiat value. */
  caption: string | null;
  /** Replaces `caption`. */
  error: string | null;
  /** A whole line, such as "Available 5.00 TRX". `undefined` shows a skeleton. */
  availableText: string | undefined;
  onMax: () => void;
  isMaxDisabled: boolean;
  /** From `useClipboardReader`. */
  readClipboard: () => Promise<string>;
  /** Above the keypad, usually a `FeeNotice`. */
  notice?: ReactNode;
  submitButton: ReactNode;
}

/** A whole screen for entering an amount. The keypad stays in place while the rest scrolls. */
export function AmountForm({
  header,
  summary,
  chip,
  token,
  text,
  onChangeText,
  caption,
  error,
  availableText,
  onMax,
  isMaxDisabled,
  readClipboard,
  notice,
  submitButton,
}: AmountFormProps) {
  const {decimals, symbol} = token;
  const isCompact = useIsCompactHeight();
  const isLargeText = useIsLargeText();
  const isChipInline = isCompact && !isLargeText;
  const {showToast} = useToast();
  const [ambiguousText, setAmbiguousText] = useState<string | null>(null);

  const appendCharacter = (character: string) =>
    onChangeText(appendAmountCharacter(text, character, decimals));

  const pasteAmount = async () => {
    const pastedText = await readClipboard();
    const result = parseAmount(pastedText, decimals, {
      source: 'pasted',
      symbol,
    });
    if (result.ok) {
      onChangeText(formatPlainAmount(result.value, decimals));
    } else if (result.error === 'ambiguousSeparator') {
      setAmbiguousText(pastedText);
    } else {
      showToast(getAmountErrorMessage(result.error, token), 'error');
    }
  };

  const decimalPointKey = {
    label: t('send.amount.decimalPoint'),
    text: '.',
    onPress: () => appendCharacter('.'),
  };
  const footer = (
    <>
      <Keypad
        onDigit={appendCharacter}
        onDelete={() => onChangeText(text.slice(0, -1))}
        onClear={() => onChangeText('')}
        bottomLeftKey={decimals > 0 ? decimalPointKey : undefined}
      />
      {submitButton}
    </>
  );

  return (
    <Screen
      header={header}
      footer={footer}
      contentStyle={[styles.content, isCompact && styles.compactContent]}>
      {summary}
      <View style={styles.amount}>
        {!isChipInline && chip}
        <AmountDisplay text={text} symbol={symbol} />
        <View style={styles.captionLine}>
          {isChipInline && chip}
          <View style={styles.caption}>
            {error === null ? (
              <Text
                color="textSecondary"
                align="center"
                maxFontSizeMultiplier={1.5}>
                {caption}
              </Text>
            ) : (
              <FieldError message={error} />
            )}
          </View>
        </View>
      </View>
      <View style={styles.availableLine}>
        <View style={styles.available}>
          {availableText === undefined ? (
            <Skeleton width={150} height={14} />
          ) : (
            <Text
              variant="secondary"
              color="textSecondary"
              maxFontSizeMultiplier={1.3}>
              {availableText}
            </Text>
          )}
        </View>
        <IconButton
          icon={ClipboardPaste}
          label={t('send.amount.paste')}
          color="accent"
          size={20}
          onPress={pasteAmount}
        />
        <Button
          label={t('send.amount.max')}
          variant="secondary"
          size="small"
          isDisabled={isMaxDisabled}
          onPress={onMax}
        />
      </View>
      {notice}
      <AmbiguousAmountSheet
        pastedText={ambiguousText}
        symbol={symbol}
        onSelect={amountText => {
          setAmbiguousText(null);
          onChangeText(amountText);
        }}
        onClose={() => setAmbiguousText(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.sm, paddingBottom: 0},
  compactContent: {gap: 0},
  amount: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  captionLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    maxWidth: '100%',
    minHeight: 30,
  },
  caption: {flexShrink: 1},
  availableLine: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  available: {flex: 1, paddingVertical: SPACING.xs},
});
