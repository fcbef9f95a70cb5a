import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import {AddAddressCard} from '@app/components/home/add-address-card';
import {CardPager} from '@app/components/home/card-pager';
import {PageIndicator} from '@app/components/home/page-indicator';
import {useHaptics} from '@app/components/ui/native-ui-context';
import {useToast} from '@app/components/ui/use-toast';
import type {Wallet, WalletAddress} from '@app/core/keys/wallet';
import {useStores} from '@app/hooks/use-stores';
import {getDefaultAddressName} from '@app/i18n/default-address-name';
import {t} from '@app/i18n/i18n';

import {AddressPage} from './address-page';

interface AddressPagerProps {
  wallet: Wallet;
  selectedAddressId: string;
}

/** One page for each address of `wallet`, and a last page that adds one. Paging selects the address. */
export const AddressPager = observer(
  ({wallet, selectedAddressId}: AddressPagerProps) => {
    const {wallets} = useStores();
    const {showToast} = useToast();
    const playHaptic = useHaptics();
    const insets = useSafeAreaInsets();
    const pageWidth = useSafeAreaFrame().width - insets.left - insets.right;
    const {addresses} = wallet;
    const selectedIndex = addresses.findIndex(
      ({id}) => id === selectedAddressId,
    );

    const [isAdding, setIsAdding] = useState(false);
    const [pageIndex, setPageIndex] = useState(selectedIndex);
    const [followedIndex, setFollowedIndex] = useState(selectedIndex);
    if (selectedIndex !== followedIndex) {
      setFollowedIndex(selectedIndex);
      setPageIndex(selectedIndex);
    }

    const selectAddress = (address: WalletAddress) =>
      wallets.selectAddress(address.id).catch(() => {
        setPageIndex(selectedIndex);
        showToast(t('common.saveFailed'), 'error');
      });

    const showPage = (index: number) => {
      playHaptic('selection');
      setPageIndex(index);
      const address = addresses[index];
      if (address) {
        void selectAddress(address);
      }
    };

    const addAddress = async () => {
      setIsAdding(true);
      try {
        await selectAddress(
          await wallets.addNextAddress(wallet.id, getDefaultAddressName),
        );
      } catch {
        showToast(t('home.addAddress.failure'), 'error');
      } finally {
        setIsAdding(false);
      }
    };

    const renderPage = (index: number, isInteractive: boolean) => {
      const address = addresses[index];
      return address ? (
        <AddressPage
          isEnabled={isInteractive && index === selectedIndex}
          address={address}
          colorIndex={wallet.colorIndex}
        />
      ) : (
        <AddAddressCard
          isAdding={isAdding}
          isDisabled={!isInteractive}
          onAdd={addAddress}
        />
      );
    };

    return (
      <>
        <CardPager
          pageCount={addresses.length + 1}
          pageIndex={pageIndex}
          pageWidth={pageWidth}
          onChange={showPage}
          renderPage={renderPage}
        />
        <PageIndicator
          pageIndex={pageIndex}
          addressCount={addresses.length}
          onChange={showPage}
        />
      </>
    );
  },
);
