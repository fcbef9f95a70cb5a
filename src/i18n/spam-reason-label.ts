import type {SpamReason} from '@app/core/tokens/spam';

import {t} from './i18n';

export function getSpamReasonLabel(reason: SpamReason): string {
  return reason.type === 'imitation'
    ? t('tokens.reason.imitation', {symbol: reason.imitatedSymbol})
    : t(`tokens.reason.${reason.type}`);
}
