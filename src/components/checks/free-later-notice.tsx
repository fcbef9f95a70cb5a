import Clock from 'lucide-react-native/icons/clock';

import {t} from '@app/i18n/i18n';
import {formatDeadline} from '@app/i18n/time-format';

import {Notice} from '../ui/notice';

export function FreeLaterNotice({freeTimeMs}: {freeTimeMs: number}) {
  return (
    <Notice
      icon={Clock}
      text={t('checks.freeLater', {time: formatDeadline(freeTimeMs)})}
    />
  );
}
