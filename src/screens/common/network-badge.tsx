import {observer} from 'mobx-react-lite';

import {Badge} from '@app/components/ui/badge';
import {useStores} from '@app/hooks/use-stores';
import {getNetworkName} from '@app/i18n/network-name';

/** Renders nothing on mainnet. */
export const NetworkBadge = observer(() => {
  const {isMainnet, networkId} = useStores().network;
  return isMainnet ? null : (
    <Badge label={getNetworkName(networkId)} tone="warning" />
  );
});
