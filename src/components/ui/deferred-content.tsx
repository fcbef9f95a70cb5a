import {type ReactNode, startTransition, useEffect, useState} from 'react';

/** Mounts `children` after the rest of the screen, so that its first frame lays out less. Use it only for the end of a screen. */
export function DeferredContent({children}: {children: ReactNode}) {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => startTransition(() => setIsMounted(true)), []);
  return isMounted ? children : null;
}
