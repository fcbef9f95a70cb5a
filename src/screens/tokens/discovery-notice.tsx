import {observer} from 'mobx-react-lite';

import {Notice} from '@app/components/ui/notice';
import {formatInteger} from '@app/core/amount-format';
import {useTokenDiscovery} from '@app/hooks/use-token-discovery';
import {getChainErrorMessage} from '@app/i18n/chain-error-message';
import {t} from '@app/i18n/i18n';

/** Identifies the remaining tokens while it is mounted, and shows the progress. */
export const DiscoveryNotice = observer(
  ({tokenIds}: {tokenIds: readonly string[]}) => {
    const {pendingCount, error, refetch} = useTokenDiscovery(tokenIds, {
      isEnabled: true,
    });
    if (error) {
      return (
        <Notice
          tone="warning"
          title={t('tokens.discoveryFailed')}
          text={getChainErrorMessage(error)}
          action={{label: t('common.retry'), onPress: refetch}}
        />
      );
    }
    return pendingCount > 0 ? (
      <Notice
        text={t('tokens.discovering', {remaining: formatInteger(pendingCount)})}
      />
    ) : null;
  },
);
