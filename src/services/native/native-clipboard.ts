import NativeClipboard from '@react-native-clipboard/clipboard';

import type {Clipboard} from '@app/services/device/clipboard';

export function createNativeClipboard(): Clipboard {
  return {
    readText: () => NativeClipboard.getString(),
    writeText: text => NativeClipboard.setString(text),
  };
}
