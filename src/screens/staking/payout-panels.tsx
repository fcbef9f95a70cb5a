import {observer} from 'mobx-react-lite';

import {RewardsPanel} from '@app/components/staking/rewards-panel';
import {UnstakesPanel} from '@app/components/staking/unstakes-panel';
import type {Account} from '@app/core/chain/account';
import {useBlockTime} from '@app/hooks/use-block-time';
import type {CachedQuery} from '@app/hooks/use-cached-query';
import {useIsOnline} from '@app/hooks/use-is-online';
import {useStores} from '@app/hooks/use-stores';
import {useOpenReview} from '@app/screens/common/use-open-review';

interface PayoutPanelsProps {
  account: Account;
  rewardQuery: CachedQuery<bigint>;
  canTransact: boolean;
}

/** Rewards and unstakes. It reads the block time itself, so a tick does not render the whole tab again. */
export const PayoutPanels = observer(
  ({account, rewardQuery, canTransact}: PayoutPanelsProps) => {
    const ownerAddress = account.address;
    const isOnline = useIsOnline();
    const openReview = useOpenReview();
    const {areBalancesHidden} = useStores().settings.values;
    const headTimeMs = useBlockTime(ownerAddress);
    const sharedProps = {headTimeMs, areBalancesHidden, canTransact};

    return (
      <>
        <RewardsPanel
          {...sharedProps}
          account={account}
          rewardSun={rewardQuery.data}
          hasLoadFailed={rewardQuery.error !== null || !isOnline}
          onClaim={() => openReview({type: 'claim', ownerAddress})}
        />
        {account.unstakes.length > 0 && (
          <UnstakesPanel
            {...sharedProps}
            unstakes={account.unstakes}
            onWithdraw={() => openReview({type: 'withdraw', ownerAddress})}
            onCancel={() => openReview({type: 'cancelUnstakes', ownerAddress})}
          />
        )}
      </>
    );
  },
);
