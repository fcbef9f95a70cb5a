import {useState} from 'react';

import {parseCount} from '@app/core/staking/count-input';
import {t} from '@app/i18n/i18n';
import {maskAmount} from '@app/i18n/mask-amount';
import {formatVoteBalance} from '@app/i18n/staking-text';

import {Button} from '../ui/button';
import {ButtonRow} from '../ui/button-row';
import {TextField} from '../ui/text-field';

const MAX_INPUT_LENGTH = 15;

interface VoteCountFormProps {
  /** `undefined` if the user has not added this representative. */
  allocatedCount: bigint | undefined;
  /** The vote power that other representatives do not hold. */
  maxCount: bigint;
  areBalancesHidden: boolean;
  onSave: (count: bigint) => void;
  onRemove: () => void;
}

export function VoteCountForm({
  allocatedCount,
  maxCount,
  areBalancesHidden,
  onSave,
  onRemove,
}: VoteCountFormProps) {
  const [text, setText] = useState(
    allocatedCount && !areBalancesHidden ? allocatedCount.toString() : '',
  );
  const count = parseCount(text);
  const hint =
    count !== null && count > maxCount
      ? t('staking.vote.sheet.excessHint', {
          number: formatVoteBalance(count - maxCount, areBalancesHidden),
        })
      : t('staking.vote.sheet.hint', {
          number: formatVoteBalance(maxCount, areBalancesHidden),
        });

  // A count above `maxCount` is accepted, so votes can be moved in any order. The total is checked on the list.
  const saveCount = () => {
    if (count !== null) {
      onSave(count);
    }
  };

  return (
    <>
      <TextField
        label={t('staking.vote.sheet.count')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveCount}
        inputMode="numeric"
        enterKeyHint="done"
        maxLength={MAX_INPUT_LENGTH}
        placeholder={maskAmount('0', areBalancesHidden)}
        selectTextOnFocus
        hint={hint}
        error={
          count === null && text !== '' ? t('staking.vote.sheet.invalid') : null
        }
        trailing={
          <Button
            label={t('send.amount.max')}
            variant="secondary"
            size="small"
            onPress={() => setText(maxCount.toString())}
          />
        }
      />
      <ButtonRow>
        {allocatedCount !== undefined && (
          <Button
            label={t('staking.vote.sheet.remove')}
            variant="destructive"
            onPress={onRemove}
          />
        )}
        <Button
          label={t('common.save')}
          isDisabled={count === null}
          onPress={saveCount}
        />
      </ButtonRow>
    </>
  );
}
