import type {HistoryEntry} from '@app/core/history/history-entry';
import type {ColorToken} from '@app/theme/colors';

export const STATUS_COLORS: Record<HistoryEntry['status'], ColorToken> = {
  pending: 'warning',
  confirmed: 'accent',
  failed: 'error',
  expired: 'error',
};
