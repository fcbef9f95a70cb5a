import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';

import {EntryRow} from '@app/components/history/entry-row';
import {
  type HistoryEntry,
  getCounterpartyAddress,
  getValuedAmount,
  isPayoutOperation,
} from '@app/core/history/history-entry';
import type {LabeledAddress} from '@app/core/recipients/labeled-address';
import type {Fiat} from '@app/hooks/use-fiat';
import {useStores} from '@app/hooks/use-stores';
import {useWithdrawnAmount} from '@app/hooks/use-withdrawn-amount';

interface HistoryRowProps {
  entry: HistoryEntry;
  timeText: string;
  fiat: Fiat;
  labeledAddresses: ReadonlyMap<string, LabeledAddress>;
}

const ConnectedRow = observer(
  ({entry, timeText, fiat, labeledAddresses}: HistoryRowProps) => {
    const navigation = useNavigation();
    const {settings} = useStores();
    const counterpartyAddress = getCounterpartyAddress(entry);
    const valuedAmount = getValuedAmount(entry);
    return (
      <EntryRow
        entry={entry}
        timeText={timeText}
        counterpartyLabel={
          counterpartyAddress === null
            ? undefined
            : labeledAddresses.get(counterpartyAddress)?.label
        }
        fiatText={
          valuedAmount &&
          fiat.formatValue(valuedAmount.tokenId, valuedAmount.amountBaseUnits)
        }
        areBalancesHidden={settings.values.areBalancesHidden}
        onPress={() =>
          navigation.navigate('TransactionDetail', {
            txId: entry.txId,
            entryId: entry.id,
          })
        }
      />
    );
  },
);

const PayoutRow = observer((props: HistoryRowProps) => {
  const {entry} = useWithdrawnAmount(props.entry);
  return <ConnectedRow {...props} entry={entry} />;
});

/** A row that opens its transaction. Only a claim or a withdrawal makes a request, for its receipt. */
export function HistoryRow(props: HistoryRowProps) {
  return isPayoutOperation(props.entry.operation) ? (
    <PayoutRow {...props} />
  ) : (
    <ConnectedRow {...props} />
  );
}
