import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import {StyleSheet} from 'react-native';

import {Icon} from '@app/components/ui/icon';
import {IconTile} from '@app/components/ui/icon-tile';
import {ListRow} from '@app/components/ui/list-row';
import {Panel} from '@app/components/ui/panel';
import type {TrackedTransaction} from '@app/core/transaction/tracked-transaction';
import {t} from '@app/i18n/i18n';
import {formatDateTime} from '@app/i18n/time-format';
import {SPACING} from '@app/theme/metrics';

interface PendingRowProps {
  transaction: TrackedTransaction;
  nowMs: number;
  onPress: () => void;
}

export function PendingRow({transaction, nowMs, onPress}: PendingRowProps) {
  return (
    <Panel style={styles.panel}>
      <ListRow
        tile={<IconTile icon={Clock} tone="warning" size={36} />}
        title={t(`home.pending.${transaction.intent.type}`)}
        subtitle={t('home.pending.subtitle', {
          time: formatDateTime(transaction.createdTimeMs, nowMs),
        })}
        trailing={<Icon icon={ChevronRight} color="textSecondary" size={18} />}
        onPress={onPress}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {paddingVertical: 0, paddingHorizontal: SPACING.md},
});
