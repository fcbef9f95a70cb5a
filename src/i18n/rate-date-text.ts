import {parseISO} from 'date-fns/parseISO';

import {t} from './i18n';
import {formatDate} from './time-format';

/** "Exchange rate of 8 January". `rateDate` is an ISO date. */
export function getRateDateText(rateDate: string, nowMs: number): string {
  return t('home.card.rateDate', {
    date: formatDate(parseISO(rateDate).getTime(), nowMs),
  });
}
