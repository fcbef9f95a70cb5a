import {DeviceEventEmitter, NativeModules} from 'react-native';

// Follows RNCNetInfo.mm, which reports no `isInternetReachable`. Import this file before the library.
NativeModules.RNCNetInfo = {
  addListener: jest.fn(),
  configure: jest.fn(),
  getCurrentState: async () => ({type: 'wifi', isConnected: true}),
  removeListeners: jest.fn(),
};

export function emitNetworkState(isConnected: boolean | null): void {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
    type: 'unknown',
    isConnected,
  });
}
