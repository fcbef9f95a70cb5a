import {act, screen} from '@testing-library/react-native';

import {renderComponent} from '@test/support/render-component';

import {AmountText} from './amount-text';

test('a short amount follows the text size setting', () => {
  const device = renderComponent(<AmountText>250.00</AmountText>);

  act(() => device.fontScale.setValue(2));

  expect(screen.getByText('250.00')).toHaveStyle({fontSize: 32});
});

test('an amount that is wider than the line shrinks', () => {
  renderComponent(
    <AmountText variant="title">987,654,321,098.765432 USDT</AmountText>,
  );

  // 22 characters of 0.68 em and 5 separators of 0.33 em, in 350 points.
  expect(screen.getByText('987,654,321,098.765432 USDT')).toHaveStyle({
    fontSize: 21,
  });
});

test('an amount that is too wide at the minimum size can wrap between groups', () => {
  renderComponent(<AmountText>{`1${',000'.repeat(20)}`}</AmountText>);

  expect(screen.getByText(`1${',\u200B000'.repeat(20)}`)).toHaveStyle({
    fontSize: 16,
  });
});
