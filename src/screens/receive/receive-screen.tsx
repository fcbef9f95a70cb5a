import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import {observer} from 'mobx-react-lite';

import {PermissionNotice} from '@app/components/checks/permission-notice';
import {ReceiveCard} from '@app/components/receive/receive-card';
import {Button} from '@app/components/ui/button';
import {ButtonRow} from '@app/components/ui/button-row';
import {ErrorState} from '@app/components/ui/error-state';
import {Header} from '@app/components/ui/header';
import {Notice} from '@app/components/ui/notice';
import {Screen} from '@app/components/ui/screen';
import {useToast} from '@app/components/ui/use-toast';
import {useAccount} from '@app/hooks/use-account';
import {useAddressVerification} from '@app/hooks/use-address-verification';
import {useIsOnline} from '@app/hooks/use-is-online';
import {usePermissionCheck} from '@app/hooks/use-permission-check';
import {useSelectedAddress} from '@app/hooks/use-selected-address';
import {useServices} from '@app/hooks/use-services';
import {useStores} from '@app/hooks/use-stores';
import {t} from '@app/i18n/i18n';
import type {RootScreenProps} from '@app/navigation/root-routes';
import {NetworkBadge} from '@app/screens/common/network-badge';
import {useAddressCopier} from '@app/screens/common/use-address-copier';

export const ReceiveScreen = observer(
  ({navigation}: RootScreenProps<'Receive'>) => {
    const {externalApps} = useServices();
    const copyAddress = useAddressCopier();
    const {network, wallets} = useStores();
    const {showToast} = useToast();
    const address = useSelectedAddress();
    const {status, retry} = useAddressVerification(address);
    const {data: account, error} = useAccount(address.base58);
    const permissions = usePermissionCheck(address.base58);
    const isOnline = useIsOnline();
    const hasCheckFailed =
      error !== null || (!isOnline && account === undefined);

    const shareAddress = () =>
      externalApps
        .shareText(address.base58)
        .catch(() => showToast(t('receive.shareFailure'), 'error'));

    const header = (
      <Header
        title={t('receive.title')}
        badge={<NetworkBadge />}
        onClose={navigation.goBack}
      />
    );
    if (status === 'mismatch' || status === 'unreadable') {
      return (
        <Screen
          header={header}
          footer={
            status === 'mismatch' && (
              <Button
                label={t('receive.mismatch.action')}
                onPress={() => navigation.replace('Wallets')}
              />
            )
          }>
          <ErrorState
            icon={ShieldAlert}
            title={t(`receive.${status}.title`)}
            text={t(`receive.${status}.text`)}
            onRetry={retry}
          />
        </Screen>
      );
    }

    const isVerified = status === 'verified';
    return (
      <Screen
        header={header}
        footer={
          <ButtonRow>
            <Button
              label={t('common.copy')}
              icon={Copy}
              variant="secondary"
              isDisabled={!isVerified}
              onPress={() => copyAddress(address.base58)}
            />
            <Button
              label={t('common.share')}
              icon={Share}
              isDisabled={!isVerified}
              onPress={shareAddress}
            />
          </ButtonRow>
        }>
        <PermissionNotice check={permissions} />
        {hasCheckFailed && <Notice text={t('checks.permissions.failed')} />}
        <ReceiveCard
          colorIndex={wallets.selectedWallet?.colorIndex ?? 0}
          name={address.name}
          address={isVerified ? address.base58 : null}
        />
        {permissions.canSend && (
          <Notice
            tone="warning"
            text={t(
              network.isMainnet ? 'receive.network' : 'receive.testNetwork',
            )}
          />
        )}
        {account === null && <Notice text={t('receive.notActivated')} />}
      </Screen>
    );
  },
);
