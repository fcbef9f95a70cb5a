import {
  formatCountdown,
  formatDateTime,
  formatDayHeading,
  formatUpdatedTime,
} from './time-format';

function getLocalTimeMs(isoDateTime: string): number {
  return new Date(isoDateTime).getTime();
}

const NOW_MS = getLocalTimeMs('2027-01-10T09:41');

test.each([
  ['2027-01-10T00:00', 'Today'],
  ['2027-01-09T23:59', 'Yesterday'],
  ['2027-01-08T21:05', 'Friday, 8\u00A0January'],
  ['2026-12-31T12:00', 'Thursday, 31 December 2026'],
])('the day heading of %s is "%s"', (time, expectedText) => {
  expect(formatDayHeading(getLocalTimeMs(time), NOW_MS)).toBe(expectedText);
});

test.each([
  ['2027-01-10T09:41', 'Today, 09:41'],
  ['2027-01-24T18:05', '24\u00A0January, 18:05'],
])('the date and time of %s is "%s"', (time, expectedText) => {
  expect(formatDateTime(getLocalTimeMs(time), NOW_MS)).toBe(expectedText);
});

test.each([
  ['2027-01-10T09:12', 'Updated 09:12'],
  ['2027-01-09T09:12', 'Updated 9\u00A0January, 09:12'],
])('data from %s is labelled "%s"', (time, expectedText) => {
  expect(formatUpdatedTime(getLocalTimeMs(time), NOW_MS)).toBe(expectedText);
});

test.each([
  [792_720_000, '9d 4h 12m'],
  [3_600_000, '1h 0m'],
  [725_000, '12m 5s'],
  [30_000, '30s'],
  [1, '1s'],
  [-5000, '0s'],
])('a countdown of %d ms is "%s"', (remainingMs, expectedText) => {
  expect(formatCountdown(remainingMs)).toBe(expectedText);
});
