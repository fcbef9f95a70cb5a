import type {LucideIcon} from 'lucide-react-native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import FileCode from 'lucide-react-native/icons/file-code';
import FileText from 'lucide-react-native/icons/file-text';
import Gift from 'lucide-react-native/icons/gift';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Vote from 'lucide-react-native/icons/vote';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';

import {TokenIcon} from '@app/components/tokens/token-icon';
import {IconTile} from '@app/components/ui/icon-tile';
import {
  type HistoryEntry,
  isAllowanceWarning,
  isUnsuccessful,
} from '@app/core/history/history-entry';
import {isPayment} from '@app/core/transaction/payment';

const BADGE_SIZE = 18;

const TRANSFER_ICONS = {in: ArrowDownLeft, out: ArrowUpRight, self: Repeat};

const OPERATION_ICONS = {
  approval: ShieldCheck,
  cancelUnstakes: RotateCcw,
  claim: Gift,
  contractCall: FileCode,
  delegate: Share2,
  other: FileText,
  stake: Zap,
  undelegate: Undo2,
  unstake: LockOpen,
  vote: Vote,
  withdraw: ArrowDownToLine,
};

function getEntryIcon(entry: HistoryEntry): LucideIcon {
  const {operation} = entry;
  if (entry.suspicion || isAllowanceWarning(entry)) {
    return ShieldAlert;
  }
  if (isUnsuccessful(entry)) {
    return X;
  }
  return isPayment(operation)
    ? TRANSFER_ICONS[entry.direction]
    : OPERATION_ICONS[operation.type];
}

export function EntryTile({entry}: {entry: HistoryEntry}) {
  const {suspicion, token} = entry;
  return (
    <IconTile
      icon={getEntryIcon(entry)}
      tone={!suspicion && isAllowanceWarning(entry) ? 'warning' : 'neutral'}
      badge={
        token && !suspicion && <TokenIcon token={token} size={BADGE_SIZE} />
      }
    />
  );
}
