import type {FlashListProps} from '@shopify/flash-list';
import {act, screen} from '@testing-library/react-native';

import {renderComponent} from '@test/support/render-component';

import {List} from './list';
import {Text} from './text';

function createList(rowCount: number, props?: Partial<FlashListProps<string>>) {
  return (
    <List
      data={Array.from({length: rowCount}, (_, index) => `Row ${index}`)}
      renderItem={({item}) => <Text>{item}</Text>}
      ListEmptyComponent={<Text>Empty</Text>}
      ListFooterComponent={<Text>Footer</Text>}
      {...props}
    />
  );
}

function advanceFrames(frameCount: number) {
  for (let index = 0; index < frameCount; index++) {
    act(() => jest.runOnlyPendingTimers());
  }
}

const countRows = () => screen.queryAllByText(/^Row/).length;

test('each frame mounts two more rows', () => {
  renderComponent(createList(5));

  advanceFrames(2);

  expect(countRows()).toBe(4);
});

test('an odd last row is mounted, with the footer', () => {
  renderComponent(createList(5));

  advanceFrames(3);

  expect(countRows()).toBe(5);
  expect(screen.getByText('Footer')).toBeOnTheScreen();
});

test('a list with unmounted rows shows neither its empty state nor its footer', () => {
  renderComponent(createList(5));

  expect(screen.queryByText(/Empty|Footer/)).toBeNull();
});

test('an empty list shows its empty state in the first frame', () => {
  renderComponent(createList(0));

  expect(screen.getByText('Empty')).toBeOnTheScreen();
});

test('onEndReached is called only after the last batch', () => {
  const onEndReached = jest.fn();
  renderComponent(createList(3, {onEndReached}));
  advanceFrames(1);
  expect(onEndReached).not.toHaveBeenCalled();

  advanceFrames(1);

  expect(onEndReached).toHaveBeenCalled();
});

test('appending rows unmounts none', () => {
  renderComponent(createList(4));
  advanceFrames(2);

  screen.rerender(createList(100));

  expect(countRows()).toBe(4);
});

test('clearing a filter restores the rows in the same frame', () => {
  renderComponent(createList(5));
  advanceFrames(3);
  screen.rerender(createList(1));

  screen.rerender(createList(5));

  expect(countRows()).toBe(5);
});

test('rows after the 24th are listed with no further batch', () => {
  renderComponent(createList(100));

  advanceFrames(12);

  expect(screen.getByText('Footer')).toBeOnTheScreen();
});
