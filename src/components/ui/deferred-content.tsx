import type {ReactNode} from 'react';

import {useHasMounted} from './use-has-mounted';

/** Mounts `children` after the rest of the screen, so that its first frame lays out less. Use it only for the end of a screen. */
export function DeferredContent({children}: {children: ReactNode}) {
  return useHasMounted() ? children : null;
}
