import {Linking} from 'react-native';
import Share from 'react-native-share';

import type {ExternalApps} from '@app/services/device/external-apps';

export function createNativeExternalApps(): ExternalApps {
  return {
    async openUrl(url) {
      await Linking.openURL(url);
    },
    openSystemSettings: () => Linking.openSettings(),
    async shareText(text) {
      await Share.open({message: text, failOnCancel: false});
    },
  };
}
