import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';

import {AddressCard} from '@app/components/home/address-card';
import {CardBalance} from '@app/components/home/card-balance';
import {useToast} from '@app/components/ui/use-toast';
import type {WalletAddress} from '@app/core/keys/wallet';
import {useIsOnline} from '@app/hooks/use-is-online';
import {usePermissionCheck} from '@app/hooks/use-permission-check';
import {usePortfolio} from '@app/hooks/use-portfolio';
import {useServices} from '@app/hooks/use-services';
import {useStores} from '@app/hooks/use-stores';
import {t} from '@app/i18n/i18n';
import {useAddressCopier} from '@app/screens/common/use-address-copier';

import {getBalanceText} from './balance-text';

interface AddressPageProps {
  address: WalletAddress;
  colorIndex: number;
  /** True for the selected address's card at rest. */
  isEnabled: boolean;
}

/** Reads only the cache. `HomeScreen` requests the selected address's data. */
export const AddressPage = observer(
  ({address, colorIndex, isEnabled}: AddressPageProps) => {
    const navigation = useNavigation();
    const {clock} = useServices();
    const copyAddress = useAddressCopier();
    const {network, settings, wallets} = useStores();
    const {showToast} = useToast();
    const portfolio = usePortfolio(address.base58, {isCacheOnly: true});
    const {canSend, canStake} = usePermissionCheck(address.base58);
    const isOnline = useIsOnline();
    const isStale = !isOnline || portfolio.error !== null;
    const isNodeUsable = isOnline && portfolio.nodeError === null;

    // `isEnabled` comes from a deferred address, while each action opens the selected one.
    const canAct = isEnabled && wallets.selectedAddress?.id === address.id;

    // A copied address receives funds, so it needs the same check as on Receive.
    const copyVerifiedAddress = async () => {
      if (await wallets.verifyAddress(address).catch(() => false)) {
        copyAddress(address.base58);
      } else {
        showToast(t('receive.copyFailure'), 'error');
      }
    };

    const balanceText = getBalanceText(portfolio, {
      areBalancesHidden: settings.values.areBalancesHidden,
      isMainnet: network.isMainnet,
      isStale,
      nowMs: clock.getWallTimeMs(),
    });
    return (
      <AddressCard
        address={address}
        colorIndex={colorIndex}
        isEnabled={canAct}
        canSend={canSend && isNodeUsable}
        canStake={canStake && isNodeUsable}
        onCopy={copyVerifiedAddress}
        onSend={() => navigation.navigate('Send')}
        onReceive={() => navigation.navigate('Receive')}
        onStake={() => navigation.navigate('Tabs', {tab: 'staking'})}>
        <CardBalance text={balanceText} />
      </AddressCard>
    );
  },
);
