import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {Badge} from '@app/components/ui/badge';
import {Button} from '@app/components/ui/button';
import {Header} from '@app/components/ui/header';
import {List} from '@app/components/ui/list';
import {ListRow} from '@app/components/ui/list-row';
import {Screen} from '@app/components/ui/screen';
import {WalletThumbnail} from '@app/components/ui/wallet-thumbnail';
import {shortenAddress} from '@app/core/address';
import type {WalletAddress} from '@app/core/keys/wallet';
import {useAddressScan} from '@app/hooks/use-address-scan';
import {useStores} from '@app/hooks/use-stores';
import {t} from '@app/i18n/i18n';
import type {RootScreenProps} from '@app/navigation/root-routes';
import {NetworkBadge} from '@app/screens/common/network-badge';
import {SPACING} from '@app/theme/metrics';

import {ScanSummary} from './scan-summary';

export const AddressScanScreen = observer(
  ({navigation, route}: RootScreenProps<'AddressScan'>) => {
    const {walletId} = route.params;
    const wallet = useStores().wallets.findWallet(walletId);
    if (wallet === null) {
      throw new Error(`walletId ${walletId} does not exist`);
    }
    const [initialAddresses] = useState(wallet.addresses);
    const {state, progress, cancelScan, resumeScan} = useAddressScan(walletId);
    const {status} = state;

    const activeAddresses = wallet.addresses.filter(({index}) =>
      progress.activeIndices.includes(index),
    );
    const isNew = (address: WalletAddress) =>
      !initialAddresses.some(({id}) => id === address.id);
    const renderBadge = (address: WalletAddress) =>
      progress.changedPermissionIndices.includes(address.index) ? (
        <Badge label={t('checks.permissions.scan.badge')} tone="error" />
      ) : (
        isNew(address) && <Badge label={t('wallets.scan.new')} tone="success" />
      );
    const canResume = status === 'failed' || status === 'cancelled';

    return (
      <Screen
        layout="list"
        header={
          <Header
            title={t('wallets.scan.title')}
            badge={<NetworkBadge />}
            onBack={navigation.goBack}
          />
        }
        footer={
          <>
            {canResume && (
              <Button
                label={t(
                  status === 'failed' ? 'common.retry' : 'wallets.scan.resume',
                )}
                onPress={resumeScan}
              />
            )}
            {status === 'running' ? (
              <Button
                label={t('common.cancel')}
                variant="secondary"
                onPress={cancelScan}
              />
            ) : (
              <Button
                label={t('common.done')}
                variant={canResume ? 'text' : 'primary'}
                onPress={navigation.goBack}
              />
            )}
          </>
        }>
        <List
          data={activeAddresses}
          keyExtractor={({id}) => id}
          renderItem={({item: address}) => (
            <ListRow
              tile={<WalletThumbnail colorIndex={wallet.colorIndex} />}
              title={address.name}
              subtitle={shortenAddress(address.base58)}
              trailing={renderBadge(address)}
            />
          )}
          ListHeaderComponent={
            <ScanSummary
              state={state}
              progress={progress}
              walletName={wallet.name}
              addedCount={activeAddresses.filter(isNew).length}
            />
          }
          contentContainerStyle={styles.list}
        />
      </Screen>
    );
  },
);

const styles = StyleSheet.create({list: {paddingHorizontal: SPACING.gutter}});
