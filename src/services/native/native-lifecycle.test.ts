import {
  AppState,
  type AppStateStatus,
  DeviceEventEmitter,
  Platform,
} from 'react-native';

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

function emitActivityStop() {
  DeviceEventEmitter.emit('activityDidStop');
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

test.each(['ios', 'android'] as const)(
  'starts in the current state on %s',
  platform => {
    jest.replaceProperty(Platform, 'OS', platform);
    AppState.currentState = 'background';

    expect(createNativeLifecycle().getValue()).toBe('background');
  },
);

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

test('is inactive while an Android permission prompt pauses the activity', () => {
  const states = recordStates('android');
  changeAppState('background');
  changeAppState('active');

  expect(states).toEqual(['inactive', 'active']);
});

test('is in the background once the Android activity stops', () => {
  const states = recordStates('android');
  changeAppState('background');
  emitActivityStop();

  expect(states).toEqual(['inactive', 'background']);
});

test('stays in the background when Android reports the blur after the stop', () => {
  const states = recordStates('android');
  changeAppState('background');
  emitActivityStop();
  emitEvent('blur');

  expect(states.at(-1)).toBe('background');
});

test('an earlier stop does not turn a later Android pause into the background', () => {
  const states = recordStates('android');
  changeAppState('background');
  emitActivityStop();
  changeAppState('active');
  changeAppState('background');

  expect(states.at(-1)).toBe('inactive');
});

test('becomes active on Android only once the window has the focus again', () => {
  const states = recordStates('android');
  emitEvent('blur');
  changeAppState('background');
  emitActivityStop();
  changeAppState('active');
  emitEvent('focus');

  expect(states).toEqual(['inactive', 'background', 'inactive', 'active']);
});
