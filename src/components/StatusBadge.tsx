import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { components } from '../api/schema.gen';
import { Badge } from './Badge';

type SiteStatus = components['schemas']['SiteStatus'];

export const STATUS_ICONS: Record<SiteStatus, LucideIcon> = {
  alert: Zap,
  defect: Wrench,
  due: CalendarClock,
  ok: Check,
};

export function StatusBadge({ status }: { status: SiteStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`common.status.${status}`)} tone={status} icon={STATUS_ICONS[status]} />;
}
