import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';

import {ErrorBoundary} from '@app/components/root/error-boundary';
import {ThemedRoot} from '@app/components/root/themed-root';
import {ErrorState} from '@app/components/ui/error-state';
import {Screen} from '@app/components/ui/screen';
import {useServices} from '@app/hooks/use-services';
import {useStoreLoader} from '@app/hooks/use-store-loader';
import {StoresContext} from '@app/hooks/use-stores';
import {t} from '@app/i18n/i18n';
import {ThemeProvider} from '@app/theme/theme';

import {SessionScreen} from './session-screen';

/** Keeps the splash up until the stores load. A failed read is an error, never "no wallets". */
export const StartupScreen = observer(() => {
  const services = useServices();
  const {state, reload} = useStoreLoader();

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
          <Screen>
            <ErrorState
              title={t('common.startupFailure.title')}
              text={t('common.startupFailure.text')}
              onRetry={reload}
            />
          </Screen>
        )}
        {state.status === 'loaded' && (
          <StoresContext value={state.stores}>
            <ErrorBoundary>
              <SessionScreen />
            </ErrorBoundary>
          </StoresContext>
        )}
      </ThemedRoot>
    </ThemeProvider>
  );
});
