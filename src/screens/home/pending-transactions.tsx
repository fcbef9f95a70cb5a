import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';

import {PendingRow} from '@app/components/home/pending-row';
import {isPending} from '@app/core/transaction/tracked-transaction';
import {useServices} from '@app/hooks/use-services';
import {useStores} from '@app/hooks/use-stores';

export const PendingTransactions = observer(({address}: {address: string}) => {
  const navigation = useNavigation();
  const {clock} = useServices();
  const {network, transactions} = useStores();
  const pendingTransactions = transactions
    .listBySender(network.networkId, address)
    .filter(isPending);
  return (
    <>
      {pendingTransactions.map(transaction => (
        <PendingRow
          key={transaction.txId}
          transaction={transaction}
          nowMs={clock.getWallTimeMs()}
          onPress={() =>
            navigation.navigate('TransactionDetail', {txId: transaction.txId})
          }
        />
      ))}
    </>
  );
});
