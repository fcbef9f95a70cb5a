import {render} from '@testing-library/react-native';
import type {ReactElement, ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import {NativeUiContext} from '@app/components/ui/native-ui-context';
import {FakeDevice} from '@dev/fakes/fake-device';
import {createFakeNativeUi} from '@dev/fakes/fake-native-ui';

/** Renders a component with the contexts that the design system needs, and no stores. */
export function renderComponent(element: ReactElement): FakeDevice {
  const device = new FakeDevice();
  const nativeUi = createFakeNativeUi(device);
  function Providers({children}: {children: ReactNode}) {
    return (
      <GestureHandlerRootView>
        <nativeUi.SafeAreaProvider>
          <NativeUiContext value={nativeUi}>{children}</NativeUiContext>
        </nativeUi.SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }
  render(element, {wrapper: Providers});
  return device;
}
