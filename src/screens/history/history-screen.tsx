import {observer} from 'mobx-react-lite';
import {useMemo, useState} from 'react';

import {AssetChips} from '@app/components/history/asset-chips';
import {DeferredContent} from '@app/components/ui/deferred-content';
import {Header} from '@app/components/ui/header';
import {Screen} from '@app/components/ui/screen';
import {listFilterTokens} from '@app/core/history/filter-tokens';
import {useHistorySources} from '@app/hooks/use-history';
import {useSelectedAddress} from '@app/hooks/use-selected-address';
import {t} from '@app/i18n/i18n';
import {NetworkBadge} from '@app/screens/common/network-badge';

import {HistoryList} from './history-list';

export const HistoryScreen = observer(() => {
  const sources = useHistorySources(useSelectedAddress().base58);
  const tokens = useMemo(() => listFilterTokens(sources), [sources]);
  const [selectedTokenId, setSelectedTokenId] = useState<string | null>(null);
  const tokenId = tokens.find(({id}) => id === selectedTokenId)?.id ?? null;
  return (
    <Screen
      isTabScreen
      layout="list"
      header={<Header title={t('history.title')} badge={<NetworkBadge />} />}>
      {tokens.length > 1 && (
        <AssetChips
          tokens={tokens}
          selectedTokenId={tokenId}
          onSelect={setSelectedTokenId}
        />
      )}
      <DeferredContent>
        <HistoryList
          filter={tokenId === null ? {type: 'all'} : {type: 'asset', tokenId}}
        />
      </DeferredContent>
    </Screen>
  );
});
