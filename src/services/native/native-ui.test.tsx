import {render, screen} from '@testing-library/react-native';
import {trigger} from 'react-native-haptic-feedback';
import LinearGradient from 'react-native-linear-gradient';
import {Camera, useCameraDevice} from 'react-native-vision-camera';

import {createNativeUi} from './native-ui';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('react-native-vision-camera', () => ({
  useCodeScanner: (options: unknown) => options,
  Camera: () => null,
  useCameraDevice: jest.fn(() => 'back camera'),
}));

const {GradientView, QrScannerView, playHaptic} = createNativeUi();
const onScan = jest.fn();
const onError = jest.fn();

function createScanner(isActive: boolean) {
  return (
    <QrScannerView isActive={isActive} onScan={onScan} onError={onError} />
  );
}

function emitFrame(value?: string) {
  screen
    .UNSAFE_getByType(Camera)
    .props.codeScanner.onCodeScanned([{type: 'qr', value}]);
}

beforeEach(() => jest.clearAllMocks());

test('scans once although every frame has the code', () => {
  render(createScanner(true));
  emitFrame('first');
  emitFrame('first');

  expect(onScan.mock.calls).toEqual([['first']]);
});

test('scans again after it is reactivated', () => {
  render(createScanner(true));
  emitFrame('first');
  screen.rerender(createScanner(false));
  screen.rerender(createScanner(true));
  emitFrame('second');

  expect(onScan.mock.calls).toEqual([['first'], ['second']]);
});

test('ignores a frame that arrives after deactivation', () => {
  render(createScanner(true));
  screen.rerender(createScanner(false));
  emitFrame('late');

  expect(onScan).not.toHaveBeenCalled();
});

test('keeps scanning after a code without text', () => {
  render(createScanner(true));
  emitFrame(undefined);
  emitFrame('text');

  expect(onScan.mock.calls).toEqual([['text']]);
});

test('reports a missing camera', () => {
  jest.mocked(useCameraDevice).mockReturnValueOnce(undefined);
  render(createScanner(true));

  expect(onError).toHaveBeenCalledTimes(1);
});

test('keeps the padding off the native gradient view', () => {
  const cardStyle = {padding: 20};
  render(<GradientView colors={['#000', '#FFF']} style={cardStyle} />);

  expect(
    screen.UNSAFE_getByType(LinearGradient).props.style,
  ).not.toHaveProperty('padding');
});

test('plays the system haptic for an error', () => {
  playHaptic('error');

  expect(trigger).toHaveBeenCalledWith('notificationError');
});
