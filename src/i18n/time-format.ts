import {
  millisecondsInSecond,
  secondsInDay,
  secondsInHour,
  secondsInMinute,
} from 'date-fns/constants';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {isSameYear} from 'date-fns/isSameYear';
import {lightFormat} from 'date-fns/lightFormat';

import {t} from './i18n';

// Month and weekday names come from the strings: date-fns' `format` would add its locale data to the bundle.

/** "09:41", in the device's time zone. */
export function formatTime(timeMs: number): string {
  return lightFormat(timeMs, 'HH:mm');
}

/** "Friday" */
export function formatWeekday(timeMs: number): string {
  const names = t('common.time.weekdays', {returnObjects: true});
  return names[new Date(timeMs).getDay()] ?? '';
}

/** "8 January", with the year unless it is the year of `nowMs`. */
export function formatDate(timeMs: number, nowMs: number): string {
  const date = new Date(timeMs);
  const parts = {
    day: date.getDate(),
    month: t('common.time.months', {returnObjects: true})[date.getMonth()],
    year: date.getFullYear(),
  };
  return isSameYear(timeMs, nowMs)
    ? t('common.time.date', parts)
    : t('common.time.dateWithYear', parts);
}

function getRelativeDayName(timeMs: number, nowMs: number): string | null {
  switch (differenceInCalendarDays(nowMs, timeMs)) {
    case 0:
      return t('common.time.today');
    case 1:
      return t('common.time.yesterday');
    default:
      return null;
  }
}

/** "Today", "Yesterday" or "8 January". */
export function formatDay(timeMs: number, nowMs: number): string {
  return getRelativeDayName(timeMs, nowMs) ?? formatDate(timeMs, nowMs);
}

/** "Today", "Yesterday" or "Friday, 8 January". */
export function formatDayHeading(timeMs: number, nowMs: number): string {
  return (
    getRelativeDayName(timeMs, nowMs) ??
    `${formatWeekday(timeMs)}, ${formatDate(timeMs, nowMs)}`
  );
}

/** "Today, 09:41" or "8 January, 09:41". */
export function formatDateTime(timeMs: number, nowMs: number): string {
  return `${formatDay(timeMs, nowMs)}, ${formatTime(timeMs)}`;
}

/** "24 January, 09:41". For a time at most a month away, so the year is left out. */
export function formatDeadline(timeMs: number): string {
  return `${formatDate(timeMs, timeMs)}, ${formatTime(timeMs)}`;
}

/** "09:12" or "8 January, 09:12", within a sentence. An earlier day is named, so old data cannot pass for today's. */
export function formatPastTime(timeMs: number, nowMs: number): string {
  return differenceInCalendarDays(nowMs, timeMs) === 0
    ? formatTime(timeMs)
    : `${formatDate(timeMs, nowMs)}, ${formatTime(timeMs)}`;
}

/** "Updated 09:12" */
export function formatUpdatedTime(timeMs: number, nowMs: number): string {
  return t('common.time.updated', {time: formatPastTime(timeMs, nowMs)});
}

/** "9d 4h 12m", "4h 12m", "12m 5s" or "30s". Seconds round up, so "0s" means that the time has come. */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.max(
    0,
    Math.ceil(remainingMs / millisecondsInSecond),
  );
  const parts = {
    days: Math.floor(totalSeconds / secondsInDay),
    hours: Math.floor((totalSeconds % secondsInDay) / secondsInHour),
    minutes: Math.floor((totalSeconds % secondsInHour) / secondsInMinute),
    seconds: totalSeconds % secondsInMinute,
  };
  if (parts.days > 0) {
    return t('common.time.countdownDays', parts);
  }
  if (parts.hours > 0) {
    return t('common.time.countdownHours', parts);
  }
  return parts.minutes > 0
    ? t('common.time.countdownMinutes', parts)
    : t('common.time.countdownSeconds', parts);
}
