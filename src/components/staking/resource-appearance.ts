import type {LucideIcon} from 'lucide-react-native';
import Gauge from 'lucide-react-native/icons/gauge';
import Zap from 'lucide-react-native/icons/zap';

import type {Resource} from '@app/core/chain/account';
import type {ColorToken} from '@app/theme/colors';

export const RESOURCE_APPEARANCE: Record<
  Resource,
  {icon: LucideIcon; color: ColorToken}
> = {
  energy: {icon: Zap, color: 'chartPrimary'},
  bandwidth: {icon: Gauge, color: 'chartSecondary'},
};
