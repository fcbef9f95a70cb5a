import {useState} from 'react';

import {Button} from '@app/components/ui/button';
import {Notice} from '@app/components/ui/notice';
import {Sheet} from '@app/components/ui/sheet';
import {Text} from '@app/components/ui/text';
import {TextField} from '@app/components/ui/text-field';
import {t} from '@app/i18n/i18n';

interface EraseFormProps {
  onErase: () => Promise<void>;
}

function EraseForm({onErase}: EraseFormProps) {
  const [text, setText] = useState('');
  const [status, setStatus] = useState<'idle' | 'erasing' | 'failed'>('idle');
  const keyword = t('lock.forgot.keyword');

  function startErasing() {
    setStatus('erasing');
    onErase().catch(() => setStatus('failed'));
  }

  return (
    <>
      <TextField
        label={t('lock.forgot.label', {keyword})}
        value={text}
        onChangeText={setText}
        error={status === 'failed' ? t('lock.forgot.failed') : null}
        maxLength={keyword.length * 2}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Button
        label={t('lock.forgot.confirm')}
        variant="destructive"
        isDisabled={text.trim().toUpperCase() !== keyword}
        isLoading={status === 'erasing'}
        onPress={startErasing}
      />
    </>
  );
}

interface EraseSheetProps extends EraseFormProps {
  title: string;
  /** Why erasing is the only way back in. */
  text: string;
  isVisible: boolean;
  onClose: () => void;
}

export function EraseSheet({
  title,
  text,
  isVisible,
  onClose,
  onErase,
}: EraseSheetProps) {
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={title}>
      <Text color="textSecondary">{text}</Text>
      <Notice tone="warning" text={t('lock.forgot.warning')} />
      <EraseForm onErase={onErase} />
    </Sheet>
  );
}
