import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';

import {Notice} from '@app/components/ui/notice';
import {useIsOnline} from '@app/hooks/use-is-online';
import {useServices} from '@app/hooks/use-services';
import {t} from '@app/i18n/i18n';
import {formatPastTime} from '@app/i18n/time-format';

interface IncompleteNoticeProps {
  startTimeMs: number;
  /** The last request for older transactions failed. */
  hasFailed: boolean;
  onRetry: () => void;
}

/** Says how far back the figures go while the period is only partly loaded. */
export function IncompleteNotice({
  startTimeMs,
  hasFailed,
  onRetry,
}: IncompleteNoticeProps) {
  const {clock} = useServices();
  const isOnline = useIsOnline();
  const text = t('insights.incomplete.text', {
    time: formatPastTime(startTimeMs, clock.getWallTimeMs()),
  });
  if (!isOnline) {
    return (
      <Notice
        tone="warning"
        icon={CloudOff}
        title={t('insights.incomplete.offline')}
        text={text}
      />
    );
  }
  if (hasFailed) {
    return (
      <Notice
        tone="error"
        title={t('insights.incomplete.failed')}
        text={text}
        action={{label: t('common.retry'), onPress: onRetry}}
      />
    );
  }
  return (
    <Notice
      icon={Hourglass}
      title={t('insights.incomplete.loading')}
      text={text}
    />
  );
}
