import type {LucideIcon} from 'lucide-react-native';

import {Illustration} from './illustration';
import {StateMessage, type StateMessageProps} from './state-message';
import {useIsCompactHeight} from './use-is-compact-height';

interface EmptyStateProps extends Omit<StateMessageProps, 'illustration'> {
  /** The glyph in the illustration. The default is a sprout. */
  icon?: LucideIcon;
}

/** Says that there is nothing yet, and what to do next. */
export function EmptyState({icon, ...messageProps}: EmptyStateProps) {
  const width = useIsCompactHeight() ? 140 : 200;
  return (
    <StateMessage
      {...messageProps}
      illustration={<Illustration name="empty" icon={icon} width={width} />}
    />
  );
}
