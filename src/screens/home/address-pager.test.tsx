import {act, fireEvent, screen} from '@testing-library/react-native';

import {DEMO_ADDRESSES} from '@dev/scenarios/demo-addresses';
import {
  advanceTime,
  getButton,
  pressButton,
  renderScenarios,
} from '@test/support/render-app';

test('the next page selects its address and lists its assets', async () => {
  await renderScenarios('demo');

  await pressButton('Next address');

  expect(await screen.findByText('11,000.00')).toBeOnTheScreen();
  expect(screen.queryByText('4,250.00')).toBeNull();
});

test('a neighbouring card makes no request', async () => {
  const {node} = await renderScenarios('demo');

  await advanceTime(90_000);

  expect(JSON.stringify(node.requestLog)).toContain(DEMO_ADDRESSES.everyday);
  expect(JSON.stringify(node.requestLog)).not.toContain(DEMO_ADDRESSES.savings);
});

test('the last page adds and selects the next address', async () => {
  const {device} = await renderScenarios('empty-wallet');
  await pressButton('Next address');

  await pressButton('Add address');
  await pressButton(/^Copy address/);

  expect(device.clipboardText).toBe(DEMO_ADDRESSES.savings);
});

test('a selection that cannot be saved returns to the selected card and says so', async () => {
  const {device} = await renderScenarios('demo');
  device.storage.beforeWrite = () => {
    throw new Error('storage is full');
  };

  await pressButton('Next address');

  expect(await screen.findByText(/Couldn.t save the change/)).toBeOnTheScreen();
  expect(screen.getByText('Everyday')).toBeOnTheScreen();
});

test('the card copies no address that the keystore cannot confirm', async () => {
  const {device} = await renderScenarios('empty-wallet');
  device.keystore.isReadFailing = true;

  await pressButton(/^Copy address/);

  expect(device.clipboardText).toBe('');
});

test('the previous card is disabled as soon as another wallet is selected', async () => {
  await renderScenarios('demo');
  await pressButton(/switch wallet$/);
  const familyRow = await screen.findByRole('radio', {name: /Address 1/});

  // React holds a deferred render back until the outermost `act` ends.
  await act(async () => {
    fireEvent.press(familyRow);
    await jest.advanceTimersByTimeAsync(0);

    expect(screen.getByText('Everyday')).toBeOnTheScreen();
    expect(getButton('Send')).toBeDisabled();
  });
});

test('a selection that is saved late does not turn the page back', async () => {
  await renderScenarios('demo');
  await pressButton('Next address');

  fireEvent.press(getButton('Next address'));
  fireEvent.press(getButton('Next address'));
  await advanceTime(1000);

  expect(getButton('Add address')).toBeEnabled();
});

test('a failed selection does not undo the page of a later one', async () => {
  const {device} = await renderScenarios('demo');
  device.storage.beforeWrite = jest.fn().mockImplementationOnce(() => {
    throw new Error('storage is full');
  });

  fireEvent.press(getButton('Next address'));
  fireEvent.press(getButton('Next address'));
  await advanceTime(1000);

  expect(screen.getByText('Shop')).toBeOnTheScreen();
});

test('an added address that cannot be selected returns to the selected card', async () => {
  const {device} = await renderScenarios('empty-wallet');
  await pressButton('Next address');
  device.storage.beforeWrite = key => {
    if (key.includes('selected')) {
      throw new Error('storage is full');
    }
  };

  await pressButton('Add address');

  expect(await screen.findByText(/Couldn.t save the change/)).toBeOnTheScreen();
  expect(getButton('Receive')).toBeEnabled();
});
