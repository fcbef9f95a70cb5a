import {useEffect, useState} from 'react';

import {NewPasscodeForm} from '@app/components/lock/new-passcode-form';
import {PasscodeScreen} from '@app/components/lock/passcode-screen';
import {Header} from '@app/components/ui/header';
import {useToast} from '@app/components/ui/use-toast';
import {useStores} from '@app/hooks/use-stores';
import {t} from '@app/i18n/i18n';
import type {RootScreenProps} from '@app/navigation/root-routes';
import type {Authorization} from '@app/services/security/authorization';

import {AuthenticationPad} from './authentication-pad';
import {UnmountOnLock} from './unmount-on-lock';

function ChangePasscodeSteps({onExit}: {onExit: () => void}) {
  const {session} = useStores();
  const {showToast} = useToast();
  const [authorization, setAuthorization] = useState<Authorization | null>(
    null,
  );
  const header = <Header title={t('lock.change.header')} onBack={onExit} />;
  useEffect(() => () => authorization?.revoke(), [authorization]);

  if (authorization === null) {
    return (
      <PasscodeScreen header={header}>
        <AuthenticationPad
          title={t('lock.title')}
          description={t('lock.change.currentDescription')}
          onAuthenticated={setAuthorization}
        />
      </PasscodeScreen>
    );
  }

  const savePasscode = async (passcode: string) => {
    try {
      await session.changePasscode(authorization, passcode);
      showToast(t('lock.change.changed'));
      onExit();
    } catch {
      // The authorization is spent, so another try starts with the current passcode.
      showToast(t('lock.change.failed'), 'error');
      setAuthorization(null);
    }
    return null;
  };

  return (
    <NewPasscodeForm
      header={header}
      title={t('lock.change.newTitle')}
      description={t('lock.change.newDescription')}
      onSubmit={savePasscode}
    />
  );
}

export function ChangePasscodeScreen({
  navigation,
}: RootScreenProps<'ChangePasscode'>) {
  return (
    <UnmountOnLock>
      <ChangePasscodeSteps onExit={() => navigation.goBack()} />
    </UnmountOnLock>
  );
}
