import {View} from 'react-native';

import {t} from '@app/i18n/i18n';

import {OptionRow} from '../ui/option-row';
import {Sheet} from '../ui/sheet';
import {Text} from '../ui/text';

interface LockSheetProps {
  isVisible: boolean;
  optionDays: readonly number[];
  /** `null` is no lock. */
  lockDays: number | null;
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
  onChange,
  onClose,
}: LockSheetProps) {
  const title = t('staking.delegate.lockTitle');
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <Text color="textSecondary">{t('staking.delegate.lockText')}</Text>
      <View role="radiogroup" aria-label={title}>
        {[null, ...optionDays].map(days => (
          <OptionRow
            key={days ?? 'none'}
            title={formatLockPeriod(days)}
            description={
              days === null ? t('staking.delegate.noLockText') : undefined
            }
            isSelected={days === lockDays}
            onPress={() => {
              onChange(days);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
