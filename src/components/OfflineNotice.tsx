import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isToday, type Timestamp } from '../utils/dates';
import { Notice } from './Notice';
import { useFormat } from './useFormat';

interface OfflineNoticeProps {
  /** When the data on screen was fetched; absent when there is none. */
  lastUpdatedAt?: Timestamp;
}

export function OfflineNotice({ lastUpdatedAt }: OfflineNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate, formatTime } = useFormat();

  function getMessage(): string {
    if (lastUpdatedAt === undefined) {
      return t('common.offline.noData');
    }
    const time = formatTime(lastUpdatedAt);
    return isToday(lastUpdatedAt)
      ? t('common.offline.lastDataToday', { time })
      : t('common.offline.lastDataOnDate', { date: formatShortDate(lastUpdatedAt), time });
  }

  return <Notice tone="neutral" icon={CloudOff} message={getMessage()} />;
}
