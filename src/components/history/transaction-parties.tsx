import {AddressText} from '@app/components/ui/address-text';
import {DetailRow} from '@app/components/ui/detail-row';
import {
  type HistoryEntry,
  getTargetAddress,
} from '@app/core/history/history-entry';
import type {LabeledAddress} from '@app/core/recipients/labeled-address';
import {t} from '@app/i18n/i18n';
import {formatVoteCount} from '@app/i18n/staking-text';

interface PartyRowProps {
  label: string;
  value?: string;
  address: string;
}

function PartyRow({label, value, address}: PartyRowProps) {
  return (
    <DetailRow label={label} value={value}>
      <AddressText address={address} />
    </DetailRow>
  );
}

function getTargetLabel({operation}: HistoryEntry): string {
  switch (operation.type) {
    case 'approval':
      return t('history.detail.spender');
    case 'contractCall':
      return t('history.detail.contract');
    case 'undelegate':
      return t('staking.review.undelegateFrom');
    default:
      return t('history.detail.to');
  }
}

interface TransactionPartiesProps {
  entry: HistoryEntry;
  labeledAddresses: ReadonlyMap<string, LabeledAddress>;
}

/** Every address that the entry involves, in full. */
export function TransactionParties({
  entry,
  labeledAddresses,
}: TransactionPartiesProps) {
  const {operation, token} = entry;
  const targetAddress = getTargetAddress(operation);
  const describeAddress = (address: string) => ({
    address,
    value: labeledAddresses.get(address)?.label,
  });
  const isTokenOperation =
    operation.type === 'tokenTransfer' || operation.type === 'approval';
  return (
    <>
      <PartyRow
        label={t(
          targetAddress === null || operation.type === 'undelegate'
            ? 'history.detail.address'
            : 'history.detail.from',
        )}
        {...describeAddress(operation.ownerAddress)}
      />
      {targetAddress !== null && (
        <PartyRow
          label={getTargetLabel(entry)}
          {...describeAddress(targetAddress)}
        />
      )}
      {isTokenOperation && token?.status !== 'verified' && (
        <PartyRow
          label={t('history.detail.token')}
          value={t(`tokens.badge.${token?.status ?? 'unverified'}`)}
          address={operation.contractAddress}
        />
      )}
      {operation.type === 'vote' &&
        operation.votes.map(({address, count}, index) => (
          <PartyRow
            key={index}
            label={t('history.detail.representative')}
            value={formatVoteCount(count)}
            address={address}
          />
        ))}
    </>
  );
}
