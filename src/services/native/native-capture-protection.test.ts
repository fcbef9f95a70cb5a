import type {LifecycleState} from '@app/services/device/app-lifecycle';
import {FakeObservableValue} from '@dev/fakes/fake-observable-value';

import {createNativeCaptureProtection} from './native-capture-protection';

const mockWindow = {
  exists: true,
  isSecure: false,
  listeners: new Set<(eventType: number) => void>(),
};

// Follows CaptureProtectionModule.kt: one flag with no count, and a rejection without an activity.
jest.mock('react-native-capture-protection', () => {
  async function setSecure(isSecure: boolean) {
    if (!mockWindow.exists) {
      throw new Error('Activity is null');
    }
    mockWindow.isSecure = isSecure;
  }
  return {
    CaptureEventType: {RECORDING: 1, CAPTURED: 3},
    CaptureProtection: {
      prevent: () => setSecure(true),
      allow: () => setSecure(false),
      addListener(listener: (eventType: number) => void) {
        mockWindow.listeners.add(listener);
        return {remove: () => mockWindow.listeners.delete(listener)};
      },
    },
  };
});

function createProtection() {
  Object.assign(mockWindow, {
    exists: true,
    isSecure: false,
    listeners: new Set(),
  });
  const lifecycle = new FakeObservableValue<LifecycleState>('active');
  return {lifecycle, protection: createNativeCaptureProtection(lifecycle)};
}

test('allows capture once every block is released', () => {
  const {protection} = createProtection();
  const releases = [protection.blockCapture(), protection.blockCapture()];
  releases.forEach(release => release());

  expect(mockWindow.isSecure).toBe(false);
});

test('keeps one block when another is released twice', () => {
  const {protection} = createProtection();
  protection.blockCapture();
  const release = protection.blockCapture();
  release();
  release();

  expect(mockWindow.isSecure).toBe(true);
});

test('applies a block that was requested without an activity', () => {
  const {lifecycle, protection} = createProtection();
  lifecycle.setValue('background');
  mockWindow.exists = false;
  protection.blockCapture();
  mockWindow.exists = true;
  lifecycle.setValue('active');

  expect(mockWindow.isSecure).toBe(true);
});

test.each([
  ['a recording', 1, 1],
  ['the end of a recording', 2, 0],
  ['a screenshot', 3, 1],
  ['a status change', 16, 0],
])(
  'for %s (event %i), calls the listener %i times',
  (_name, eventType, callCount) => {
    const listener = jest.fn();
    createProtection().protection.subscribeToCapture(listener);
    mockWindow.listeners.forEach(emit => emit(eventType));

    expect(listener).toHaveBeenCalledTimes(callCount);
  },
);

test('unsubscribes', () => {
  const unsubscribe = createProtection().protection.subscribeToCapture(
    jest.fn(),
  );
  unsubscribe();

  expect(mockWindow.listeners.size).toBe(0);
});
