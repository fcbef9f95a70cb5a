import Globe from 'lucide-react-native/icons/globe';
import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {Button} from '@app/components/ui/button';
import {Notice} from '@app/components/ui/notice';
import {Sheet} from '@app/components/ui/sheet';
import {TextField} from '@app/components/ui/text-field';
import {formatTrx} from '@app/core/amount-format';
import {parseMnemonic} from '@app/core/mnemonic';
import {
  MAX_MEMO_BYTE_COUNT,
  isMemoTooLong,
  normalizeMemo,
} from '@app/core/transaction/memo';
import {t} from '@app/i18n/i18n';

interface MemoFieldProps {
  memo: string;
  /** `undefined` until the chain parameters have loaded. */
  feeSun: bigint | undefined;
  /** Called on each edit, so that closing the sheet loses nothing. */
  onChange: (memo: string) => void;
}

function MemoField({memo, feeSun, onChange}: MemoFieldProps) {
  const [text, setText] = useState(memo);
  const [wasMnemonicDiscarded, setWasMnemonicDiscarded] = useState(false);

  const changeText = (typedText: string) => {
    const isMnemonic = parseMnemonic(typedText).ok;
    const nextText = isMnemonic ? '' : typedText;
    setWasMnemonicDiscarded(isMnemonic);
    setText(nextText);
    onChange(normalizeMemo(nextText));
  };

  const lengthError = isMemoTooLong(normalizeMemo(text))
    ? t('send.memo.tooLong', {limit: MAX_MEMO_BYTE_COUNT})
    : null;
  return (
    <TextField
      label={t('send.memo.label')}
      value={text}
      onChangeText={changeText}
      error={wasMnemonicDiscarded ? t('send.memo.mnemonic') : lengthError}
      hint={
        feeSun ? t('send.memo.feeNote', {fee: formatTrx(feeSun)}) : undefined
      }
      // Well above the limit, so that pasted text is reported as too long and not cut to fit.
      maxLength={4 * MAX_MEMO_BYTE_COUNT}
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
      multiline
      style={styles.input}
    />
  );
}

interface MemoSheetProps extends MemoFieldProps {
  isVisible: boolean;
  onClose: () => void;
}

export function MemoSheet({isVisible, onClose, ...fieldProps}: MemoSheetProps) {
  return (
    <Sheet
      isVisible={isVisible}
      title={t('send.memo.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.done')}
          isDisabled={isMemoTooLong(fieldProps.memo)}
          onPress={onClose}
        />
      }>
      <MemoField {...fieldProps} />
      <Notice tone="warning" icon={Globe} text={t('send.memo.publicNote')} />
    </Sheet>
  );
}

// The field grows to eight lines and then scrolls, so that its error stays near.
const styles = StyleSheet.create({input: {maxHeight: 208}});
