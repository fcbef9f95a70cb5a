import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';

import {OverlayProvider} from '@app/components/ui/overlay-provider';
import {useStores} from '@app/hooks/use-stores';

import {MainNavigator} from './main-navigator';

export const SessionScreen = observer(() => {
  const {session} = useStores();
  useEffect(() => session.subscribeToLifecycle(), [session]);
  return (
    <OverlayProvider isLocked={session.status === 'locked'}>
      {session.status === 'unlocked' && <MainNavigator />}
    </OverlayProvider>
  );
});
