import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {BackHandler} from 'react-native';

import {EraseSheet} from '@app/components/lock/erase-sheet';
import {PasscodeScreen} from '@app/components/lock/passcode-screen';
import {Lattice} from '@app/components/ui/lattice';
import {Logo} from '@app/components/ui/logo';
import {useAndroidBack} from '@app/components/ui/use-android-back';
import {useIsCompactHeight} from '@app/components/ui/use-is-compact-height';
import {useStores} from '@app/hooks/use-stores';
import {t} from '@app/i18n/i18n';

import {AuthenticationPad} from './authentication-pad';

export const LockScreen = observer(() => {
  const isCompact = useIsCompactHeight();
  const {session} = useStores();
  const [isEraseSheetVisible, setIsEraseSheetVisible] = useState(false);
  // Back leaves the app, and never reaches the navigator below the lock.
  useAndroidBack(true, () => BackHandler.exitApp());

  return (
    <PasscodeScreen
      background={<Lattice size={isCompact ? 120 : 240} opacity={0.4} />}
      action={{
        label: t('lock.forgot.link'),
        onPress: () => setIsEraseSheetVisible(true),
      }}>
      <AuthenticationPad
        emblem={<Logo size={64} />}
        title={t('lock.title')}
        biometricPrompt={{
          title: t('lock.unlockPrompt'),
          isAutomatic: !session.wasLockedByUser,
        }}
        onAuthenticated={authorization => session.unlock(authorization)}
      />
      <EraseSheet
        title={t('lock.forgot.title')}
        text={t('lock.forgot.text')}
        isVisible={isEraseSheetVisible}
        onClose={() => setIsEraseSheetVisible(false)}
        onErase={() => session.eraseAllData()}
      />
    </PasscodeScreen>
  );
});
