import {observer} from 'mobx-react-lite';
import {type ReactNode, useEffect, useRef, useState} from 'react';

import {PasscodePad} from '@app/components/lock/passcode-pad';
import {LOCKOUT_ATTEMPT_COUNT} from '@app/core/lock/lockout';
import {useBiometryType} from '@app/hooks/use-biometry-type';
import {useLockoutCountdown} from '@app/hooks/use-lockout-countdown';
import {useStores} from '@app/hooks/use-stores';
import {getBiometryName} from '@app/i18n/biometry-name';
import {t} from '@app/i18n/i18n';
import {formatCountdown} from '@app/i18n/time-format';
import type {Authorization} from '@app/services/security/authorization';
import type {
  AuthenticationFailure,
  AuthenticationResult,
} from '@app/services/security/vault';

const WARNING_ATTEMPT_COUNT = 2;

function getWrongPasscodeText(failedAttemptCount: number): string {
  // After a lockout has ended, each further failure starts the next one.
  const count = Math.max(1, LOCKOUT_ATTEMPT_COUNT - failedAttemptCount);
  return count > WARNING_ATTEMPT_COUNT
    ? t('lock.wrongPasscode')
    : t('lock.wrongPasscodeWarning', {count});
}

interface AuthenticationPadProps {
  emblem?: ReactNode;
  title: string;
  description?: string;
  /** Omit it to accept only the passcode. `isAutomatic` opens the system prompt once, without a tap. */
  biometricPrompt?: {title: string; isAutomatic: boolean};
  onAuthenticated: (authorization: Authorization) => void;
}

/** Every passcode prompt uses this pad, so all share one attempt counter and lockout. */
export const AuthenticationPad = observer(
  ({biometricPrompt, onAuthenticated, ...padProps}: AuthenticationPadProps) => {
    const {session} = useStores();
    const biometryType = useBiometryType();
    const {remainingLockoutMs, refreshLockout} = useLockoutCountdown();
    const [errorText, setErrorText] = useState<string | null>(null);
    const hasPrompted = useRef(false);
    const isLockedOut = remainingLockoutMs > 0;
    const canUseBiometrics =
      biometricPrompt !== undefined &&
      biometryType !== null &&
      session.isBiometricsEnabled;

    function getFailureText(failure: AuthenticationFailure): string | null {
      switch (failure) {
        case 'wrongPasscode':
          return getWrongPasscodeText(session.failedAttemptCount);
        case 'unavailable':
        case 'invalidated':
          return t(`lock.biometrics.${failure}`, {
            name: getBiometryName(biometryType),
          });
        case 'cancelled':
        case 'lockedOut':
          return null;
      }
    }

    async function finishAttempt(attempt: Promise<AuthenticationResult>) {
      const result = await attempt.catch(() => null);
      refreshLockout();
      if (result?.ok) {
        onAuthenticated(result.value);
        return true;
      }
      setErrorText(
        result ? getFailureText(result.error) : t('lock.checkFailed'),
      );
      return false;
    }

    function promptForBiometrics() {
      if (biometricPrompt) {
        hasPrompted.current = true;
        const prompt = {
          title: biometricPrompt.title,
          cancelLabel: t('lock.biometrics.usePasscode'),
        };
        void finishAttempt(session.authenticateWithBiometrics(prompt));
      }
    }

    // The system refuses a prompt while the app is not in front.
    const isPromptDue =
      canUseBiometrics &&
      biometricPrompt.isAutomatic &&
      session.isAppActive &&
      !isLockedOut;
    useEffect(() => {
      if (isPromptDue && !hasPrompted.current) {
        promptForBiometrics();
      }
    });

    const messageText = isLockedOut ? t('lock.lockedOut') : errorText;
    return (
      <PasscodePad
        {...padProps}
        message={
          messageText === null ? null : {tone: 'error', text: messageText}
        }
        countdownText={
          isLockedOut
            ? t('lock.lockoutCountdown', {
                time: formatCountdown(remainingLockoutMs),
              })
            : undefined
        }
        biometricKey={
          canUseBiometrics
            ? {biometryType, onPress: promptForBiometrics}
            : undefined
        }
        onComplete={passcode =>
          finishAttempt(session.authenticateWithPasscode(passcode))
        }
      />
    );
  },
);
