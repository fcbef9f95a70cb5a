import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';

/**
 * Dismisses a keyboard that is open on mount, and returns true from the moment
 * it has closed. `KeyboardAvoidingView` ignores a keyboard that opened before
 * it mounted, so its content must wait for this.
 */
export function useKeyboardDismissal(): boolean {
  const [isDismissed, setIsDismissed] = useState(() => !Keyboard.isVisible());

  useEffect(() => {
    if (!Keyboard.isVisible()) {
      setIsDismissed(true);
      return;
    }
    const subscription = Keyboard.addListener('keyboardDidHide', () =>
      setIsDismissed(true),
    );
    Keyboard.dismiss();
    return () => subscription.remove();
  }, []);

  return isDismissed;
}
