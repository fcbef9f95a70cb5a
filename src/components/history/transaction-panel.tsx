import Copy from 'lucide-react-native/icons/copy';

import {DetailRow} from '@app/components/ui/detail-row';
import {Divider} from '@app/components/ui/divider';
import {Icon} from '@app/components/ui/icon';
import {Panel} from '@app/components/ui/panel';
import {Text} from '@app/components/ui/text';
import {Touchable} from '@app/components/ui/touchable';
import {shortenAddress} from '@app/core/address';
import {formatInteger, formatTrx} from '@app/core/amount-format';
import type {Operation} from '@app/core/chain/index-records';
import {
  type HistoryEntry,
  isPayoutOperation,
} from '@app/core/history/history-entry';
import type {LabeledAddress} from '@app/core/recipients/labeled-address';
import {sanitizeDisplayText} from '@app/core/text/invisible-characters';
import {t} from '@app/i18n/i18n';
import {formatDateTime} from '@app/i18n/time-format';

import {STATUS_COLORS} from './status-colors';
import {TransactionParties} from './transaction-parties';

const HASH_EDGE_LENGTH = 6;

interface TransactionPanelProps {
  entry: HistoryEntry;
  /** Shown until the charged fee is known. */
  estimatedFeeSun?: bigint;
  labeledAddresses: ReadonlyMap<string, LabeledAddress>;
  nowMs: number;
  onCopyHash: () => void;
}

/** An unknown type has the node's name: `AccountPermissionUpdateContract` is "Account Permission Update". */
function getTypeName(operation: Operation): string {
  return operation.type === 'other'
    ? sanitizeDisplayText(operation.contractType)
        .replace(/Contract$/, '')
        .replace(/([a-z])([A-Z])/g, '$1 $2')
    : t(`history.types.${operation.type}`);
}

function CostRows({
  entry,
  estimatedFeeSun,
}: Pick<TransactionPanelProps, 'entry' | 'estimatedFeeSun'>) {
  if (entry.origin === 'foreign' && !entry.isSignerUnknown) {
    return (
      <DetailRow
        label={t('history.detail.fee')}
        value={t('history.detail.feePaidByOther')}
      />
    );
  }
  if (entry.status === 'expired') {
    return <DetailRow label={t('history.detail.fee')} value={formatTrx(0n)} />;
  }
  if (entry.cost === null) {
    return (
      estimatedFeeSun !== undefined && (
        <DetailRow
          label={t('history.detail.estimatedFee')}
          value={formatTrx(estimatedFeeSun)}
        />
      )
    );
  }
  const {feeSun, energyUsed, bandwidthUsed} = entry.cost;
  return (
    <>
      <DetailRow label={t('history.detail.fee')} value={formatTrx(feeSun)} />
      {energyUsed > 0n && (
        <DetailRow
          label={t('history.detail.energy')}
          value={formatInteger(energyUsed)}
        />
      )}
      {bandwidthUsed > 0n && (
        <DetailRow
          label={t('history.detail.bandwidth')}
          value={formatInteger(bandwidthUsed)}
        />
      )}
    </>
  );
}

export function TransactionPanel({
  entry,
  estimatedFeeSun,
  labeledAddresses,
  nowMs,
  onCopyHash,
}: TransactionPanelProps) {
  const {operation, status} = entry;
  // The memo of a suspicious transfer is the scam's message.
  const memo =
    'memo' in operation && !entry.suspicion ? operation.memo : undefined;
  const alsoWithdrawnSun = isPayoutOperation(operation)
    ? 0n
    : (entry.withdrawnSun ?? 0n);
  return (
    <Panel padding="rows">
      <DetailRow
        label={t('history.detail.status')}
        value={t(`history.statuses.${status}`)}
        valueColor={entry.suspicion ? 'textPrimary' : STATUS_COLORS[status]}
      />
      <DetailRow
        label={t('history.detail.type')}
        value={getTypeName(operation)}
      />
      {'resource' in operation && (
        <DetailRow
          label={t('history.detail.resource')}
          value={t(`history.resources.${operation.resource}`)}
        />
      )}
      {alsoWithdrawnSun > 0n && (
        <DetailRow
          label={t('history.detail.alsoWithdrawn')}
          value={formatTrx(alsoWithdrawnSun)}
        />
      )}
      <DetailRow
        label={t('history.detail.time')}
        value={formatDateTime(entry.timeMs, nowMs)}
      />
      <Divider />
      <TransactionParties entry={entry} labeledAddresses={labeledAddresses} />
      {memo ? (
        <DetailRow label={t('history.detail.memo')}>
          <Text weight="medium">{sanitizeDisplayText(memo)}</Text>
        </DetailRow>
      ) : null}
      <Divider />
      <CostRows entry={entry} estimatedFeeSun={estimatedFeeSun} />
      <Touchable
        accessibilityHint={t('history.detail.hashCopy')}
        onPress={() => onCopyHash()}>
        <DetailRow
          label={t('history.detail.hash')}
          value={shortenAddress(entry.txId, HASH_EDGE_LENGTH)}
          trailing={<Icon icon={Copy} size={18} />}
        />
      </Touchable>
    </Panel>
  );
}
