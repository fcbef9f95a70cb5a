import {forEachInSlices, runToCompletion} from './sliced-computation';

const createItems = (length: number) =>
  Array.from({length}, (_, index) => index);

test.each([0, 1, 1000, 1001, 2500])(
  'each of %i items is handled once, in order',
  length => {
    const handledItems: number[] = [];

    runToCompletion(
      forEachInSlices(createItems(length), item => handledItems.push(item)),
    );

    expect(handledItems).toEqual(createItems(length));
  },
);

test.each([
  [1000, 0],
  [1001, 1],
  [2500, 2],
])('%i items yield %i times', (length, yieldCount) => {
  expect([...forEachInSlices(createItems(length), () => {})]).toHaveLength(
    yieldCount,
  );
});
