import {Linking} from 'react-native';
import Share from 'react-native-share';

import type {ExternalApps} from '@app/services/device/external-apps';

import type {NativeLifecycle} from './native-lifecycle';

export function createNativeExternalApps(
  lifecycle: NativeLifecycle,
): ExternalApps {
  return {
    async openUrl(url) {
      await Linking.openURL(url);
    },
    openSystemSettings: () => Linking.openSettings(),
    async shareText(text) {
      await lifecycle.runSystemDialog(() =>
        Share.open({message: text, failOnCancel: false}),
      );
    },
  };
}
