import {AddressAvatar} from '@app/components/send/address-avatar';
import {ListRow} from '@app/components/ui/list-row';
import {shortenAddress} from '@app/core/address';
import type {Counterparty} from '@app/core/insights/insights';
import {createCountOptions} from '@app/i18n/count-options';
import {t} from '@app/i18n/i18n';

interface CounterpartyRowProps {
  counterparty: Counterparty;
  label: string | undefined;
  /** `null` when none of the transfers has a price. */
  volumeText: string | null;
}

export function CounterpartyRow({
  counterparty,
  label,
  volumeText,
}: CounterpartyRowProps) {
  const {address, transferCount} = counterparty;
  return (
    <ListRow
      tile={<AddressAvatar address={address} label={label} />}
      title={label ?? shortenAddress(address)}
      subtitle={t('insights.transfers', createCountOptions(transferCount))}
      value={volumeText}
      subvalue={volumeText === null && t('insights.noPrice')}
    />
  );
}
