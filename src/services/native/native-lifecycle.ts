import {AppState, DeviceEventEmitter, Platform} from 'react-native';

import type {
  AppLifecycle,
  LifecycleState,
} from '@app/services/device/app-lifecycle';

import {createWritableValue} from './writable-value';

/** Emitted by `MainActivity.onStop`. */
const ACTIVITY_STOP_EVENT = 'activityDidStop';

export interface NativeLifecycle extends AppLifecycle {
  /** Runs a call that shows a system dialog, under which the app is `inactive` and not `background`. */
  runSystemDialog<Value>(showDialog: () => Promise<Value>): Promise<Value>;
}

function getIosState(): LifecycleState {
  const state = AppState.currentState;
  return state === 'active' || state === 'background' ? state : 'inactive';
}

/** iOS itself reports `inactive` under a system dialog. */
function createIosLifecycle(): NativeLifecycle {
  const state = createWritableValue(getIosState());
  AppState.addEventListener('change', () => state.setValue(getIosState()));
  return {...state, runSystemDialog: showDialog => showDialog()};
}

/**
 * Android's `AppState` reports `background` from `onPause`, which a system
 * dialog also causes. Only a pause that starts in `runSystemDialog` is
 * `inactive`, so auto-lock starts even if `ACTIVITY_STOP_EVENT` never arrives.
 */
function createAndroidLifecycle(): NativeLifecycle {
  let hasWindowFocus = true;
  let isDialogPending = false;
  /** Outlasts `isDialogPending`, because a dialog's result can arrive before `onResume`. */
  let isPausedByDialog = false;

  function getAndroidState(): LifecycleState {
    if (AppState.currentState === 'active') {
      return hasWindowFocus ? 'active' : 'inactive';
    }
    return isPausedByDialog ? 'inactive' : 'background';
  }

  const state = createWritableValue(getAndroidState());

  function setWindowFocus(hasFocus: boolean) {
    hasWindowFocus = hasFocus;
    state.setValue(getAndroidState());
  }

  AppState.addEventListener('blur', () => setWindowFocus(false));
  AppState.addEventListener('focus', () => setWindowFocus(true));
  AppState.addEventListener('change', appState => {
    if (appState === 'background') {
      isPausedByDialog = isDialogPending;
      isDialogPending = false;
    }
    state.setValue(getAndroidState());
  });
  DeviceEventEmitter.addListener(ACTIVITY_STOP_EVENT, () => {
    isPausedByDialog = false;
    state.setValue(getAndroidState());
  });

  return {
    ...state,
    async runSystemDialog(showDialog) {
      isDialogPending = true;
      try {
        return await showDialog();
      } finally {
        isDialogPending = false;
      }
    },
  };
}

export function createNativeLifecycle(): NativeLifecycle {
  return Platform.OS === 'ios'
    ? createIosLifecycle()
    : createAndroidLifecycle();
}
