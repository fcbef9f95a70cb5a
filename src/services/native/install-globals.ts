import {TextDecoder} from '@exodus/bytes/encoding-lite.js';
import {install} from 'react-native-quick-crypto';

// docs/release.md lists each global and the code that needs it.
install();
Object.assign(globalThis, {TextDecoder});
