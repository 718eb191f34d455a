import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Schemas } from '../../../api/types';
import type { Tone } from '../../../components';

export const ROW_APPEARANCES: Record<Schemas['ImportAction'], { icon: LucideIcon; tone: Tone }> = {
  create: { icon: Plus, tone: 'ok' },
  merge: { icon: Link, tone: 'neutral' },
  update: { icon: Pencil, tone: 'primary' },
  unchanged: { icon: Check, tone: 'neutral' },
  invalid: { icon: TriangleAlert, tone: 'alert' },
};
