import {Avatar} from '@app/components/ui/avatar';
import {ListRow} from '@app/components/ui/list-row';
import {shortenAddress} from '@app/core/address';
import {formatInteger} from '@app/core/amount-format';
import type {Counterparty} from '@app/core/insights/insights';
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
  const name = label ?? shortenAddress(address);
  return (
    <ListRow
      tile={<Avatar name={name} colorSeed={address} />}
      title={name}
      subtitle={
        transferCount === 1
          ? t('insights.transfersOne')
          : t('insights.transfers', {total: formatInteger(transferCount)})
      }
      value={volumeText}
      subvalue={volumeText === null && t('insights.noPrice')}
    />
  );
}
