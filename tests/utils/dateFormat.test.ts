import { execFileSync } from 'node:child_process';

import { createDateFormatter } from '../../src/utils/dateFormat';
import { countDaysBetween } from '../../src/utils/dates';

const english = createDateFormatter('en');

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 17, 0) }));
afterEach(() => jest.useRealTimers());

test.each([
  ['en', '8\u00A0Feb\u00A02027'],
  ['fr', '8\u00A0févr.\u00A02027'],
  ['es', '8\u00A0feb\u00A02027'],
  ['pt', '8\u00A0fev\u00A02027'],
])('formats a date in %s', (language, expectedText) => {
  expect(createDateFormatter(language).formatDate('2027-02-08')).toBe(expectedText);
});

// Jest cannot change the time zone of its own process.
test.each(['Europe/Paris', 'Atlantic/Canary', 'America/Martinique'])(
  'shows the same day in %s',
  (timeZone) => {
    const script = `require('./src/utils/dateFormat.ts').createDateFormatter('en').formatDate('2027-02-08')`;

    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    });

    expect(output.trim()).toBe('8\u00A0Feb\u00A02027');
  },
);

test('omits the year of a short date in the current year', () => {
  expect(english.formatShortDate('2027-02-08')).toBe('8\u00A0Feb');
});

test('keeps the year of a short date in another year', () => {
  expect(english.formatShortDate('2026-05-14')).toBe('14\u00A0May\u00A02026');
});

test('shows only the time of a timestamp from today', () => {
  expect(english.formatShortDateTime(new Date(2027, 0, 8, 16, 42))).toBe('16:42');
});

test('shows the date of a timestamp from another day', () => {
  expect(english.formatShortDateTime(new Date(2027, 0, 7, 16, 42))).toBe('7\u00A0Jan, 16:42');
});

test('words a relative time in the language', () => {
  const text = createDateFormatter('fr').formatRelativeTime(new Date(2027, 0, 8, 16, 46));

  expect(text).toBe('il y a 14 minutes');
});

test('counts calendar days across a daylight saving change', () => {
  expect(countDaysBetween('2027-03-20', '2027-04-01')).toBe(12);
});
