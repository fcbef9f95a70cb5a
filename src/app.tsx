import {QueryClientProvider} from '@tanstack/react-query';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import {NativeUiContext} from '@app/components/ui/native-ui-context';
import {useQueryClientSetup} from '@app/hooks/use-query-client-setup';
import {ServicesContext} from '@app/hooks/use-services';
import {StartupScreen} from '@app/screens/root/startup-screen';
import type {AppServices} from '@app/services/app-services';

export function App({services}: {services: AppServices}) {
  const queryClient = useQueryClientSetup(services);
  const {SafeAreaProvider} = services.nativeUi;
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <NativeUiContext value={services.nativeUi}>
            <QueryClientProvider client={queryClient}>
              <StartupScreen />
            </QueryClientProvider>
          </NativeUiContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
