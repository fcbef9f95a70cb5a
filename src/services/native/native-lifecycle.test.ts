import {AppState, type AppStateStatus, Platform} from 'react-native';

import {createNativeLifecycle} from './native-lifecycle';

function emitEvent(eventName: string) {
  for (const [name, listener] of jest.mocked(AppState.addEventListener).mock
    .calls) {
    if (name === eventName) {
      listener(AppState.currentState);
    }
  }
}

function changeAppState(state: AppStateStatus) {
  AppState.currentState = state;
  emitEvent('change');
}

function recordStates(platform: 'ios' | 'android'): string[] {
  jest.replaceProperty(Platform, 'OS', platform);
  const states: string[] = [];
  createNativeLifecycle().subscribe(state => states.push(state));
  return states;
}

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockClear();
  AppState.currentState = 'active';
});

test('starts in the current state', () => {
  AppState.currentState = 'background';

  expect(createNativeLifecycle().getValue()).toBe('background');
});

test('follows the iOS states', () => {
  const states = recordStates('ios');
  changeAppState('inactive');
  changeAppState('background');
  changeAppState('active');

  expect(states).toEqual(['inactive', 'background', 'active']);
});

test('is inactive while an Android prompt has the focus', () => {
  const states = recordStates('android');
  emitEvent('blur');
  emitEvent('focus');

  expect(states).toEqual(['inactive', 'active']);
});

test('stays in the background when Android reports the blur after the pause', () => {
  const states = recordStates('android');
  changeAppState('background');
  emitEvent('blur');

  expect(states).toEqual(['background']);
});

test('becomes active on Android only once the window has the focus again', () => {
  const states = recordStates('android');
  emitEvent('blur');
  changeAppState('background');
  changeAppState('active');
  emitEvent('focus');

  expect(states).toEqual(['inactive', 'background', 'inactive', 'active']);
});
