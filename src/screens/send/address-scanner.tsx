import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState, useSyncExternalStore} from 'react';
import {Keyboard} from 'react-native';

import {ScannerView} from '@app/components/send/scanner-view';
import {useHaptics} from '@app/components/ui/native-ui-context';
import {useOverlay} from '@app/components/ui/overlay-context';
import {Portal} from '@app/components/ui/portal';
import {useAndroidBack} from '@app/components/ui/use-android-back';
import type {PaymentRequest} from '@app/core/payment-request';
import {
  type RecipientInput,
  parseRecipientInput,
} from '@app/core/recipients/recipient-input';
import {useCameraPermission} from '@app/hooks/use-camera-permission';
import {useClipboardReader} from '@app/hooks/use-clipboard-reader';
import {useServices} from '@app/hooks/use-services';
import {t} from '@app/i18n/i18n';
import {getRecipientInputError} from '@app/i18n/recipient-error-message';

interface AddressScannerProps {
  /** Returns the message for a valid request that this form cannot accept, or `null`. */
  getRequestError: (request: PaymentRequest) => string | null;
  /** Receives an accepted address, and is followed by `onClose`. */
  onInput: (input: RecipientInput) => void;
  onClose: () => void;
}

/** Covers the screen while it is mounted. A payload is only parsed, never opened. */
export function AddressScanner({
  getRequestError,
  onInput,
  onClose,
}: AddressScannerProps) {
  const {externalApps, lifecycle} = useServices();
  const {isLocked, showToast} = useOverlay();
  const playHaptic = useHaptics();
  const readClipboard = useClipboardReader();
  const permission = useCameraPermission();
  const isVisible = useIsFocused() && !isLocked;
  const isAppActive =
    useSyncExternalStore(lifecycle.subscribe, lifecycle.getValue) === 'active';
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [error, setError] = useState<string | null>(null);

  useEffect(() => Keyboard.dismiss(), []);
  useAndroidBack(isVisible, onClose);

  const submitText = (text: string) => {
    const input = parseRecipientInput(text, 'pasted');
    const message = getRecipientInputError(input, getRequestError);
    playHaptic(message === null ? 'success' : 'error');
    setError(message);
    if (message === null) {
      onInput(input);
      onClose();
    }
  };

  const openSettings = () =>
    externalApps
      .openSystemSettings()
      .catch(() => showToast(t('send.scanner.settingsFailed'), 'error'));

  if (!isVisible) {
    return null;
  }
  return (
    <Portal isModal>
      <ScannerView
        permission={hasCameraFailed ? 'unavailable' : permission}
        isCameraActive={isAppActive && error === null}
        error={error}
        onScan={submitText}
        onCameraError={() => setHasCameraFailed(true)}
        onScanAgain={() => setError(null)}
        onPaste={async () => submitText(await readClipboard())}
        onOpenSettings={openSettings}
        onClose={onClose}
      />
    </Portal>
  );
}
