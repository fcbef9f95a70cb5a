import ChevronRight from 'lucide-react-native/icons/chevron-right';

import {ActionRow} from './action-row';
import {Icon} from '../ui/icon';
import {Touchable} from '../ui/touchable';

interface LinkRowProps {
  title: string;
  subtitle: string;
  onPress: () => void;
}

export function LinkRow({title, subtitle, onPress}: LinkRowProps) {
  return (
    <Touchable onPress={() => onPress()}>
      <ActionRow
        title={title}
        subtitle={subtitle}
        icon={<Icon icon={ChevronRight} color="textSecondary" size={18} />}
      />
    </Touchable>
  );
}
