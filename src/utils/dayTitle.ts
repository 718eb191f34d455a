import type { TFunction } from 'i18next';

import { countDaysBetween, getToday, toIsoDate } from './dates';
import type { Formatter } from './formatter';

export function formatDayTitle(timestamp: string, t: TFunction, format: Formatter): string {
  const ageInDays = countDaysBetween(toIsoDate(timestamp), getToday());
  return [t('common.today'), t('common.yesterday')][ageInDays] ?? format.formatDate(timestamp);
}
