import NetInfo from '@react-native-community/netinfo';

import type {ObservableValue} from '@app/services/device/observable-value';

import {createWritableValue} from './writable-value';

export function createNativeConnectivity(): ObservableValue<boolean> {
  // By default, NetInfo polls a Google host on iOS to test reachability.
  NetInfo.configure({reachabilityShouldRun: () => false});

  const isOnline = createWritableValue(true);
  // `null` means unknown. A request is then attempted, and reports its own failure.
  NetInfo.addEventListener(state =>
    isOnline.setValue(state.isConnected !== false),
  );
  return isOnline;
}
