import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';

import {TokenIcon} from '@app/components/tokens/token-icon';
import {Button} from '@app/components/ui/button';
import {ButtonRow} from '@app/components/ui/button-row';
import {EmptyState} from '@app/components/ui/empty-state';
import {ErrorState} from '@app/components/ui/error-state';
import {Header} from '@app/components/ui/header';
import {IconButton} from '@app/components/ui/icon-button';
import {Screen} from '@app/components/ui/screen';
import {SkeletonList} from '@app/components/ui/skeleton-list';
import {TRX} from '@app/core/tokens/token';
import {useIsOnline} from '@app/hooks/use-is-online';
import {usePermissionCheck} from '@app/hooks/use-permission-check';
import {usePollingOptions} from '@app/hooks/use-polling-options';
import {getBalanceError, usePortfolio} from '@app/hooks/use-portfolio';
import {useSelectedAddress} from '@app/hooks/use-selected-address';
import {useStores} from '@app/hooks/use-stores';
import {
  type TokenQuery,
  useToken,
  useTokenClassifier,
} from '@app/hooks/use-token';
import {getLoadErrorMessage} from '@app/i18n/chain-error-message';
import {t} from '@app/i18n/i18n';
import type {RootScreenProps} from '@app/navigation/root-routes';
import {NetworkBadge} from '@app/screens/common/network-badge';
import {HistoryList} from '@app/screens/history/history-list';
import {TokenSheet} from '@app/screens/tokens/token-sheet';

import {AssetOverview} from './asset-overview';

const HEADER_ICON_SIZE = 24;

function TokenPlaceholder({token, error, refetch}: TokenQuery) {
  const isOnline = useIsOnline();
  if (token === null) {
    return (
      <EmptyState
        icon={FileQuestionMark}
        title={t('asset.notToken.title')}
        text={t('asset.notToken.text')}
      />
    );
  }
  if (isOnline && error === null) {
    return <SkeletonList tileShape="circle" />;
  }
  return (
    <ErrorState
      title={t('asset.loadFailed')}
      text={getLoadErrorMessage(error, isOnline)}
      onRetry={refetch}
    />
  );
}

export const AssetScreen = observer(
  ({navigation, route}: RootScreenProps<'Asset'>) => {
    const {tokenId} = route.params;
    const isOnline = useIsOnline();
    const {isMainnet} = useStores().network;
    const address = useSelectedAddress().base58;
    const {canSend} = usePermissionCheck(address);
    const portfolio = usePortfolio(address, usePollingOptions());
    const isStale = !isOnline || getBalanceError(portfolio, tokenId) !== null;
    const tokenQuery = useToken(tokenId);
    const {findToken} = useTokenClassifier();
    const token = tokenQuery.token ?? findToken(tokenId);
    const [isSheetVisible, setIsSheetVisible] = useState(false);

    if (token === undefined) {
      return (
        <Screen
          header={
            <Header
              title={t('tokens.unknownToken')}
              onBack={navigation.goBack}
            />
          }>
          <TokenPlaceholder {...tokenQuery} />
        </Screen>
      );
    }

    return (
      <Screen
        header={
          <Header
            title={token.symbol}
            badge={<NetworkBadge />}
            onBack={navigation.goBack}
            right={
              tokenId !== TRX.id && (
                <IconButton
                  icon={Ellipsis}
                  label={t('asset.details')}
                  onPress={() => setIsSheetVisible(true)}
                />
              )
            }>
            {/* An icon beside the network badge would push the title off centre. */}
            {isMainnet && <TokenIcon token={token} size={HEADER_ICON_SIZE} />}
          </Header>
        }
        layout="list"
        footer={
          <ButtonRow>
            <Button
              label={t('asset.receive')}
              variant="secondary"
              onPress={() => navigation.navigate('Receive')}
            />
            <Button
              label={t('asset.send')}
              isDisabled={!canSend || isStale}
              onPress={() => navigation.navigate('Send', {tokenId})}
            />
          </ButtonRow>
        }>
        <HistoryList
          filter={{type: 'asset', tokenId}}
          header={<AssetOverview token={token} portfolio={portfolio} />}
          isFailureExplained={isStale}
          onRefresh={portfolio.refetch}
        />
        <TokenSheet
          tokenId={isSheetVisible ? tokenId : null}
          onClose={() => setIsSheetVisible(false)}
        />
      </Screen>
    );
  },
);
