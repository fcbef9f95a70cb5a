import {MINUS_SIGN, formatInteger} from '@app/core/amount-format';
import type {Resource} from '@app/core/chain/account';
import {t} from '@app/i18n/i18n';

import {DetailRow} from '../ui/detail-row';

interface ResourceChangeRowProps {
  subject: Resource | 'votes';
  /** Negative for a loss. */
  change: bigint;
}

/** The daily resource units or the vote power that a transaction adds or removes. */
export function ResourceChangeRow({subject, change}: ResourceChangeRowProps) {
  const isLoss = change < 0n;
  return (
    <DetailRow
      label={
        subject === 'votes'
          ? t('staking.review.votePower')
          : t('staking.review.perDay', {
              resource: t(`staking.resources.${subject}`),
            })
      }
      value={
        isLoss
          ? `${MINUS_SIGN}${formatInteger(-change)}`
          : `${change > 0n ? '+' : ''}${formatInteger(change)}`
      }
      valueColor={change > 0n ? 'accent' : 'textPrimary'}
    />
  );
}
