import {useEffect, useState} from 'react';

import {DURATIONS_MS} from '@app/theme/metrics';

import {useOverlay} from './overlay-context';
import {Portal} from './portal';
import {SheetView, type SheetViewProps} from './sheet-view';
import {useAndroidBack} from './use-android-back';

/**
 * A bottom sheet. The close button, the backdrop, a drag, Android's back button
 * and the app lock all call `onClose`, which sets `isVisible` to false.
 *
 * The content renders at the root: it has the app's contexts but not the
 * screen's, so pass navigation in as callbacks. Keep a field's text in the
 * state of a component inside the sheet, because props from outside arrive one
 * render late, which moves the cursor. The content unmounts once closed.
 */
export function Sheet(props: SheetViewProps) {
  const {isVisible, onClose} = props;
  const {isLocked} = useOverlay();
  // The last visible content stays on screen while the sheet slides out.
  const [shownProps, setShownProps] = useState<SheetViewProps | null>(null);
  const currentProps = isVisible ? props : shownProps;
  const nextShownProps = isLocked ? null : currentProps;
  if (nextShownProps !== shownProps) {
    setShownProps(nextShownProps);
  }

  useEffect(() => {
    if (isVisible) {
      return;
    }
    const timer = setTimeout(() => setShownProps(null), DURATIONS_MS.standard);
    return () => clearTimeout(timer);
  }, [isVisible]);

  useEffect(() => {
    if (isVisible && isLocked) {
      onClose();
    }
  }, [isLocked, isVisible, onClose]);

  useAndroidBack(isVisible && !isLocked, onClose);

  if (!shownProps) {
    return null;
  }
  return (
    <Portal isModal={isVisible}>
      <SheetView {...shownProps} isVisible={isVisible} />
    </Portal>
  );
}
