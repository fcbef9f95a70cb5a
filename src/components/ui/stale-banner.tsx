import CloudOff from 'lucide-react-native/icons/cloud-off';

import {t} from '@app/i18n/i18n';
import {formatUpdatedTime} from '@app/i18n/time-format';

import {Notice} from './notice';

interface StaleBannerProps {
  /** A full sentence, such as `t('common.offline')`. */
  reason: string;
  updatedTimeMs: number;
  nowMs: number;
  onRetry?: () => void;
}

/** Sits above cached data: "You're offline. Updated 09:12". */
export function StaleBanner({
  reason,
  updatedTimeMs,
  nowMs,
  onRetry,
}: StaleBannerProps) {
  return (
    <Notice
      icon={CloudOff}
      text={`${reason} ${formatUpdatedTime(updatedTimeMs, nowMs)}`}
      action={onRetry && {label: t('common.retry'), onPress: onRetry}}
    />
  );
}
