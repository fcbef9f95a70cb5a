import {screen} from '@testing-library/react-native';

import {renderComponent} from '@test/support/render-component';

import {AddressText} from './address-text';

test('shows all 34 characters in groups of four', () => {
  renderComponent(<AddressText address="TR7NHqjeKQxGTCi8q8ZY4pL8otSzgjLj6t" />);

  expect(
    screen.getByText('TR7N Hqje KQxG TCi8 q8ZY 4pL8 otSz gjLj 6t'),
  ).toBeOnTheScreen();
});
