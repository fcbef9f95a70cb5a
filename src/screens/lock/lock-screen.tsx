import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {BackHandler, StyleSheet} from 'react-native';

import {EraseSheet} from '@app/components/lock/erase-sheet';
import {Button} from '@app/components/ui/button';
import {Lattice} from '@app/components/ui/lattice';
import {Logo} from '@app/components/ui/logo';
import {Screen} from '@app/components/ui/screen';
import {useAndroidBack} from '@app/components/ui/use-android-back';
import {useIsCompactHeight} from '@app/components/ui/use-is-compact-height';
import {useStores} from '@app/hooks/use-stores';
import {t} from '@app/i18n/i18n';
import {SPACING} from '@app/theme/metrics';

import {AuthenticationPad} from './authentication-pad';

export const LockScreen = observer(() => {
  const isCompact = useIsCompactHeight();
  const {session} = useStores();
  const [isEraseSheetVisible, setIsEraseSheetVisible] = useState(false);
  // Back leaves the app, and never reaches the navigator below the lock.
  useAndroidBack(true, () => BackHandler.exitApp());

  return (
    <Screen
      background={<Lattice size={isCompact ? 120 : 240} opacity={0.4} />}
      contentStyle={styles.content}
      footer={
        <Button
          label={t('lock.forgot.link')}
          variant="text"
          size="small"
          onPress={() => setIsEraseSheetVisible(true)}
        />
      }>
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
    </Screen>
  );
});

const styles = StyleSheet.create({content: {paddingTop: SPACING.xl}});
