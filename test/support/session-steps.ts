import type {NavigationProp} from '@react-navigation/native';
import {act, screen} from '@testing-library/react-native';

import type {RootRoutes} from '@app/navigation/root-routes';
import {TabsScreen} from '@app/screens/root/tabs-screen';
import type {FakeDevice} from '@dev/fakes/fake-device';
import {createFakeEnvironment} from '@dev/fakes/fake-services';
import {seedWallet} from '@dev/seed-wallet';

import {advanceTime} from './render-app';

const AUTO_LOCK_MS = 60_000;

export async function createSeededEnvironment() {
  const environment = createFakeEnvironment();
  const wallet = await seedWallet(environment.services);
  return {...environment, wallet};
}

export function getRootNavigation(): NavigationProp<RootRoutes> {
  return screen.UNSAFE_getByType(TabsScreen).props.navigation;
}

export async function triggerAutoLock(device: FakeDevice) {
  act(() => device.lifecycle.setValue('background'));
  device.clock.advanceTime(AUTO_LOCK_MS);
  act(() => device.lifecycle.setValue('active'));
  await advanceTime();
}
