import {startTransition, useEffect, useMemo, useState} from 'react';

import type {SlicedComputation} from '@app/core/sliced-computation';

/**
 * Runs each slice of `compute` in a task of its own, so that input is handled in between.
 * A computation that never yields returns in the same render. Until a longer one ends, the previous result stays.
 */
export function useSlicedComputation<Result>(
  compute: () => SlicedComputation<Result>,
): Result | undefined {
  const {steps, firstStep} = useMemo(() => {
    const computation = compute();
    return {steps: computation, firstStep: computation.next()};
  }, [compute]);

  const [result, setResult] = useState<Result>();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function handleStep(step: IteratorResult<void, Result>) {
      if (step.done) {
        startTransition(() => setResult(step.value));
      } else {
        timer = setTimeout(() => handleStep(steps.next()), 0);
      }
    }
    handleStep(firstStep);
    return () => clearTimeout(timer);
  }, [firstStep, steps]);

  return firstStep.done ? firstStep.value : result;
}
