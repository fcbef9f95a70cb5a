import {AppState, DeviceEventEmitter, Platform} from 'react-native';

import {
  changeAppState,
  emitAppStateEvent,
  resetAppState,
} from '@test/support/native/mock-app-state';

import {createNativeLifecycle} from './native-lifecycle';

function emitActivityStop() {
  DeviceEventEmitter.emit('activityDidStop');
}

function recordStates(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const states: string[] = [];
  const lifecycle = createNativeLifecycle();
  lifecycle.subscribe(state => states.push(state));
  return {lifecycle, states};
}

/** The dialog has paused the activity, and its promise never settles. */
function recordStatesUnderDialog(): string[] {
  const {lifecycle, states} = recordStates('android');
  void lifecycle.runSystemDialog(() => new Promise(() => {}));
  changeAppState('background');
  return states;
}

beforeEach(resetAppState);

test.each(['ios', 'android'] as const)(
  'starts in the current state on %s',
  platform => {
    jest.replaceProperty(Platform, 'OS', platform);
    AppState.currentState = 'background';

    expect(createNativeLifecycle().getValue()).toBe('background');
  },
);

test('follows the iOS states', () => {
  const {states} = recordStates('ios');
  changeAppState('inactive');
  changeAppState('background');
  changeAppState('active');

  expect(states).toEqual(['inactive', 'background', 'active']);
});

describe('Android', () => {
  test('control: a pause is the background, with no stop event', () => {
    const {states} = recordStates('android');
    changeAppState('background');
    changeAppState('active');

    expect(states).toEqual(['background', 'active']);
  });

  test('is inactive while another window has the focus', () => {
    const {states} = recordStates('android');
    emitAppStateEvent('blur');
    emitAppStateEvent('focus');

    expect(states).toEqual(['inactive', 'active']);
  });

  test('stays in the background when the blur follows the pause', () => {
    const {states} = recordStates('android');
    changeAppState('background');
    emitAppStateEvent('blur');

    expect(states).toEqual(['background']);
  });

  test('becomes active only once the window has the focus again', () => {
    const {states} = recordStates('android');
    emitAppStateEvent('blur');
    changeAppState('background');
    changeAppState('active');
    emitAppStateEvent('focus');

    expect(states).toEqual(['inactive', 'background', 'inactive', 'active']);
  });

  test('is inactive while a system dialog pauses the activity', () => {
    const states = recordStatesUnderDialog();
    changeAppState('active');

    expect(states).toEqual(['inactive', 'active']);
  });

  test("stays inactive between a dialog's result and the resume", async () => {
    const {lifecycle, states} = recordStates('android');
    await lifecycle.runSystemDialog(async () => changeAppState('background'));
    emitAppStateEvent('focus');

    expect(states).toEqual(['inactive']);
  });

  test('is in the background once the activity stops under a dialog', () => {
    const states = recordStatesUnderDialog();
    emitActivityStop();

    expect(states).toEqual(['inactive', 'background']);
  });

  test('a dialog whose promise never settles covers only one pause', () => {
    const states = recordStatesUnderDialog();
    changeAppState('active');
    changeAppState('background');

    expect(states.at(-1)).toBe('background');
  });

  test('a dialog that failed to open covers no pause', async () => {
    const {lifecycle, states} = recordStates('android');
    await Promise.allSettled([
      lifecycle.runSystemDialog(() => Promise.reject(new Error('no activity'))),
    ]);
    changeAppState('background');

    expect(states).toEqual(['background']);
  });
});
