import {StyleSheet, View} from 'react-native';

import {PasscodeScreen} from '@app/components/lock/passcode-screen';
import {Header} from '@app/components/ui/header';
import {useAndroidBack} from '@app/components/ui/use-android-back';
import {useStores} from '@app/hooks/use-stores';
import {t} from '@app/i18n/i18n';
import type {AuthenticationRequest} from '@app/models/session-store';

import {AuthenticationPad} from './authentication-pad';

/** Answers `authenticateUser`. It covers the navigator and any open sheet. */
export function AuthenticationPrompt({
  request,
}: {
  request: AuthenticationRequest;
}) {
  const {session} = useStores();
  const {reason, isPasscodeRequired} = request;
  const cancelRequest = () => session.finishAuthentication(null, request);
  useAndroidBack(true, cancelRequest);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={reason}
      style={StyleSheet.absoluteFill}>
      <PasscodeScreen header={<Header onClose={cancelRequest} />}>
        <AuthenticationPad
          title={t('lock.title')}
          description={reason}
          biometricPrompt={
            isPasscodeRequired ? undefined : {title: reason, isAutomatic: true}
          }
          onAuthenticated={authorization =>
            session.finishAuthentication(authorization, request)
          }
        />
      </PasscodeScreen>
    </View>
  );
}
