import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {OverlayProvider} from '@app/components/ui/overlay-provider';
import type {HistoryEntry} from '@app/core/history/history-entry';
import {renderComponent} from '@test/support/render-component';

import {useStatusFeedback} from './use-status-feedback';

function StatusFeedback({status}: {status: HistoryEntry['status']}) {
  useStatusFeedback(status);
  return null;
}

function createTree(status: HistoryEntry['status'], isLocked: boolean) {
  return (
    <OverlayProvider isLocked={isLocked}>
      <StatusFeedback status={status} />
    </OverlayProvider>
  );
}

test('a status that settles under the lock is announced only after unlocking', () => {
  renderComponent(createTree('pending', true));

  screen.rerender(createTree('confirmed', true));
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();

  screen.rerender(createTree('confirmed', false));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Confirmed',
  );
});
