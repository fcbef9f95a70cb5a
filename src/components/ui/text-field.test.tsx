import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {renderComponent} from '@test/support/render-component';

import {TextField} from './text-field';

test('an error replaces the hint', () => {
  renderComponent(
    <TextField label="Address" hint="Starts with T" error="Invalid address" />,
  );

  expect(screen.getByRole('alert')).toHaveTextContent('Invalid address');
  expect(screen.queryByText('Starts with T')).toBeNull();
});

test('an error is announced', () => {
  renderComponent(<TextField label="Name" error="Enter a name" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter a name',
  );
});
