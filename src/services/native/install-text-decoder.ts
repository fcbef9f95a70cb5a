import {TextDecoder} from '@exodus/bytes/encoding-lite.js';

// React Native provides no TextDecoder. This one implements `fatal`, so invalid UTF-8 throws.
Object.assign(globalThis, {TextDecoder});
