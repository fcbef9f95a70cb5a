import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '@app/components/ui/button';
import {IconTile} from '@app/components/ui/icon-tile';
import {Screen} from '@app/components/ui/screen';
import {isGuessablePasscode} from '@app/core/lock/passcode';
import {t} from '@app/i18n/i18n';
import {SIZES} from '@app/theme/metrics';

import {type PasscodeMessage, PasscodePad} from './passcode-pad';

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

  function startOver(errorText: string | null) {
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
    startOver(errorText);
    return errorText === null;
  }

  return (
    <Screen
      header={header}
      footer={
        <View style={styles.footer}>
          {isRepeating && (
            <Button
              label={t('lock.newPasscode.startOver')}
              variant="text"
              size="small"
              onPress={() => startOver(null)}
            />
          )}
        </View>
      }>
      <PasscodePad
        emblem={<IconTile icon={LockKeyhole} tone="success" size={64} />}
        title={isRepeating ? t('lock.newPasscode.repeatTitle') : title}
        description={
          isRepeating ? t('lock.newPasscode.repeatDescription') : description
        }
        message={message}
        onComplete={acceptEntry}
      />
    </Screen>
  );
}

// The height is reserved, so that the keypad does not move between the two entries.
const styles = StyleSheet.create({footer: {minHeight: SIZES.touchTarget}});
