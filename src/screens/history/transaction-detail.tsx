import {useNavigation} from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Share from 'lucide-react-native/icons/share';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {observer} from 'mobx-react-lite';

import {TransactionHero} from '@app/components/history/transaction-hero';
import {TransactionNotice} from '@app/components/history/transaction-notice';
import {TransactionPanel} from '@app/components/history/transaction-panel';
import {Button} from '@app/components/ui/button';
import {Header} from '@app/components/ui/header';
import {IconButton} from '@app/components/ui/icon-button';
import {Notice} from '@app/components/ui/notice';
import {Screen} from '@app/components/ui/screen';
import {useToast} from '@app/components/ui/use-toast';
import {getExplorerTransactionUrl} from '@app/core/chain/network';
import {
  type HistoryEntry,
  getSavableAddress,
  getValuedAmount,
} from '@app/core/history/history-entry';
import type {TrackedTransaction} from '@app/core/transaction/tracked-transaction';
import {useLabeledAddresses} from '@app/hooks/use-address-label';
import {useFiat} from '@app/hooks/use-fiat';
import {useServices} from '@app/hooks/use-services';
import {useStores} from '@app/hooks/use-stores';
import {useWithdrawnAmount} from '@app/hooks/use-withdrawn-amount';
import {t} from '@app/i18n/i18n';
import {NetworkBadge} from '@app/screens/common/network-badge';

import {useFollowUpAction} from './use-follow-up-action';
import {useIsOverdue} from './use-is-overdue';
import {useStatusFeedback} from './use-status-feedback';

interface TransactionDetailProps {
  entry: HistoryEntry;
  tracked: TrackedTransaction | undefined;
}

export const TransactionDetail = observer(
  ({entry: listedEntry, tracked}: TransactionDetailProps) => {
    const navigation = useNavigation();
    const {clipboard, clock, externalApps} = useServices();
    const {network} = useStores();
    const {showToast} = useToast();
    const labeledAddresses = useLabeledAddresses();
    const fiat = useFiat({isCacheOnly: true});
    const {
      entry,
      error: amountError,
      refetch: refetchAmount,
    } = useWithdrawnAmount(listedEntry);
    const isOverdue = useIsOverdue(tracked);
    const followUpAction = useFollowUpAction(entry, tracked, isOverdue);
    useStatusFeedback(entry.status);

    const valuedAmount = getValuedAmount(entry);
    const savableAddress = getSavableAddress(entry);
    const isOnChain = entry.status !== 'expired';
    const explorerUrl = isOnChain
      ? getExplorerTransactionUrl(network.networkId, entry.txId)
      : null;

    const showOpenFailure = () =>
      showToast(t('history.detail.openFailed'), 'error');
    const shareTransaction = () =>
      externalApps.shareText(explorerUrl ?? entry.txId).catch(showOpenFailure);
    function copyHash() {
      clipboard.writeText(entry.txId);
      showToast(t('history.detail.hashCopied'));
    }

    return (
      <Screen
        header={
          <Header
            title={t('history.detail.title')}
            badge={<NetworkBadge />}
            onClose={() => navigation.goBack()}
            right={
              isOnChain && (
                <IconButton
                  icon={Share}
                  label={t('common.share')}
                  onPress={shareTransaction}
                />
              )
            }
          />
        }
        footer={
          <>
            {followUpAction && <Button {...followUpAction} />}
            {explorerUrl !== null && (
              <Button
                variant="secondary"
                label={t('history.detail.explorer')}
                icon={ArrowUpRight}
                iconPosition="end"
                onPress={() =>
                  externalApps.openUrl(explorerUrl).catch(showOpenFailure)
                }
              />
            )}
          </>
        }>
        <TransactionHero
          entry={entry}
          fiatText={
            valuedAmount &&
            fiat.formatValue(valuedAmount.tokenId, valuedAmount.amountBaseUnits)
          }
        />
        <TransactionNotice entry={entry} isOverdue={isOverdue} />
        {amountError && (
          <Notice
            text={t('history.detail.amountFailed')}
            action={{
              label: t('common.retry'),
              onPress: refetchAmount,
            }}
          />
        )}
        <TransactionPanel
          entry={entry}
          estimatedFeeSun={tracked?.estimatedFeeSun}
          labeledAddresses={labeledAddresses}
          nowMs={clock.getWallTimeMs()}
          onCopyHash={copyHash}
        />
        {savableAddress !== null && !labeledAddresses.has(savableAddress) && (
          <Button
            variant="text"
            size="medium"
            icon={UserPlus}
            label={t('history.detail.saveContact')}
            onPress={() =>
              navigation.navigate('Contacts', {newAddress: savableAddress})
            }
          />
        )}
      </Screen>
    );
  },
);
