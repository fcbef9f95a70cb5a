import {fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';

import {renderComponent} from '@test/support/render-component';

import {SegmentedControl} from './segmented-control';

const OPTIONS = [
  {value: 'day', label: '24 hours'},
  {value: 'week', label: '7 days'},
];

function PeriodControl() {
  const [period, setPeriod] = useState('day');
  return (
    <SegmentedControl
      label="Period"
      options={OPTIONS}
      value={period}
      onChange={setPeriod}
    />
  );
}

test('the pressed segment becomes the only checked one', () => {
  renderComponent(<PeriodControl />);

  fireEvent.press(screen.getByRole('radio', {name: '7 days'}));

  expect(screen.getByRole('radio', {checked: true})).toHaveTextContent(
    '7 days',
  );
});
