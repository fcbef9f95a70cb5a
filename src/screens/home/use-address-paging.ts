import {reaction} from 'mobx';
import {useCallback, useEffect, useRef, useState} from 'react';

import {useToast} from '@app/components/ui/use-toast';
import type {Wallet} from '@app/core/keys/wallet';
import {useStores} from '@app/hooks/use-stores';
import {t} from '@app/i18n/i18n';

/** The page of `wallet`'s cards. Turning to an address selects it, and a selection made elsewhere turns the page. */
export function useAddressPaging(wallet: Wallet, initialIndex: number) {
  const {wallets} = useStores();
  const {showToast} = useToast();
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const pendingSaveCount = useRef(0);

  /** Returns `null` once another wallet is selected. */
  const getSelectedIndex = useCallback(() => {
    const {selectedWallet, selectedAddress} = wallets;
    return selectedWallet?.id === wallet.id
      ? selectedWallet.addresses.findIndex(({id}) => id === selectedAddress?.id)
      : null;
  }, [wallet.id, wallets]);

  // The user may have turned another page by the time that the pager's own selection is saved.
  useEffect(
    () =>
      reaction(
        getSelectedIndex,
        index => {
          if (index !== null && pendingSaveCount.current === 0) {
            setPageIndex(index);
          }
        },
        {fireImmediately: true},
      ),
    [getSelectedIndex],
  );

  async function showAddress(addressId: string, index: number) {
    setPageIndex(index);
    pendingSaveCount.current += 1;
    try {
      await wallets.selectAddress(addressId);
    } catch {
      if (pendingSaveCount.current === 1) {
        setPageIndex(getSelectedIndex() ?? index);
      }
      showToast(t('common.saveFailed'), 'error');
    } finally {
      pendingSaveCount.current -= 1;
    }
  }

  function showPage(index: number) {
    const address = wallet.addresses[index];
    if (address) {
      void showAddress(address.id, index);
    } else {
      setPageIndex(index);
    }
  }

  return {pageIndex, showPage, showAddress};
}
