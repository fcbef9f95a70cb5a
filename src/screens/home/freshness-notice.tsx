import {Notice} from '@app/components/ui/notice';
import {StaleBanner} from '@app/components/ui/stale-banner';
import {TRX} from '@app/core/token';
import {useIsOnline} from '@app/hooks/use-is-online';
import type {PortfolioQuery} from '@app/hooks/use-portfolio';
import {useServices} from '@app/hooks/use-services';
import {getChainErrorMessage} from '@app/i18n/chain-error-message';
import {t} from '@app/i18n/i18n';

interface FreshnessNoticeProps {
  portfolio: PortfolioQuery;
  onRetry: () => void;
}

/** Says why the balances or prices on screen are out of date, and how old they are. */
export function FreshnessNotice({portfolio, onRetry}: FreshnessNoticeProps) {
  const isOnline = useIsOnline();
  const nowMs = useServices().clock.getWallTimeMs();
  const {updatedTimeMs, error, fiat} = portfolio;
  if (updatedTimeMs === undefined) {
    return null;
  }
  if (!isOnline) {
    return (
      <StaleBanner
        reason={t('common.offline')}
        updatedTimeMs={updatedTimeMs}
        nowMs={nowMs}
      />
    );
  }
  if (error) {
    return (
      <StaleBanner
        reason={getChainErrorMessage(error)}
        updatedTimeMs={updatedTimeMs}
        nowMs={nowMs}
        onRetry={onRetry}
      />
    );
  }
  if (fiat.error === null) {
    return null;
  }
  const price = fiat.getPrice(TRX.id);
  return price ? (
    <StaleBanner
      reason={t('home.prices.stale')}
      updatedTimeMs={price.updatedTimeMs}
      nowMs={nowMs}
      onRetry={onRetry}
    />
  ) : (
    <Notice
      text={t('home.prices.missing')}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
}
