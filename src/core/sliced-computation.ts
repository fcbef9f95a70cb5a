/** Work that yields between its slices, so that its caller can let input through. */
export type SlicedComputation<Result> = Generator<void, Result>;

const SLICE_LENGTH = 1000;

export function* forEachInSlices<Item>(
  items: readonly Item[],
  handleItem: (item: Item) => void,
): SlicedComputation<void> {
  for (let start = 0; start < items.length; start += SLICE_LENGTH) {
    if (start > 0) {
      yield;
    }
    items.slice(start, start + SLICE_LENGTH).forEach(handleItem);
  }
}

/** Runs every slice at once. */
export function runToCompletion<Result>(
  computation: SlicedComputation<Result>,
): Result {
  let step = computation.next();
  while (!step.done) {
    step = computation.next();
  }
  return step.value;
}
