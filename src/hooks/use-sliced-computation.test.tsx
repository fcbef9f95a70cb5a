import {act, renderHook} from '@testing-library/react-native';

import {useSlicedComputation} from './use-sliced-computation';

function createComputation(result: string, yieldCount: number) {
  return function* compute() {
    for (let index = 0; index < yieldCount; index++) {
      yield;
    }
    return result;
  };
}

function renderComputation(result: string, yieldCount: number) {
  return renderHook(useSlicedComputation<string>, {
    initialProps: createComputation(result, yieldCount),
  });
}

const runTimers = () => act(() => jest.runAllTimers());

test('a computation that never yields returns in the first render', () => {
  const {result} = renderComputation('short', 0);

  expect(result.current).toBe('short');
});

test('a computation that yields returns after its last step', () => {
  const {result} = renderComputation('long', 3);
  expect(result.current).toBeUndefined();

  runTimers();

  expect(result.current).toBe('long');
});

test('the previous result stays while the next computation runs', () => {
  const {result, rerender} = renderComputation('previous', 0);

  rerender(createComputation('next', 3));

  expect(result.current).toBe('previous');
});

test('a replaced computation does not overwrite a newer result', () => {
  const {result, rerender} = renderComputation('replaced', 9);

  rerender(createComputation('newer', 1));
  runTimers();

  expect(result.current).toBe('newer');
});
