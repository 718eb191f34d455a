import 'dayjs/locale/es';
import 'dayjs/locale/fr';
import 'dayjs/locale/pt';

import dayjs, { type Dayjs } from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

import { isToday, type Timestamp } from './dates';
import type { Language } from './language';

dayjs.extend(relativeTime);

// No-break spaces keep a date on one line.
const DAY_FORMAT = 'D\u00A0MMM';
const DATE_FORMAT = `${DAY_FORMAT}\u00A0YYYY`;

export interface DateFormatter {
  /** `8 Feb 2027`. A `YYYY-MM-DD` value is the same day in every time zone. */
  formatDate: (value: Timestamp) => string;
  /** `8 Feb` in the current year, otherwise `8 Feb 2026`. */
  formatShortDate: (value: Timestamp) => string;
  /** `16:42`. */
  formatTime: (timestamp: Timestamp) => string;
  /** `8 Feb 2027, 16:42`. */
  formatDateTime: (timestamp: Timestamp) => string;
  /** `16:42` today, otherwise `8 Feb, 16:42`. */
  formatShortDateTime: (timestamp: Timestamp) => string;
  /** `14 minutes ago`, `in 3 hours`. */
  formatRelativeTime: (timestamp: Timestamp, now?: Timestamp) => string;
}

export function createDateFormatter(language: Language): DateFormatter {
  function localizeDate(value: Timestamp): Dayjs {
    return dayjs(value).locale(language);
  }

  function formatDate(value: Timestamp): string {
    return localizeDate(value).format(DATE_FORMAT);
  }

  function formatShortDate(value: Timestamp): string {
    const date = localizeDate(value);
    return date.isSame(Date.now(), 'year') ? date.format(DAY_FORMAT) : formatDate(value);
  }

  function formatTime(timestamp: Timestamp): string {
    return localizeDate(timestamp).format('HH:mm');
  }

  function formatDateTime(timestamp: Timestamp): string {
    return `${formatDate(timestamp)}, ${formatTime(timestamp)}`;
  }

  function formatShortDateTime(timestamp: Timestamp): string {
    const time = formatTime(timestamp);
    return isToday(timestamp) ? time : `${formatShortDate(timestamp)}, ${time}`;
  }

  function formatRelativeTime(timestamp: Timestamp, now: Timestamp = Date.now()): string {
    return localizeDate(timestamp).from(now);
  }

  return {
    formatDate,
    formatShortDate,
    formatTime,
    formatDateTime,
    formatShortDateTime,
    formatRelativeTime,
  };
}
