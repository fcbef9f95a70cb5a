import {observer} from 'mobx-react-lite';

import {ResourceMeters} from '@app/components/staking/resource-meters';
import {ButtonRow} from '@app/components/ui/button-row';
import {Skeleton} from '@app/components/ui/skeleton';
import {useAccountResources} from '@app/hooks/use-account';
import {usePollingOptions} from '@app/hooks/use-polling-options';
import {useStores} from '@app/hooks/use-stores';
import {useUsdtTransferCost} from '@app/hooks/use-usdt-transfer-cost';
import {RADII} from '@app/theme/metrics';

const METER_HEIGHT = 78;

/** The resource meters of an activated address. They cost one request for each refresh. */
export const AccountMeters = observer(({address}: {address: string}) => {
  const {areBalancesHidden} = useStores().settings.values;
  const usdtTransferCost = useUsdtTransferCost(address).data ?? null;
  const {data: resources, isFetching} = useAccountResources(
    address,
    usePollingOptions(),
  );

  if (resources) {
    return (
      <ResourceMeters
        resources={resources}
        usdtTransferCost={usdtTransferCost}
        areBalancesHidden={areBalancesHidden}
      />
    );
  }
  return isFetching ? (
    <ButtonRow>
      <Skeleton height={METER_HEIGHT} radius={RADII.panel} />
      <Skeleton height={METER_HEIGHT} radius={RADII.panel} />
    </ButtonRow>
  ) : null;
});
