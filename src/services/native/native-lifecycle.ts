import {AppState, DeviceEventEmitter, Platform} from 'react-native';

import type {
  AppLifecycle,
  LifecycleState,
} from '@app/services/device/app-lifecycle';

import {createWritableValue} from './writable-value';

/** Emitted by `MainActivity.onStop`. */
const ACTIVITY_STOP_EVENT = 'activityDidStop';

function getIosState(): LifecycleState {
  const state = AppState.currentState;
  return state === 'active' || state === 'background' ? state : 'inactive';
}

function createIosLifecycle(): AppLifecycle {
  const state = createWritableValue(getIosState());
  AppState.addEventListener('change', () => state.setValue(getIosState()));
  return state;
}

/**
 * Android's `AppState` has no `inactive`. A biometric prompt only takes the
 * window's focus. A permission prompt or the share sheet pauses the activity,
 * which `AppState` reports as `background` although the app is still visible.
 */
function createAndroidLifecycle(): AppLifecycle {
  let hasWindowFocus = true;
  let isStopped = AppState.currentState === 'background';

  function getAndroidState(): LifecycleState {
    if (AppState.currentState === 'active') {
      return hasWindowFocus ? 'active' : 'inactive';
    }
    return isStopped ? 'background' : 'inactive';
  }

  const state = createWritableValue(getAndroidState());

  function setWindowFocus(hasFocus: boolean) {
    hasWindowFocus = hasFocus;
    state.setValue(getAndroidState());
  }

  AppState.addEventListener('blur', () => setWindowFocus(false));
  AppState.addEventListener('focus', () => setWindowFocus(true));
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      isStopped = false;
    }
    state.setValue(getAndroidState());
  });
  DeviceEventEmitter.addListener(ACTIVITY_STOP_EVENT, () => {
    isStopped = true;
    state.setValue(getAndroidState());
  });
  return state;
}

export function createNativeLifecycle(): AppLifecycle {
  return Platform.OS === 'ios'
    ? createIosLifecycle()
    : createAndroidLifecycle();
}
