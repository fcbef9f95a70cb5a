import {observer} from 'mobx-react-lite';

import {DetailRow} from '@app/components/ui/detail-row';
import {Panel} from '@app/components/ui/panel';
import {getTotalStakedSun, sumUnstakes} from '@app/core/chain/account';
import {useAccount} from '@app/hooks/use-account';
import {useSelectedAddress} from '@app/hooks/use-selected-address';
import {t} from '@app/i18n/i18n';

interface TrxBreakdownProps {
  formatAmount: (amountSun: bigint) => string;
}

/** Renders nothing when the whole balance is available. */
export const TrxBreakdown = observer(({formatAmount}: TrxBreakdownProps) => {
  const {data: account} = useAccount(useSelectedAddress().base58, {
    isCacheOnly: true,
  });
  if (!account) {
    return null;
  }
  const stakedSun = getTotalStakedSun(account);
  const unfreezingSun = sumUnstakes(account.unstakes);
  if (stakedSun + unfreezingSun === 0n) {
    return null;
  }
  return (
    <Panel padding="rows">
      <DetailRow
        label={t('asset.available')}
        value={formatAmount(account.balanceSun)}
      />
      <DetailRow label={t('asset.staked')} value={formatAmount(stakedSun)} />
      <DetailRow
        label={t('asset.unfreezing')}
        value={formatAmount(unfreezingSun)}
      />
    </Panel>
  );
});
