import type {LucideIcon} from 'lucide-react-native';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';

import type {BiometryType} from '@app/core/lock/biometry-type';

export const BIOMETRY_ICONS: Record<BiometryType, LucideIcon> = {
  faceId: ScanFace,
  touchId: FingerprintPattern,
  generic: FingerprintPattern,
};
