import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import {useEffect, useState} from 'react';

import {NewPasscodeForm} from '@app/components/lock/new-passcode-form';
import {Header} from '@app/components/ui/header';
import {IconTile} from '@app/components/ui/icon-tile';
import {Screen} from '@app/components/ui/screen';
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
      <Screen header={header}>
        <AuthenticationPad
          emblem={<IconTile icon={LockKeyhole} tone="success" size={64} />}
          title={t('lock.change.currentTitle')}
          onAuthenticated={setAuthorization}
        />
      </Screen>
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
