import type {RootScreenProps} from '@app/navigation/root-routes';
import {UnmountOnLock} from '@app/screens/lock/unmount-on-lock';

import {OnboardingNavigator} from './onboarding-navigator';

export function AddWalletScreen({
  navigation,
  route,
}: RootScreenProps<'AddWallet'>) {
  return (
    <UnmountOnLock>
      <OnboardingNavigator
        initialRouteName={
          route.params.method === 'create' ? 'BackupWarning' : 'Restore'
        }
        onWalletAdded={() => navigation.popTo('Tabs', {tab: 'home'})}
      />
    </UnmountOnLock>
  );
}
