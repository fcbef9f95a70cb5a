import type {LucideIcon} from 'lucide-react-native';
import Wallet from 'lucide-react-native/icons/wallet';
import type {ComponentType} from 'react';

import type {TabName} from '@app/navigation/root-routes';
import {HomeScreen} from '@app/screens/home/home-screen';

interface Tab {
  name: TabName;
  icon: LucideIcon;
  TabScreen: ComponentType;
}

/** In the tab bar's order: home, history, staking, insights, settings. */
export const TABS: readonly Tab[] = [
  {name: 'home', icon: Wallet, TabScreen: HomeScreen},
];
