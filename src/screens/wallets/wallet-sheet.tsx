import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';

import {AddressText} from '@app/components/ui/address-text';
import {Sheet} from '@app/components/ui/sheet';
import {useToast} from '@app/components/ui/use-toast';
import {DeleteWalletForm} from '@app/components/wallets/delete-wallet-form';
import {RenameForm} from '@app/components/wallets/rename-form';
import {WalletMenu} from '@app/components/wallets/wallet-menu';
import type {Wallet, WalletAddress} from '@app/core/keys/wallet';
import {useAuthentication} from '@app/hooks/use-authentication';
import {useStores} from '@app/hooks/use-stores';
import {t} from '@app/i18n/i18n';

export type WalletSheetPage =
  | {kind: 'menu' | 'renameWallet' | 'delete'; wallet: Wallet}
  | {kind: 'renameAddress'; address: WalletAddress};

interface WalletSheetProps {
  /** `null` closes the sheet. */
  page: WalletSheetPage | null;
  onChange: (page: WalletSheetPage | null) => void;
}

function getPageTitle(page: WalletSheetPage): string {
  switch (page.kind) {
    case 'menu':
      return page.wallet.name;
    case 'renameWallet':
      return t('wallets.menu.rename');
    case 'renameAddress':
      return t('wallets.rename.addressTitle');
    case 'delete':
      return t('wallets.delete.title', {name: page.wallet.name});
  }
}

/** A wallet's menu, and the forms that rename and delete. */
export const WalletSheet = observer(({page, onChange}: WalletSheetProps) => {
  const navigation = useNavigation();
  const {wallets} = useStores();
  const {authenticateUser} = useAuthentication();
  const {showToast} = useToast();
  const closeSheet = () => onChange(null);

  function revealPhrase({id}: Wallet) {
    closeSheet();
    navigation.navigate('RevealPhrase', {walletId: id});
  }

  async function deleteWallet({id, name}: Wallet) {
    closeSheet();
    const authorization = await authenticateUser({
      reason: t('wallets.delete.reason', {name}),
    });
    if (authorization === null) {
      return;
    }
    try {
      await wallets.deleteWallet(id, authorization);
      showToast(t('wallets.delete.deleted', {name}));
    } catch {
      showToast(t('wallets.delete.failed'), 'error');
    }
  }

  return (
    <Sheet
      isVisible={page !== null}
      title={page ? getPageTitle(page) : ''}
      onClose={closeSheet}>
      {page?.kind === 'menu' && (
        <WalletMenu
          onRename={() => onChange({...page, kind: 'renameWallet'})}
          onReveal={() => revealPhrase(page.wallet)}
          onDelete={() => onChange({...page, kind: 'delete'})}
        />
      )}
      {page?.kind === 'renameWallet' && (
        <RenameForm
          currentName={page.wallet.name}
          onSave={name =>
            wallets.renameWallet(page.wallet.id, name).then(closeSheet)
          }
        />
      )}
      {page?.kind === 'renameAddress' && (
        <>
          <AddressText address={page.address.base58} color="textSecondary" />
          <RenameForm
            key={page.address.id}
            currentName={page.address.name}
            onSave={name =>
              wallets.renameAddress(page.address, name).then(closeSheet)
            }
          />
        </>
      )}
      {page?.kind === 'delete' && (
        <DeleteWalletForm
          wallet={page.wallet}
          isLastWallet={wallets.wallets.length === 1}
          onDelete={() => deleteWallet(page.wallet)}
          onReveal={() => revealPhrase(page.wallet)}
        />
      )}
    </Sheet>
  );
});
