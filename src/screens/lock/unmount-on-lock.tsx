import {observer} from 'mobx-react-lite';
import type {ReactNode} from 'react';

import {useStores} from '@app/hooks/use-stores';

/** For a screen that holds a secret in its state: locking discards that state, and the screen starts again. */
export const UnmountOnLock = observer(({children}: {children: ReactNode}) => {
  return useStores().session.status === 'unlocked' ? <>{children}</> : null;
});
