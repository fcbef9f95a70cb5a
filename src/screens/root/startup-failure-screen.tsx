import HardDrive from 'lucide-react-native/icons/hard-drive';
import {useState} from 'react';

import {EraseSheet} from '@app/components/lock/erase-sheet';
import {Button} from '@app/components/ui/button';
import {ErrorState} from '@app/components/ui/error-state';
import {OverlayProvider} from '@app/components/ui/overlay-provider';
import {Screen} from '@app/components/ui/screen';
import {t} from '@app/i18n/i18n';

/** Most failures are temporary, so erasing is offered only after this many retries. */
const RETRY_COUNT_BEFORE_ERASE = 3;

interface StartupFailureScreenProps {
  onRetry: () => void;
  onErase: () => Promise<void>;
}

export function StartupFailureScreen({
  onRetry,
  onErase,
}: StartupFailureScreenProps) {
  const [retryCount, setRetryCount] = useState(0);
  const [isEraseSheetVisible, setIsEraseSheetVisible] = useState(false);
  const closeEraseSheet = () => setIsEraseSheetVisible(false);

  return (
    <OverlayProvider isLocked={false}>
      <Screen
        footer={
          retryCount >= RETRY_COUNT_BEFORE_ERASE && (
            <Button
              label={t('lock.unreadable.link')}
              variant="text"
              size="small"
              onPress={() => setIsEraseSheetVisible(true)}
            />
          )
        }>
        <ErrorState
          icon={HardDrive}
          title={t('common.startupFailure.title')}
          text={t('common.startupFailure.text')}
          onRetry={() => {
            setRetryCount(retryCount + 1);
            onRetry();
          }}
        />
        <EraseSheet
          title={t('lock.unreadable.title')}
          text={t('lock.unreadable.text')}
          isVisible={isEraseSheetVisible}
          onClose={closeEraseSheet}
          onErase={() => onErase().then(closeEraseSheet)}
        />
      </Screen>
    </OverlayProvider>
  );
}
