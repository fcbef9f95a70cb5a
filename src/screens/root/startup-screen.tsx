import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';

import {ErrorBoundary} from '@app/components/root/error-boundary';
import {ThemedRoot} from '@app/components/root/themed-root';
import {useServices} from '@app/hooks/use-services';
import {useStoreLoader} from '@app/hooks/use-store-loader';
import {StoresContext} from '@app/hooks/use-stores';
import {ThemeProvider} from '@app/theme/theme';

import {SessionScreen} from './session-screen';
import {StartupFailureScreen} from './startup-failure-screen';

/** Keeps the splash up until the stores load. A failed read is an error, never "no wallets". */
export const StartupScreen = observer(() => {
  const services = useServices();
  const {state, reload, eraseUnreadableData} = useStoreLoader();

  useEffect(() => {
    if (state.status !== 'loading') {
      void services.hideSplashScreen();
    }
  }, [services, state.status]);

  const appearance =
    state.status === 'loaded'
      ? state.stores.settings.values.appearance
      : 'system';
  useEffect(
    () => services.setNativeAppearance(appearance),
    [services, appearance],
  );

  return (
    <ThemeProvider appearance={appearance}>
      <ThemedRoot>
        {state.status === 'failed' && (
          <StartupFailureScreen
            onRetry={reload}
            onErase={eraseUnreadableData}
          />
        )}
        {state.status === 'loaded' && (
          <StoresContext value={state.stores}>
            {/* A crash unmounts auto-lock and any open prompt, so it locks the app. */}
            <ErrorBoundary onCrash={() => state.stores.session.lock()}>
              <SessionScreen />
            </ErrorBoundary>
          </StoresContext>
        )}
      </ThemedRoot>
    </ThemeProvider>
  );
});
