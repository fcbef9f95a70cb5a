import type {LucideIcon} from 'lucide-react-native';
import type {ComponentType} from 'react';

import type {TabName} from '@app/navigation/root-routes';

interface Tab {
  name: TabName;
  icon: LucideIcon;
  TabScreen: ComponentType;
}

/** In the tab bar's order: home, history, staking, insights, settings. */
export const TABS: readonly Tab[] = [];
