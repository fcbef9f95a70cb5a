import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {Keyboard} from 'react-native';

/** Prevents navigation away from a form with unsaved changes. Spread `sheetProps` on a `ConfirmationSheet`. */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, ({data: {action}}) => {
    Keyboard.dismiss();
    if (isSaved.current) {
      navigation.dispatch(action);
    } else {
      setLeaveAction(action);
    }
  });

  function discardChanges() {
    setLeaveAction(null);
    if (leaveAction) {
      navigation.dispatch(leaveAction);
    }
  }

  return {
    leaveAfterSave() {
      isSaved.current = true;
      navigation.goBack();
    },
    sheetProps: {
      isVisible: leaveAction !== null,
      isDestructive: true,
      onConfirm: discardChanges,
      onCancel: () => setLeaveAction(null),
    },
  };
}
