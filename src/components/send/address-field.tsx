import CircleX from 'lucide-react-native/icons/circle-x';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ScanLine from 'lucide-react-native/icons/scan-line';
import {StyleSheet} from 'react-native';

import {IconButton} from '@app/components/ui/icon-button';
import {TextField} from '@app/components/ui/text-field';
import {t} from '@app/i18n/i18n';

interface AddressFieldProps {
  label: string;
  placeholder: string;
  text: string;
  error: string | null;
  onChangeText: (text: string) => void;
  onPaste: () => void;
  onScan?: () => void;
  onSubmit: () => void;
}

/** It wraps, so that the whole address is always visible. */
export function AddressField({
  label,
  placeholder,
  text,
  error,
  onChangeText,
  onPaste,
  onScan,
  onSubmit,
}: AddressFieldProps) {
  const emptyActions = (
    <>
      <IconButton
        icon={ClipboardPaste}
        label={t('common.paste')}
        color="accent"
        onPress={onPaste}
      />
      {onScan && (
        <IconButton
          icon={ScanLine}
          label={t('send.recipient.scan')}
          color="accent"
          onPress={onScan}
        />
      )}
    </>
  );
  const clearAction = (
    <IconButton
      icon={CircleX}
      label={t('common.clear')}
      color="textSecondary"
      size={20}
      onPress={() => onChangeText('')}
    />
  );
  return (
    <TextField
      label={label}
      placeholder={placeholder}
      value={text}
      error={error}
      onChangeText={onChangeText}
      onSubmitEditing={() => onSubmit()}
      multiline
      maxFontSizeMultiplier={1.3}
      submitBehavior="blurAndSubmit"
      enterKeyHint="done"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      trailing={text === '' ? emptyActions : clearAction}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({input: {minHeight: 54, maxHeight: 142}});
