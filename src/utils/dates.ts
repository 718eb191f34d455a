import dayjs from 'dayjs';

/** An instant: an RFC 3339 string, milliseconds since the epoch, or a Date. */
export type Timestamp = string | number | Date;

/** Returns the `YYYY-MM-DD` day of `timestamp` in the phone's time zone. */
export function toIsoDate(timestamp: Timestamp): string {
  return dayjs(timestamp).format('YYYY-MM-DD');
}

/** Returns the current `YYYY-MM-DD` day in the phone's time zone. */
export function getToday(): string {
  return toIsoDate(Date.now());
}

/** Returns the calendar days from `startDate` to `endDate`; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return dayjs(endDate).diff(startDate, 'day');
}

export function isToday(timestamp: Timestamp): boolean {
  return toIsoDate(timestamp) === getToday();
}

export function toEpochMs(timestamp: Timestamp): number {
  return dayjs(timestamp).valueOf();
}
