import {fireEvent, screen} from '@testing-library/react-native';

import {renderComponent} from '@test/support/render-component';

import {Button} from './button';

test.each([
  {state: 'enabled', props: {}, expectedCallCount: 1},
  {state: 'disabled', props: {isDisabled: true}, expectedCallCount: 0},
  {state: 'loading', props: {isLoading: true}, expectedCallCount: 0},
])(
  'a press while $state calls onPress $expectedCallCount times',
  ({props, expectedCallCount}) => {
    const onPress = jest.fn();
    renderComponent(<Button label="Confirm" onPress={onPress} {...props} />);

    fireEvent.press(screen.getByRole('button', {name: 'Confirm'}));

    expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
  },
);
