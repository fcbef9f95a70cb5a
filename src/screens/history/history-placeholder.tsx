import type {ReactNode} from 'react';

import {ErrorState} from '@app/components/ui/error-state';
import type {HistoryQuery} from '@app/hooks/use-history';
import {useIsOnline} from '@app/hooks/use-is-online';
import {getChainErrorMessage} from '@app/i18n/chain-error-message';
import {t} from '@app/i18n/i18n';

interface HistoryPlaceholderProps {
  query: HistoryQuery;
  errorTitle: string;
  skeleton: ReactNode;
}

/** The loading or error state while neither the cache nor the index has supplied a history. */
export function HistoryPlaceholder({
  query,
  errorTitle,
  skeleton,
}: HistoryPlaceholderProps) {
  const isOnline = useIsOnline();
  if (!query.isCacheRead || (isOnline && query.error === null)) {
    return skeleton;
  }
  return (
    <ErrorState
      title={errorTitle}
      text={
        isOnline
          ? getChainErrorMessage(query.error)
          : t('history.error.offline')
      }
      onRetry={query.refetch}
      isRetrying={query.isFetching}
    />
  );
}
