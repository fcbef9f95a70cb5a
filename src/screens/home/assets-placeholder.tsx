import {useNavigation} from '@react-navigation/native';

import {EmptyState} from '@app/components/ui/empty-state';
import {ErrorState} from '@app/components/ui/error-state';
import {SkeletonList} from '@app/components/ui/skeleton-list';
import {useIsOnline} from '@app/hooks/use-is-online';
import type {PortfolioQuery} from '@app/hooks/use-portfolio';
import {getChainErrorMessage} from '@app/i18n/chain-error-message';
import {t} from '@app/i18n/i18n';

interface AssetsPlaceholderProps {
  portfolio: PortfolioQuery;
  /** False omits the empty state, which invites a deposit. */
  canSend: boolean;
  onRetry: () => void;
}

/** The empty, offline, error or loading state of an asset list with no rows. */
export function AssetsPlaceholder({
  canSend,
  portfolio,
  onRetry,
}: AssetsPlaceholderProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  if (portfolio.data && !canSend) {
    return null;
  }
  if (portfolio.data) {
    return (
      <EmptyState
        title={t('home.empty.title')}
        text={t('home.empty.text')}
        action={{
          label: t('home.empty.action'),
          onPress: () => navigation.navigate('Receive'),
        }}
      />
    );
  }
  if (!isOnline) {
    return (
      <ErrorState
        title={t('home.error.title')}
        text={t('home.error.offline')}
        onRetry={onRetry}
      />
    );
  }
  if (portfolio.error) {
    return (
      <ErrorState
        title={t('home.error.title')}
        text={getChainErrorMessage(portfolio.error)}
        onRetry={onRetry}
      />
    );
  }
  return <SkeletonList rowCount={4} tileShape="circle" />;
}
