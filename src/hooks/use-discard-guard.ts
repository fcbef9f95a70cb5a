import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {Keyboard} from 'react-native';

/** Holds back navigation from a form with unsaved changes. Spread `sheetProps` on a `ConfirmationSheet`. */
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

  return {
    leaveAfterSave() {
      isSaved.current = true;
      navigation.goBack();
    },
    sheetProps: {
      isVisible: leaveAction !== null,
      isDestructive: true,
      onConfirm: () => leaveAction && navigation.dispatch(leaveAction),
      onCancel: () => setLeaveAction(null),
    },
  };
}
