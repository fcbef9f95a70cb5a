import {act, fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {
  BackHandler,
  DeviceEventEmitter,
  Keyboard,
  Platform,
} from 'react-native';

import {renderComponent} from '@test/support/render-component';

import {Button} from './button';
import {OverlayProvider} from './overlay-provider';
import {Sheet} from './sheet';
import {Text} from './text';

function SheetOwner() {
  const [name, setName] = useState<string | null>(null);
  return (
    <>
      <Button label="Open" onPress={() => setName('Savings')} />
      <Sheet
        isVisible={name !== null}
        title="Rename"
        onClose={() => setName(null)}>
        <Text>{name}</Text>
        <Button label="Change" onPress={() => setName('Shop')} />
      </Sheet>
    </>
  );
}

function TestApp({isLocked = false}) {
  return (
    <OverlayProvider isLocked={isLocked}>
      <SheetOwner />
    </OverlayProvider>
  );
}

function openSheet() {
  renderComponent(<TestApp />);
  fireEvent.press(screen.getByRole('button', {name: 'Open'}));
}

function queryContent() {
  return screen.queryByText('Savings', {includeHiddenElements: true});
}

function finishAnimation() {
  act(() => jest.advanceTimersByTime(300));
}

afterEach(() => jest.restoreAllMocks());

test('an open sheet hides the screen from screen readers', () => {
  openSheet();

  expect(screen.queryByRole('button', {name: 'Open'})).toBeNull();
});

test('the content follows the state of its owner', () => {
  openSheet();

  fireEvent.press(screen.getByRole('button', {name: 'Change'}));

  expect(screen.getByText('Shop')).toBeOnTheScreen();
});

test('a closing sheet keeps its last content while it slides out', () => {
  openSheet();

  fireEvent.press(screen.getByRole('button', {name: 'Close'}));

  expect(queryContent()).not.toBeNull();
});

test('a closing sheet returns the screen at once', () => {
  openSheet();

  fireEvent.press(screen.getByRole('button', {name: 'Close'}));

  expect(screen.getByRole('button', {name: 'Open'})).toBeOnTheScreen();
});

test('the backdrop closes the sheet', () => {
  openSheet();

  fireEvent.press(
    screen.getByTestId('sheet-backdrop', {includeHiddenElements: true}),
  );
  finishAnimation();

  expect(queryContent()).toBeNull();
});

test('the back button closes the sheet on Android, and iOS registers no handler', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  openSheet();

  act(() =>
    addListener.mock.calls.forEach(([, handleBack]) =>
      handleBack({type: 'hardwareBackPress', timeStamp: 0}),
    ),
  );
  finishAnimation();

  expect(queryContent() === null).toBe(Platform.OS === 'android');
});

test('opening a sheet dismisses the keyboard', () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  openSheet();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('the content mounts only after an open keyboard has closed', () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  openSheet();
  expect(queryContent()).toBeNull();

  act(() => DeviceEventEmitter.emit('keyboardDidHide'));

  expect(queryContent()).not.toBeNull();
});

test("VoiceOver's escape gesture closes the sheet", () => {
  openSheet();

  fireEvent(screen.getByText('Savings'), 'accessibilityEscape');
  finishAnimation();

  expect(queryContent()).toBeNull();
});

test('locking removes the sheet without an animation', () => {
  openSheet();

  screen.rerender(<TestApp isLocked />);

  expect(queryContent()).toBeNull();
});

test('a sheet stays closed after an unlock', () => {
  openSheet();
  screen.rerender(<TestApp isLocked />);

  screen.rerender(<TestApp />);

  expect(queryContent()).toBeNull();
});
