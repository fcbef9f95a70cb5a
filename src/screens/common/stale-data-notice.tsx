import {StaleBanner} from '@app/components/ui/stale-banner';
import type {CachedQuery} from '@app/hooks/use-cached-query';
import {useIsOnline} from '@app/hooks/use-is-online';
import {useServices} from '@app/hooks/use-services';
import {getChainErrorMessage} from '@app/i18n/chain-error-message';
import {t} from '@app/i18n/i18n';

interface StaleDataNoticeProps {
  query: Pick<CachedQuery<unknown>, 'error' | 'updatedTimeMs'>;
  onRetry: () => void;
}

/** Says why the cached data on screen is out of date. Renders `null` while it is current. */
export function StaleDataNotice({
  query: {error, updatedTimeMs},
  onRetry,
}: StaleDataNoticeProps) {
  const isOnline = useIsOnline();
  const nowMs = useServices().clock.getWallTimeMs();

  if (updatedTimeMs === undefined || (isOnline && error === null)) {
    return null;
  }
  return (
    <StaleBanner
      reason={isOnline ? getChainErrorMessage(error) : t('common.offline')}
      updatedTimeMs={updatedTimeMs}
      nowMs={nowMs}
      onRetry={isOnline ? onRetry : undefined}
    />
  );
}
