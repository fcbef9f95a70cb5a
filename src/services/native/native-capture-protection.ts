import {
  CaptureEventType,
  CaptureProtection as NativeCaptureProtection,
} from 'react-native-capture-protection';

import type {AppLifecycle} from '@app/services/device/app-lifecycle';
import type {CaptureProtection} from '@app/services/device/capture-protection';
import commonStrings from '@assets/locales/en/common.json';

/** iOS covers the display with this native view for as long as it is recorded or mirrored. */
const RECORDING_COVER = {
  text: commonStrings.recordingBlocked,
  textColor: '#FFFFFF',
  backgroundColor: '#181C1A',
} as const;

/** MainActivity and AppDelegate protect the app switcher, also while capture is allowed. */
export function createNativeCaptureProtection(
  lifecycle: AppLifecycle,
): CaptureProtection {
  const activeBlocks = new Set<symbol>();

  async function applyProtection() {
    try {
      await (activeBlocks.size > 0
        ? NativeCaptureProtection.prevent({
            screenshot: true,
            record: RECORDING_COVER,
          })
        : NativeCaptureProtection.allow({screenshot: true, record: true}));
    } catch {
      // Android rejects while it has no activity. The return to the foreground applies the protection.
    }
  }

  // A recreated or resumed Android activity may have lost FLAG_SECURE.
  lifecycle.subscribe(state => {
    if (state !== 'background' && activeBlocks.size > 0) {
      void applyProtection();
    }
  });

  return {
    blockCapture() {
      const block = Symbol();
      activeBlocks.add(block);
      void applyProtection();
      return () => {
        activeBlocks.delete(block);
        void applyProtection();
      };
    },
    subscribeToCapture(listener) {
      const subscription = NativeCaptureProtection.addListener(eventType => {
        if (
          eventType === CaptureEventType.CAPTURED ||
          eventType === CaptureEventType.RECORDING
        ) {
          listener();
        }
      });
      return () => subscription?.remove();
    },
  };
}
