import {Notice} from '@app/components/ui/notice';
import {StaleBanner} from '@app/components/ui/stale-banner';
import {findOldestPriceTimeMs} from '@app/core/tokens/portfolio';
import {useIsOnline} from '@app/hooks/use-is-online';
import type {PortfolioQuery} from '@app/hooks/use-portfolio';
import {useServices} from '@app/hooks/use-services';
import {getChainErrorMessage} from '@app/i18n/chain-error-message';
import {t} from '@app/i18n/i18n';

/** A price that is this much older than the last reply was left out of it. */
const MAX_PRICE_LAG_MS = 30_000;

interface FreshnessNoticeProps {
  portfolio: PortfolioQuery;
  onRetry: () => void;
}

/** Says why the balances or prices on screen are out of date, and how old they are. */
export function FreshnessNotice({portfolio, onRetry}: FreshnessNoticeProps) {
  const isOnline = useIsOnline();
  const nowMs = useServices().clock.getWallTimeMs();
  const {data, updatedTimeMs, error, nodeError, fiat} = portfolio;
  if (data === undefined || updatedTimeMs === undefined) {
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
  if (!data.areTokensKnown && !nodeError) {
    return (
      <Notice
        tone="warning"
        text={t('home.tokensMissing')}
        action={{label: t('common.retry'), onPress: onRetry}}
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
  const priceTimeMs = findOldestPriceTimeMs(data.assets);
  const isPriceOmitted =
    priceTimeMs !== null &&
    (fiat.updatedTimeMs ?? 0) - priceTimeMs > MAX_PRICE_LAG_MS;
  if (fiat.error === null && !isPriceOmitted) {
    return null;
  }
  return priceTimeMs !== null ? (
    <StaleBanner
      reason={t('home.prices.stale')}
      updatedTimeMs={priceTimeMs}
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
