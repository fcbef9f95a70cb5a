import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import {Platform, StyleSheet, View} from 'react-native';

import {Button} from '@app/components/ui/button';
import {Text} from '@app/components/ui/text';
import {TextField} from '@app/components/ui/text-field';
import {t} from '@app/i18n/i18n';
import {SPACING} from '@app/theme/metrics';

interface PhraseFieldProps {
  text: string;
  wordCount: number;
  error: string | null;
  onChangeText: (text: string) => void;
  onPaste: () => void;
  onSubmit: () => void;
}

export function PhraseField({
  text,
  wordCount,
  error,
  onChangeText,
  onPaste,
  onSubmit,
}: PhraseFieldProps) {
  return (
    <View>
      <TextField
        label={t('onboarding.restore.label')}
        placeholder={t('onboarding.restore.placeholder')}
        value={text}
        error={error}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        multiline
        maxFontSizeMultiplier={1.3}
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        style={styles.input}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        importantForAutofill="no"
        textContentType="none"
        // The menu offers Copy, and its Paste would leave the phrase on the clipboard.
        contextMenuHidden
        // Android keyboards learn from every field that is not a password field.
        keyboardType={
          Platform.OS === 'android' ? 'visible-password' : 'ascii-capable'
        }
      />
      <View style={styles.actions}>
        <Text
          variant="secondary"
          color="textSecondary"
          isTabular
          style={styles.count}>
          {t('onboarding.restore.wordCount', {count: wordCount})}
        </Text>
        {text !== '' && (
          <Button
            label={t('common.clear')}
            variant="text"
            size="small"
            onPress={() => onChangeText('')}
          />
        )}
        <Button
          label={t('common.paste')}
          icon={ClipboardPaste}
          variant="secondary"
          size="small"
          onPress={onPaste}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: {minHeight: 144},
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    marginTop: SPACING.xs,
  },
  count: {flex: 1},
});
