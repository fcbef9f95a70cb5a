import {screen} from '@testing-library/react-native';

import {renderComponent} from '@test/support/render-component';

import {Avatar} from './avatar';

test.each([
  [' landlord', 'L'],
  ['🏠 Rent', '🏠'],
  ['🇯🇵 Trip', '🇯🇵'],
  ['', '?'],
])('the monogram of "%s" is %s', (name, expectedMonogram) => {
  renderComponent(<Avatar name={name} />);

  expect(
    screen.getByText(expectedMonogram, {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});
