import {type ReactNode, useState} from 'react';

import {isGuessablePasscode} from '@app/core/lock/passcode';
import {t} from '@app/i18n/i18n';

import {type PasscodeMessage, PasscodePad} from './passcode-pad';
import {PasscodeScreen} from './passcode-screen';

interface NewPasscodeFormProps {
  header: ReactNode;
  title: string;
  description: string;
  /** Receives the passcode once both entries match. Resolves the user text of a failure, or `null`. */
  onSubmit: (passcode: string) => Promise<string | null>;
}

/** A whole screen that asks for a new passcode twice. */
export function NewPasscodeForm({
  header,
  title,
  description,
  onSubmit,
}: NewPasscodeFormProps) {
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [message, setMessage] = useState<PasscodeMessage | null>(null);
  const isRepeating = firstEntry !== null;

  function resetEntries(errorText: string | null) {
    setFirstEntry(null);
    setMessage(errorText === null ? null : {tone: 'error', text: errorText});
  }

  async function acceptEntry(passcode: string): Promise<boolean> {
    if (!isRepeating) {
      setFirstEntry(passcode);
      setMessage(
        isGuessablePasscode(passcode)
          ? {tone: 'warning', text: t('lock.newPasscode.guessable')}
          : null,
      );
      return true;
    }
    const errorText =
      passcode === firstEntry
        ? await onSubmit(passcode)
        : t('lock.newPasscode.mismatch');
    resetEntries(errorText);
    return errorText === null;
  }

  return (
    <PasscodeScreen
      header={header}
      action={
        isRepeating
          ? {
              label: t('lock.newPasscode.startOver'),
              onPress: () => resetEntries(null),
            }
          : undefined
      }>
      <PasscodePad
        title={isRepeating ? t('lock.newPasscode.repeatTitle') : title}
        description={
          isRepeating ? t('lock.newPasscode.repeatDescription') : description
        }
        message={message}
        onComplete={acceptEntry}
      />
    </PasscodeScreen>
  );
}
