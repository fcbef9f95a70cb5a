import {Badge} from '@app/components/ui/badge';
import type {ClassifiedToken} from '@app/core/tokens/token-classification';
import {t} from '@app/i18n/i18n';

const STATUS_TONES = {
  verified: 'success',
  unverified: 'warning',
  spam: 'error',
} as const;

export function TokenBadge({status}: Pick<ClassifiedToken, 'status'>) {
  return (
    <Badge label={t(`tokens.badge.${status}`)} tone={STATUS_TONES[status]} />
  );
}
