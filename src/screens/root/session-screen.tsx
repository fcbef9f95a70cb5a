import {observer} from 'mobx-react-lite';
import {useEffect, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import {PrivacyCover} from '@app/components/lock/privacy-cover';
import {OverlayProvider} from '@app/components/ui/overlay-provider';
import {useQueryFocus} from '@app/hooks/use-query-focus';
import {useStores} from '@app/hooks/use-stores';
import {AuthenticationPrompt} from '@app/screens/lock/authentication-prompt';
import {LockScreen} from '@app/screens/lock/lock-screen';
import {RecoverySheet} from '@app/screens/lock/recovery-sheet';
import {OnboardingNavigator} from '@app/screens/onboarding/onboarding-navigator';

import {MainNavigator} from './main-navigator';
import {ThemedNavigationContainer} from './themed-navigation-container';

/** After the first unlock the main navigator stays mounted, so that a lock loses no half-filled form. */
const SessionContent = observer(() => {
  const {status} = useStores().session;
  const [wasUnlocked, setWasUnlocked] = useState(false);
  if (status === 'unlocked' && !wasUnlocked) {
    setWasUnlocked(true);
  }
  if (status === 'onboarding') {
    return (
      <ThemedNavigationContainer>
        <OnboardingNavigator initialRouteName="Welcome" />
      </ThemedNavigationContainer>
    );
  }
  return wasUnlocked ? <MainNavigator /> : null;
});

/** From the bottom: the navigator and its sheets, the authentication prompt, the lock, the privacy cover. */
export const SessionScreen = observer(() => {
  const {session} = useStores();
  const {status, authenticationRequest, isAppActive} = session;
  const isLocked = status === 'locked';
  const isCovered = isLocked || authenticationRequest !== null;

  useEffect(() => session.subscribeToLifecycle(), [session]);
  useQueryFocus(status === 'unlocked');
  useEffect(() => {
    if (isCovered) {
      Keyboard.dismiss();
    }
  }, [isCovered]);

  return (
    <View style={styles.fill}>
      <View
        collapsable={false}
        aria-hidden={isCovered}
        style={[styles.fill, isCovered && styles.inert]}>
        <OverlayProvider isLocked={isLocked}>
          <SessionContent />
          <RecoverySheet />
        </OverlayProvider>
      </View>
      {authenticationRequest && (
        <AuthenticationPrompt request={authenticationRequest} />
      )}
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          {/* The lock's own sheet needs a provider that is not locked. */}
          <OverlayProvider isLocked={false}>
            <LockScreen />
          </OverlayProvider>
        </View>
      )}
      {!isAppActive && <PrivacyCover />}
    </View>
  );
});

const styles = StyleSheet.create({
  fill: {flex: 1},
  inert: {pointerEvents: 'none'},
});
