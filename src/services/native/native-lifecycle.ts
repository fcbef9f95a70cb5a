import {AppState, Platform} from 'react-native';

import type {
  AppLifecycle,
  LifecycleState,
} from '@app/services/device/app-lifecycle';

import {createWritableValue} from './writable-value';

function getLifecycleState(hasWindowFocus: boolean): LifecycleState {
  if (AppState.currentState === 'background') {
    return 'background';
  }
  return AppState.currentState === 'active' && hasWindowFocus
    ? 'active'
    : 'inactive';
}

export function createNativeLifecycle(): AppLifecycle {
  let hasWindowFocus = true;
  const state = createWritableValue(getLifecycleState(hasWindowFocus));

  function setWindowFocus(hasFocus: boolean) {
    hasWindowFocus = hasFocus;
    state.setValue(getLifecycleState(hasWindowFocus));
  }

  AppState.addEventListener('change', () =>
    state.setValue(getLifecycleState(hasWindowFocus)),
  );
  // Android has no `inactive` state: a biometric prompt or the app switcher only takes the window's focus.
  if (Platform.OS === 'android') {
    AppState.addEventListener('blur', () => setWindowFocus(false));
    AppState.addEventListener('focus', () => setWindowFocus(true));
  }
  return state;
}
