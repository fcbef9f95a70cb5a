import {observer} from 'mobx-react-lite';

import {
  WalletAddressRow,
  type WalletAddressRowProps,
} from '@app/components/wallets/wallet-address-row';
import {usePortfolio} from '@app/hooks/use-portfolio';
import {useServices} from '@app/hooks/use-services';
import {useStores} from '@app/hooks/use-stores';
import {getBalanceText} from '@app/screens/home/balance-text';

type Props = Omit<WalletAddressRowProps, 'totalText' | 'isSelected'>;

/** Shows the last known total, and makes no request. */
export const CachedAddressRow = observer((props: Props) => {
  const {clock} = useServices();
  const {network, settings, wallets} = useStores();
  const portfolio = usePortfolio(props.address.base58, {isCacheOnly: true});
  const balanceText = getBalanceText(portfolio, {
    areBalancesHidden: settings.values.areBalancesHidden,
    isMainnet: network.isMainnet,
    isStale: true,
    nowMs: clock.getWallTimeMs(),
  });
  return (
    <WalletAddressRow
      {...props}
      totalText={portfolio.data && balanceText ? balanceText.amount : null}
      isSelected={props.address.id === wallets.selectedAddress?.id}
    />
  );
});
