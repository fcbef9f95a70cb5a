import {NativeModules} from 'react-native';

/** The native `open`, which resolves `{success: false}` after a cancellation. */
export const mockOpenShareSheet = jest.fn();

// Import this file before the library, which reads its native module when it loads.
NativeModules.RNShare = {getConstants: () => ({}), open: mockOpenShareSheet};
