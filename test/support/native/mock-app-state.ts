import {AppState, type AppStateEvent, type AppStateStatus} from 'react-native';

/** Calls the listeners that the Jest preset's `AppState` recorded. */
export function emitAppStateEvent(eventName: AppStateEvent): void {
  for (const [name, listener] of jest.mocked(AppState.addEventListener).mock
    .calls) {
    if (name === eventName) {
      listener(AppState.currentState);
    }
  }
}

/** On Android, `background` is the activity's onPause and `active` its onResume. */
export function changeAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  emitAppStateEvent('change');
}

export function resetAppState(): void {
  jest.mocked(AppState.addEventListener).mockClear();
  AppState.currentState = 'active';
}
