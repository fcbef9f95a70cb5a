import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {IconTile} from '@app/components/ui/icon-tile';
import {Keypad} from '@app/components/ui/keypad';
import {useHaptics} from '@app/components/ui/native-ui-context';
import {Spinner} from '@app/components/ui/spinner';
import {Text} from '@app/components/ui/text';
import {useAnnouncement} from '@app/components/ui/use-announcement';
import {useIsCompactHeight} from '@app/components/ui/use-is-compact-height';
import type {BiometryType} from '@app/core/lock/biometry-type';
import {PASSCODE_LENGTH} from '@app/core/lock/passcode';
import {getBiometryName} from '@app/i18n/biometry-name';
import {t} from '@app/i18n/i18n';
import {SPACING} from '@app/theme/metrics';

import {BIOMETRY_ICONS} from './biometry-icons';
import {PasscodeDots} from './passcode-dots';

export interface PasscodeMessage {
  text: string;
  tone: 'error' | 'warning';
}

interface PasscodePadProps {
  /** Replaces the lock icon above the title. Short phones omit both. */
  emblem?: ReactNode;
  title: string;
  description?: string;
  message: PasscodeMessage | null;
  /** The time until the keypad works again. It is not announced, because it changes every second. */
  countdownText?: string;
  biometricKey?: {biometryType: BiometryType; onPress: () => void};
  /** Resolves false to reject the passcode, and never rejects. The pad is cleared either way. */
  onComplete: (passcode: string) => Promise<boolean>;
}

/** Fills the body of a `PasscodeScreen`. The digits stay in this component. */
export function PasscodePad({
  emblem = <IconTile icon={LockKeyhole} tone="success" size={64} />,
  title,
  description,
  message,
  countdownText,
  biometricKey,
  onComplete,
}: PasscodePadProps) {
  const playHaptic = useHaptics();
  const isCompact = useIsCompactHeight();
  const [digits, setDigits] = useState('');
  const [rejectionCount, setRejectionCount] = useState(0);
  const isChecking = digits.length === PASSCODE_LENGTH;
  useAnnouncement(title);
  useAnnouncement(isChecking ? null : message?.text);

  async function addDigit(digit: string) {
    const nextDigits = digits + digit;
    setDigits(nextDigits);
    if (nextDigits.length < PASSCODE_LENGTH) {
      return;
    }
    if (!(await onComplete(nextDigits))) {
      playHaptic('error');
      setRejectionCount(count => count + 1);
    }
    setDigits('');
  }

  return (
    <>
      <View style={styles.prompt}>
        {!isCompact && <View style={styles.emblem}>{emblem}</View>}
        <Text role="heading" variant="subtitle" align="center">
          {title}
        </Text>
        {description ? (
          <Text
            variant={isCompact ? 'secondary' : 'body'}
            color="textSecondary"
            align="center"
            style={styles.description}>
            {description}
          </Text>
        ) : null}
        <PasscodeDots
          enteredCount={digits.length}
          rejectionCount={rejectionCount}
        />
        <View style={styles.status}>
          {isChecking && <Spinner />}
          {!isChecking && message && (
            <Text
              role="alert"
              variant="secondary"
              color={message.tone}
              align="center">
              {message.text}
            </Text>
          )}
          {!isChecking && countdownText ? (
            <Text role="timer" weight="semibold" align="center" isTabular>
              {countdownText}
            </Text>
          ) : null}
        </View>
      </View>
      <Keypad
        size="large"
        isDisabled={isChecking || countdownText !== undefined}
        onDigit={addDigit}
        onDelete={() => setDigits(digits.slice(0, -1))}
        onClear={() => setDigits('')}
        bottomLeftKey={
          biometricKey && {
            label: t('lock.biometrics.use', {
              name: getBiometryName(biometricKey.biometryType),
            }),
            icon: BIOMETRY_ICONS[biometricKey.biometryType],
            color: 'accent',
            onPress: biometricKey.onPress,
          }
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  emblem: {marginBottom: SPACING.md},
  description: {alignSelf: 'stretch'},
  // Two lines are reserved, so that a message does not move the dots.
  status: {minHeight: 42, maxWidth: 320, gap: 2},
});
