import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type {
  RecipientCheck,
  RecipientRelation,
} from '@app/core/recipients/recipient-check';
import {t} from '@app/i18n/i18n';

import {Notice} from '../ui/notice';

interface RecipientNoticeProps {
  check: RecipientCheck;
  symbol: string;
}

function describeRelation(relation: RecipientRelation): string {
  return 'paymentCount' in relation
    ? t(`checks.relation.${relation.code}`, {count: relation.paymentCount})
    : t(`checks.relation.${relation.code}`);
}

/** The findings that need no acknowledgement. It is green only when every check ran and none warns. */
export function RecipientNotice({check, symbol}: RecipientNoticeProps) {
  const {relation, notes, warnings, failedChecks} = check;
  if (check.isPending) {
    return null;
  }
  const lines = [
    ...(relation ? [describeRelation(relation)] : []),
    ...notes.map(note => t(`checks.notes.${note}`, {symbol})),
  ];
  const isKnownRecipient =
    relation !== null &&
    ('paymentCount' in relation || relation.code === 'ownAddress');
  const hasPassedAllChecks =
    isKnownRecipient && warnings.length + failedChecks.length === 0;
  if (lines.length === 0) {
    return null;
  }
  return (
    <Notice
      tone={hasPassedAllChecks ? 'success' : 'neutral'}
      icon={hasPassedAllChecks ? ShieldCheck : undefined}
      text={lines.join('\n')}
    />
  );
}
