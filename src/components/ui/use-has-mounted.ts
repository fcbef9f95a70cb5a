import {startTransition, useEffect, useState} from 'react';

/** False in the first render, and true in a low-priority one after it. */
export function useHasMounted(): boolean {
  const [hasMounted, setHasMounted] = useState(false);
  useEffect(() => startTransition(() => setHasMounted(true)), []);
  return hasMounted;
}
