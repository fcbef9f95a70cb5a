import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';

import {formatInteger} from '@app/core/amount-format';
import {parseCount} from '@app/core/staking/count-input';
import {MAX_DAILY_TRANSFER_COUNT} from '@app/core/staking/planner';
import {t} from '@app/i18n/i18n';

import {IconButton} from '../ui/icon-button';
import {TextField} from '../ui/text-field';

interface TransferCountFieldProps {
  text: string;
  onChangeText: (text: string) => void;
}

/** The planner's transfers a day, typed or stepped. */
export function TransferCountField({
  text,
  onChangeText,
}: TransferCountFieldProps) {
  const count = parseCount(text) ?? 0n;

  return (
    <TextField
      label={t('staking.planner.question')}
      value={text}
      onChangeText={onChangeText}
      inputMode="numeric"
      enterKeyHint="done"
      maxLength={MAX_DAILY_TRANSFER_COUNT.toString().length}
      selectTextOnFocus
      error={
        count > 0n
          ? null
          : t('staking.planner.invalid', {
              limit: formatInteger(MAX_DAILY_TRANSFER_COUNT),
            })
      }
      trailing={
        <>
          <IconButton
            icon={Minus}
            label={t('staking.planner.fewer')}
            color="accent"
            isDisabled={count <= 1n}
            onPress={() => onChangeText((count - 1n).toString())}
          />
          <IconButton
            icon={Plus}
            label={t('staking.planner.more')}
            color="accent"
            isDisabled={count >= MAX_DAILY_TRANSFER_COUNT}
            onPress={() => onChangeText((count + 1n).toString())}
          />
        </>
      }
    />
  );
}
