import {fireEvent, screen} from '@testing-library/react-native';

import {renderComponent} from '@test/support/render-component';

import {Keypad} from './keypad';

function renderKeypad(isDisabled = false) {
  const handlers = {
    onDigit: jest.fn(),
    onDelete: jest.fn(),
    onClear: jest.fn(),
  };
  const device = renderComponent(
    <Keypad {...handlers} isDisabled={isDisabled} />,
  );
  return {...handlers, device};
}

test('each digit key reports its digit', () => {
  const {onDigit} = renderKeypad();

  for (const digit of '1234567890') {
    fireEvent.press(screen.getByLabelText(digit));
  }

  expect(onDigit.mock.calls.join('')).toBe('1234567890');
});

test('a key plays the selection haptic', () => {
  const {device} = renderKeypad();

  fireEvent.press(screen.getByLabelText('Delete digit'));

  expect(device.playedHaptics).toEqual(['selection']);
});

test('a long press on delete calls onClear', () => {
  const {onClear} = renderKeypad();

  fireEvent(screen.getByLabelText('Delete digit'), 'longPress');

  expect(onClear).toHaveBeenCalledTimes(1);
});

test('a disabled keypad ignores presses', () => {
  const {onDigit} = renderKeypad(true);

  fireEvent.press(screen.getByLabelText('1'));

  expect(onDigit).not.toHaveBeenCalled();
});

test('a digit key calls the handler of the latest render', () => {
  renderKeypad();
  const onDigit = jest.fn();
  screen.rerender(<Keypad onDigit={onDigit} onDelete={jest.fn()} />);

  fireEvent.press(screen.getByLabelText('7'));

  expect(onDigit).toHaveBeenCalledWith('7');
});
