import {useState} from 'react';

import {Button} from '@app/components/ui/button';
import {TextField} from '@app/components/ui/text-field';
import {MAX_LABEL_TEXT_LENGTH, parseLabel} from '@app/core/text/label';
import {t} from '@app/i18n/i18n';
import {getLabelErrorMessage} from '@app/i18n/label-error-message';

interface RenameFormProps {
  currentName: string;
  /** A rejection is shown below the field, which keeps its text. */
  onSave: (name: string) => Promise<void>;
}

export function RenameForm({currentName, onSave}: RenameFormProps) {
  const [text, setText] = useState(currentName);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const name = parseLabel(text);
  const saveError = hasSaveFailed ? t('common.saveFailed') : null;

  function saveName() {
    if (name.ok) {
      setHasSaveFailed(false);
      onSave(name.value).catch(() => setHasSaveFailed(true));
    }
  }

  return (
    <>
      <TextField
        label={t('wallets.rename.label')}
        hint={t('wallets.rename.hint')}
        value={text}
        error={name.ok ? saveError : getLabelErrorMessage(name.error)}
        onChangeText={setText}
        onSubmitEditing={saveName}
        maxLength={MAX_LABEL_TEXT_LENGTH}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
      />
      <Button
        label={t('common.save')}
        isDisabled={!name.ok}
        onPress={saveName}
      />
    </>
  );
}
