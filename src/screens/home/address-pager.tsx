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
import type {Wallet} from '@app/core/keys/wallet';
import {useStores} from '@app/hooks/use-stores';
import {getDefaultAddressName} from '@app/i18n/default-address-name';
import {t} from '@app/i18n/i18n';

import {AddressPage} from './address-page';
import {useAddressPaging} from './use-address-paging';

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
    const {pageIndex, showPage, showAddress} = useAddressPaging(
      wallet,
      selectedIndex,
    );

    const turnPage = (index: number) => {
      playHaptic('selection');
      showPage(index);
    };

    const addAddress = async () => {
      setIsAdding(true);
      try {
        const {id} = await wallets.addNextAddress(
          wallet.id,
          getDefaultAddressName,
        );
        await showAddress(id, addresses.length);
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
          onChange={turnPage}
          renderPage={renderPage}
        />
        <PageIndicator
          pageIndex={pageIndex}
          addressCount={addresses.length}
          onChange={turnPage}
        />
      </>
    );
  },
);
