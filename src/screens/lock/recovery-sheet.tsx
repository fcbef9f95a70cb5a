import {observer} from 'mobx-react-lite';
import {useState} from 'react';

import {Button} from '@app/components/ui/button';
import {Notice} from '@app/components/ui/notice';
import {Sheet} from '@app/components/ui/sheet';
import {useToast} from '@app/components/ui/use-toast';
import {useStores} from '@app/hooks/use-stores';
import {t} from '@app/i18n/i18n';

/** Tells the user what a launch repaired or found missing, once the app is not locked. */
export const RecoverySheet = observer(() => {
  const {recovery, session} = useStores();
  const {showToast} = useToast();
  const [isDismissed, setIsDismissed] = useState(false);
  const {
    damagedWalletCount,
    hasDamagedData,
    wereWalletsRebuilt,
    lostWalletNames,
  } = recovery;
  const hasReport =
    hasDamagedData ||
    wereWalletsRebuilt ||
    lostWalletNames.length > 0 ||
    damagedWalletCount > 0;

  function dismissReport() {
    setIsDismissed(true);
    recovery
      .dismissReport()
      .catch(() => showToast(t('common.saveFailed'), 'error'));
  }

  return (
    <Sheet
      isVisible={hasReport && !isDismissed && session.status !== 'locked'}
      onClose={dismissReport}
      title={t('lock.recovery.title')}
      footer={
        <Button label={t('lock.recovery.dismiss')} onPress={dismissReport} />
      }>
      {lostWalletNames.length > 0 && (
        <Notice
          tone="error"
          title={t('lock.recovery.lostTitle')}
          text={t('lock.recovery.lostText', {
            names: lostWalletNames
              .map(name => t('lock.recovery.lostName', {name}))
              .join(', '),
          })}
        />
      )}
      {damagedWalletCount > 0 && (
        <Notice
          tone="error"
          title={t('lock.recovery.damagedWalletTitle', {
            count: damagedWalletCount,
          })}
          text={t('lock.recovery.damagedWalletText')}
        />
      )}
      {wereWalletsRebuilt && (
        <Notice
          tone="success"
          title={t('lock.recovery.rebuiltTitle')}
          text={t('lock.recovery.rebuiltText')}
        />
      )}
      {hasDamagedData && (
        <Notice
          tone="warning"
          title={t('lock.recovery.damagedTitle')}
          text={t('lock.recovery.damagedText')}
        />
      )}
    </Sheet>
  );
});
