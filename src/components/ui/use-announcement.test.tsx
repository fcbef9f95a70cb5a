import {renderHook} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {OverlayProvider} from './overlay-provider';
import {useAnnouncement} from './use-announcement';

test('a message under the lock is not spoken', () => {
  renderHook(() => useAnnouncement('You have only 25 USDT.'), {
    wrapper: ({children}) => (
      <OverlayProvider isLocked>{children}</OverlayProvider>
    ),
  });

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
