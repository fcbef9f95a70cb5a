import {act, fireEvent, screen} from '@testing-library/react-native';

import {renderComponent} from '@test/support/render-component';

import {Button} from './button';
import {OverlayProvider} from './overlay-provider';
import {useToast} from './use-toast';

function CopyButton() {
  const {showToast} = useToast();
  return <Button label="Copy" onPress={() => showToast('Copied')} />;
}

function pressCopyAndWait(durationMs: number) {
  fireEvent.press(screen.getByRole('button', {name: 'Copy'}));
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => {
  renderComponent(
    <OverlayProvider isLocked={false}>
      <CopyButton />
    </OverlayProvider>,
  );
});

test('a toast disappears by itself', () => {
  pressCopyAndWait(3000);

  expect(screen.queryByText('Copied')).toBeNull();
});

test('a second toast replaces the first and restarts the timeout', () => {
  pressCopyAndWait(2000);
  pressCopyAndWait(2000);

  expect(screen.getAllByText('Copied')).toHaveLength(1);
});
