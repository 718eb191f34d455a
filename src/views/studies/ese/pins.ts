import Check from 'lucide-react-native/icons/check';
import Crosshair from 'lucide-react-native/icons/crosshair';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import X from 'lucide-react-native/icons/x';

import type { LayoutPoint } from '../../../utils/studies/eseLayout';

export const PINS = {
  rod: { icon: RadioTower, tone: 'primary' },
  covered: { icon: Check, tone: 'ok' },
  uncovered: { icon: X, tone: 'alert' },
  unknown: { icon: Crosshair, tone: 'neutral' },
} as const;

export function selectPin({ result }: LayoutPoint): keyof typeof PINS {
  if (!result) {
    return 'unknown';
  }
  return result.isCovered ? 'covered' : 'uncovered';
}
