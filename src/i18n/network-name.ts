import {MAINNET_ID, NILE_ID, type NetworkId} from '@app/core/chain/network';

import {t} from './i18n';

/** Names the chain, whichever node serves it. */
export function getNetworkName(networkId: NetworkId): string {
  return networkId === MAINNET_ID || networkId === NILE_ID
    ? t(`settings.network.names.${networkId}`)
    : t('settings.network.otherChain');
}
