import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Gauge from 'lucide-react-native/icons/gauge';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Zap from 'lucide-react-native/icons/zap';

import type { Schemas } from '../../api/types';
import type { Tone } from '../../components';

export const ALERT_KINDS: Schemas['AlertKind'][] = ['strike', 'storm', 'sensor_fault', 'due'];

export const EVENT_ICONS: Record<Schemas['SiteEventKind'], { icon: LucideIcon; iconTone: Tone }> = {
  strike: { icon: Zap, iconTone: 'alert' },
  storm: { icon: CloudLightning, iconTone: 'primary' },
  sensor_fault: { icon: RadioTower, iconTone: 'defect' },
  sensor_reading: { icon: Gauge, iconTone: 'alert' },
  due: { icon: CalendarClock, iconTone: 'due' },
};
