import type {LucideIcon} from 'lucide-react-native';

import {t} from '@app/i18n/i18n';

import {Illustration} from './illustration';
import {StateMessage} from './state-message';
import {useAnnouncement} from './use-announcement';
import {useIsCompactHeight} from './use-is-compact-height';

interface ErrorStateProps {
  /** What failed. */
  title: string;
  /** The cause, and what to do next. */
  text: string;
  onRetry: () => void;
  isRetrying?: boolean;
  /** The glyph in the illustration. The default is a pulled plug. */
  icon?: LucideIcon;
}

/** Replaces content that failed to load and has no cached copy. */
export function ErrorState({
  title,
  text,
  onRetry,
  isRetrying,
  icon,
}: ErrorStateProps) {
  const width = useIsCompactHeight() ? 140 : 200;
  useAnnouncement(`${title}. ${text}`);
  return (
    <StateMessage
      illustration={<Illustration name="error" icon={icon} width={width} />}
      title={title}
      text={text}
      action={{
        label: t('common.retry'),
        onPress: onRetry,
        isLoading: isRetrying,
      }}
    />
  );
}
