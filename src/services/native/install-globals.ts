// docs/release.md lists each global and the code that needs it.
import './install-text-decoder';

import {install as installBufferAndCrypto} from 'react-native-quick-crypto';

installBufferAndCrypto();
