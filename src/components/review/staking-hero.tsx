import type {LucideIcon} from 'lucide-react-native';

import {ReviewHero} from './review-hero';
import {IconTile} from '../ui/icon-tile';

interface StakingHeroProps {
  icon: LucideIcon;
  /** `null` until the node has supplied the amount. */
  amountText: string | null;
  description: string;
}

export function StakingHero({icon, amountText, description}: StakingHeroProps) {
  return (
    <ReviewHero
      renderIcon={size => (
        <IconTile icon={icon} tone="success" shape="circle" size={size} />
      )}
      title={amountText ?? '—'}
      subtitle={description}
    />
  );
}
