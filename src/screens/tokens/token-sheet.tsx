import {observer} from 'mobx-react-lite';

import {TokenSummary} from '@app/components/tokens/token-summary';
import {TokenWarning} from '@app/components/tokens/token-warning';
import {Button} from '@app/components/ui/button';
import {Notice} from '@app/components/ui/notice';
import {Sheet} from '@app/components/ui/sheet';
import {SkeletonList} from '@app/components/ui/skeleton-list';
import {useToast} from '@app/components/ui/use-toast';
import type {ClassifiedToken} from '@app/core/tokens/token-classification';
import {useIsOnline} from '@app/hooks/use-is-online';
import {useStores} from '@app/hooks/use-stores';
import {useToken, useTokenClassifier} from '@app/hooks/use-token';
import {getChainErrorMessage} from '@app/i18n/chain-error-message';
import {t} from '@app/i18n/i18n';

import {TokenContract} from './token-contract';

interface VisibilityButtonProps {
  token: ClassifiedToken;
  onSaved: () => void;
}

function VisibilityButton({token, onSaved}: VisibilityButtonProps) {
  const {network, tokens} = useStores();
  const {showToast} = useToast();
  const {id, symbol, status, isHidden} = token;
  const toggleVisibility = async () => {
    try {
      await tokens.setOverride(
        network.networkId,
        id,
        isHidden ? 'show' : 'hide',
      );
      showToast(
        t(isHidden ? 'tokens.shownToast' : 'tokens.hiddenToast', {symbol}),
      );
      onSaved();
    } catch {
      showToast(t('common.saveFailed'), 'error');
    }
  };
  const showLabel = t(status === 'spam' ? 'tokens.showAnyway' : 'tokens.show');
  return (
    <Button
      label={isHidden ? showLabel : t('tokens.hide')}
      variant="secondary"
      onPress={toggleVisibility}
    />
  );
}

/** Asks the contract itself. Its answer enters the metadata cache, which replaces this view. */
const UnidentifiedToken = observer(({tokenId}: {tokenId: string}) => {
  const {token, error, refetch} = useToken(tokenId);
  const isOnline = useIsOnline();
  if (token === null) {
    return (
      <Notice
        title={t('asset.notToken.title')}
        text={t('asset.notToken.text')}
      />
    );
  }
  if (!isOnline) {
    return (
      <Notice
        title={t('tokens.unknownToken')}
        text={t('common.offlineAdvice')}
      />
    );
  }
  if (error) {
    return (
      <Notice
        tone="error"
        title={t('asset.loadFailed')}
        text={getChainErrorMessage(error)}
        action={{label: t('common.retry'), onPress: refetch}}
      />
    );
  }
  return token ? (
    <TokenSummary token={token} />
  ) : (
    <SkeletonList rowCount={1} tileShape="circle" />
  );
});

interface TokenSheetProps {
  /** The contract to describe. `null` closes the sheet. */
  tokenId: string | null;
  onClose: () => void;
}

export const TokenSheet = observer(({tokenId, onClose}: TokenSheetProps) => {
  const {findToken} = useTokenClassifier();
  const token = tokenId === null ? undefined : findToken(tokenId);
  return (
    <Sheet
      isVisible={tokenId !== null}
      onClose={onClose}
      title={t('asset.details')}
      footer={token && <VisibilityButton token={token} onSaved={onClose} />}>
      {token && <TokenSummary token={token} />}
      {token && <TokenWarning token={token} />}
      {tokenId !== null && !token && <UnidentifiedToken tokenId={tokenId} />}
      {tokenId !== null && <TokenContract contractAddress={tokenId} />}
    </Sheet>
  );
});
