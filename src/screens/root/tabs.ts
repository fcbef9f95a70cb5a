import type {LucideIcon} from 'lucide-react-native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import History from 'lucide-react-native/icons/history';
import Layers from 'lucide-react-native/icons/layers';
import Settings from 'lucide-react-native/icons/settings';
import Wallet from 'lucide-react-native/icons/wallet';
import type {ComponentType} from 'react';

import type {TabName} from '@app/navigation/root-routes';
import {HistoryScreen} from '@app/screens/history/history-screen';
import {HomeScreen} from '@app/screens/home/home-screen';
import {InsightsScreen} from '@app/screens/insights/insights-screen';
import {SettingsScreen} from '@app/screens/settings/settings-screen';
import {StakingScreen} from '@app/screens/staking/staking-screen';

interface Tab {
  name: TabName;
  icon: LucideIcon;
  TabScreen: ComponentType;
}

/** In the tab bar's order. */
export const TABS: readonly Tab[] = [
  {name: 'home', icon: Wallet, TabScreen: HomeScreen},
  {name: 'history', icon: History, TabScreen: HistoryScreen},
  {name: 'staking', icon: Layers, TabScreen: StakingScreen},
  {name: 'insights', icon: ChartNoAxesColumn, TabScreen: InsightsScreen},
  {name: 'settings', icon: Settings, TabScreen: SettingsScreen},
];
