import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';

import {ConfirmationSheet} from '@app/components/ui/confirmation-sheet';
import {useIsScreenActive} from '@app/hooks/use-is-screen-active';
import {useStores} from '@app/hooks/use-stores';
import {t} from '@app/i18n/i18n';

/** Offers the scan once, after a restore. */
export const ScanOfferSheet = observer(() => {
  const navigation = useNavigation();
  const {wallets} = useStores();
  const isScreenActive = useIsScreenActive();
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
    />
  );
});
