import {millisecondsInDay} from 'date-fns/constants';

import {t} from '@app/i18n/i18n';
import {formatDeadline} from '@app/i18n/time-format';

import {OptionRow} from '../ui/option-row';
import {Panel} from '../ui/panel';
import {Sheet} from '../ui/sheet';
import {Text} from '../ui/text';

interface LockSheetProps {
  isVisible: boolean;
  optionDays: readonly number[];
  /** `null` is no lock. */
  lockDays: number | null;
  /** While it is `undefined`, the options show no expiry time. */
  headTimeMs: number | undefined;
  onChange: (lockDays: number | null) => void;
  onClose: () => void;
}

export function formatLockPeriod(lockDays: number | null): string {
  return lockDays === null
    ? t('staking.delegate.noLock')
    : t('staking.dayCount', {count: lockDays});
}

export function LockSheet({
  isVisible,
  optionDays,
  lockDays,
  headTimeMs,
  onChange,
  onClose,
}: LockSheetProps) {
  const title = t('staking.delegate.lockTitle');

  function describeOption(days: number | null): string | undefined {
    if (days === null) {
      return t('staking.delegate.noLockText');
    }
    return headTimeMs === undefined
      ? undefined
      : t('staking.delegate.lockEnd', {
          time: formatDeadline(headTimeMs + days * millisecondsInDay),
        });
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <Text color="textSecondary">{t('staking.delegate.lockText')}</Text>
      <Panel padding="rows" role="radiogroup" aria-label={title}>
        {[null, ...optionDays].map(days => (
          <OptionRow
            key={days ?? 'none'}
            title={formatLockPeriod(days)}
            description={describeOption(days)}
            isSelected={days === lockDays}
            onPress={() => {
              onChange(days);
              onClose();
            }}
          />
        ))}
      </Panel>
    </Sheet>
  );
}
