import {observer} from 'mobx-react-lite';

import {StakeSummaryPanel} from '@app/components/staking/stake-summary-panel';
import type {Account} from '@app/core/chain/account';
import {getWithdrawableSun} from '@app/core/staking/stake-effects';
import {useBlockTime} from '@app/hooks/use-block-time';
import {useStores} from '@app/hooks/use-stores';

/** Until the block time is known, every unstake counts as unfreezing. */
export const AccountStakeSummary = observer(({account}: {account: Account}) => {
  const {areBalancesHidden} = useStores().settings.values;
  const headTimeMs = useBlockTime(account.address);

  return (
    <StakeSummaryPanel
      account={account}
      withdrawableSun={getWithdrawableSun(account, headTimeMs ?? 0)}
      areBalancesHidden={areBalancesHidden}
    />
  );
});
