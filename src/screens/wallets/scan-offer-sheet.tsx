import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';

import {PermissionNotice} from '@app/components/checks/permission-notice';
import {ConfirmationSheet} from '@app/components/ui/confirmation-sheet';
import {useIsScreenActive} from '@app/hooks/use-is-screen-active';
import {usePermissionCheck} from '@app/hooks/use-permission-check';
import {useSelectedAddress} from '@app/hooks/use-selected-address';
import {useStores} from '@app/hooks/use-stores';
import {t} from '@app/i18n/i18n';

/** Offers the scan once, after a restore. It covers Home, so it repeats Home's permission notice. */
export const ScanOfferSheet = observer(() => {
  const navigation = useNavigation();
  const {wallets} = useStores();
  const isScreenActive = useIsScreenActive();
  const permissions = usePermissionCheck(useSelectedAddress().base58);
  const walletId = wallets.restoredWalletId;
  const dismissOffer = () => wallets.setRestoredWalletId(null);

  function startScan() {
    dismissOffer();
    if (walletId !== null) {
      navigation.navigate('AddressScan', {walletId});
    }
  }

  return (
    <ConfirmationSheet
      isVisible={isScreenActive && walletId !== null}
      title={t('wallets.scan.offer.title')}
      text={t('wallets.scan.offer.text')}
      confirmLabel={t('wallets.scan.title')}
      cancelLabel={t('wallets.scan.offer.decline')}
      onConfirm={startScan}
      onCancel={dismissOffer}
      notice={<PermissionNotice check={permissions} />}
    />
  );
});
