import {
  type NavigationAction,
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useState} from 'react';

import {ConfirmationSheet} from '@app/components/ui/confirmation-sheet';
import {t} from '@app/i18n/i18n';

/** Asks before the user leaves the screen with votes that were not sent. */
export function DiscardVotesPrompt({hasChanges}: {hasChanges: boolean}) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );

  // The review removes this screen once the vote is sent, when it is not focused.
  usePreventRemove(useIsFocused() && hasChanges, ({data}) =>
    setPendingAction(data.action),
  );

  function discardChanges() {
    setPendingAction(null);
    if (pendingAction) {
      navigation.dispatch(pendingAction);
    }
  }

  return (
    <ConfirmationSheet
      isVisible={pendingAction !== null}
      title={t('staking.vote.discard.title')}
      text={t('staking.vote.discard.text')}
      confirmLabel={t('staking.vote.discard.confirm')}
      cancelLabel={t('staking.vote.discard.cancel')}
      isDestructive
      onConfirm={discardChanges}
      onCancel={() => setPendingAction(null)}
    />
  );
}
