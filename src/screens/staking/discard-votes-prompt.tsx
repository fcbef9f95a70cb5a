import {useIsFocused} from '@react-navigation/native';

import {ConfirmationSheet} from '@app/components/ui/confirmation-sheet';
import {useDiscardGuard} from '@app/hooks/use-discard-guard';
import {t} from '@app/i18n/i18n';

/** Asks before the user leaves the screen with votes that were not sent. */
export function DiscardVotesPrompt({hasChanges}: {hasChanges: boolean}) {
  // The review removes this screen once the vote is sent, when it is not focused.
  const {sheetProps} = useDiscardGuard(useIsFocused() && hasChanges);

  return (
    <ConfirmationSheet
      {...sheetProps}
      title={t('staking.vote.discard.title')}
      text={t('staking.vote.discard.text')}
      confirmLabel={t('staking.vote.discard.confirm')}
      cancelLabel={t('staking.vote.discard.cancel')}
    />
  );
}
