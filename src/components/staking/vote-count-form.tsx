import {useState} from 'react';

import {formatInteger} from '@app/core/amount-format';
import {parseCount} from '@app/core/staking/count-input';
import {t} from '@app/i18n/i18n';

import {Button} from '../ui/button';
import {ButtonRow} from '../ui/button-row';
import {TextField} from '../ui/text-field';

const MAX_INPUT_LENGTH = 15;

interface VoteCountFormProps {
  /** `undefined` if the user has not added this representative. */
  givenCount: bigint | undefined;
  /** The vote power that other representatives do not hold. */
  maxCount: bigint;
  onSave: (count: bigint) => void;
  onRemove: () => void;
}

export function VoteCountForm({
  givenCount,
  maxCount,
  onSave,
  onRemove,
}: VoteCountFormProps) {
  const [text, setText] = useState(givenCount ? givenCount.toString() : '');
  const count = parseCount(text);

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
        placeholder="0"
        selectTextOnFocus
        hint={t('staking.vote.sheet.hint', {number: formatInteger(maxCount)})}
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
        {givenCount !== undefined && (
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
