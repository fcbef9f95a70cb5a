import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import {observer} from 'mobx-react-lite';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '@app/components/ui/button';
import {EmptyState} from '@app/components/ui/empty-state';
import {Header} from '@app/components/ui/header';
import {IconButton} from '@app/components/ui/icon-button';
import {List} from '@app/components/ui/list';
import {ListPlaceholder} from '@app/components/ui/list-placeholder';
import {useHaptics} from '@app/components/ui/native-ui-context';
import {Screen} from '@app/components/ui/screen';
import {SearchField} from '@app/components/ui/search-field';
import {useToast} from '@app/components/ui/use-toast';
import {AddWalletSheet} from '@app/components/wallets/add-wallet-sheet';
import {WalletActions} from '@app/components/wallets/wallet-actions';
import {WalletHeading} from '@app/components/wallets/wallet-heading';
import {searchWallets} from '@app/core/keys/wallet-search';
import {useStores} from '@app/hooks/use-stores';
import {getDefaultAddressName} from '@app/i18n/default-address-name';
import {t} from '@app/i18n/i18n';
import type {RootScreenProps} from '@app/navigation/root-routes';
import {NetworkBadge} from '@app/screens/common/network-badge';
import {SPACING} from '@app/theme/metrics';

import {CachedAddressRow} from './cached-address-row';
import {TotalsCaption} from './totals-caption';
import {type WalletListItem, listWalletItems} from './wallet-list-items';
import {WalletSheet, type WalletSheetPage} from './wallet-sheet';

const MIN_SEARCHABLE_ADDRESS_COUNT = 12;

export const WalletsScreen = observer(
  ({navigation}: RootScreenProps<'Wallets'>) => {
    const {wallets: store} = useStores();
    const {showToast} = useToast();
    const playHaptic = useHaptics();
    const [searchText, setSearchText] = useState('');
    const [isAddingWallet, setIsAddingWallet] = useState(false);
    const [sheetPage, setSheetPage] = useState<WalletSheetPage | null>(null);

    const {wallets, addresses} = store;
    const isSearchable = addresses.length >= MIN_SEARCHABLE_ADDRESS_COUNT;
    const query = isSearchable ? searchText : '';
    const items = useMemo(
      () => listWalletItems(searchWallets(wallets, query)),
      [wallets, query],
    );
    const showSaveFailure = () => showToast(t('common.saveFailed'), 'error');

    function selectAddress(addressId: string) {
      playHaptic('selection');
      store
        .selectAddress(addressId)
        .then(() => navigation.popTo('Tabs', {tab: 'home'}), showSaveFailure);
    }

    function addAddress(walletId: string) {
      store
        .addNextAddress(walletId, getDefaultAddressName)
        .then(
          ({name}) => showToast(t('wallets.addressAdded', {name})),
          showSaveFailure,
        );
    }

    function renderItem({item}: {item: WalletListItem}) {
      // A search result lists only some addresses, and the deletion names them all.
      const wallet = store.findWallet(item.wallet.id) ?? item.wallet;
      switch (item.kind) {
        case 'heading':
          return (
            <WalletHeading
              wallet={wallet}
              onOpenMenu={() => setSheetPage({kind: 'menu', wallet})}
            />
          );
        case 'address':
          return (
            <CachedAddressRow
              address={item.address}
              colorIndex={wallet.colorIndex}
              isFirst={item.address === item.wallet.addresses[0]}
              onSelect={() => selectAddress(item.address.id)}
              onRename={() =>
                setSheetPage({kind: 'renameAddress', address: item.address})
              }
            />
          );
        case 'actions':
          return (
            <WalletActions
              walletName={wallet.name}
              onAddAddress={() => addAddress(wallet.id)}
              onScan={() =>
                navigation.navigate('AddressScan', {walletId: wallet.id})
              }
            />
          );
      }
    }

    return (
      <Screen
        layout="list"
        header={
          <Header
            title={t('wallets.title')}
            badge={<NetworkBadge />}
            onClose={navigation.goBack}
            right={
              <IconButton
                icon={Plus}
                label={t('wallets.add.title')}
                onPress={() => setIsAddingWallet(true)}
              />
            }
          />
        }
        footer={
          !isSearchable && (
            <Button
              label={t('wallets.add.title')}
              variant="secondary"
              onPress={() => setIsAddingWallet(true)}
            />
          )
        }>
        {isSearchable && (
          <View style={styles.search}>
            <SearchField
              label={t('wallets.search')}
              value={query}
              onChangeText={setSearchText}
            />
          </View>
        )}
        {items.length === 0 ? (
          <ListPlaceholder>
            <EmptyState
              icon={Search}
              title={t('wallets.noMatch.title')}
              text={t('wallets.noMatch.text')}
            />
          </ListPlaceholder>
        ) : (
          <List
            data={items}
            keyExtractor={({key}) => key}
            getItemType={({kind}) => kind}
            renderItem={renderItem}
            ListFooterComponent={<TotalsCaption />}
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.list}
          />
        )}
        <WalletSheet page={sheetPage} onChange={setSheetPage} />
        <AddWalletSheet
          isVisible={isAddingWallet}
          onSelect={method => {
            setIsAddingWallet(false);
            navigation.navigate('AddWallet', {method});
          }}
          onClose={() => setIsAddingWallet(false)}
        />
      </Screen>
    );
  },
);

const styles = StyleSheet.create({
  search: {paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm},
  list: {paddingHorizontal: SPACING.gutter},
});
