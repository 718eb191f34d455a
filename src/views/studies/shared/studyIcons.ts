import type { LucideIcon } from 'lucide-react-native';
import Gauge from 'lucide-react-native/icons/gauge';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Scale from 'lucide-react-native/icons/scale';

import type { StudyKind } from '../../../utils/studies/types';

export const STUDY_ICONS: Record<StudyKind, LucideIcon> = {
  level: Gauge,
  risk: Scale,
  ese: RadioTower,
  conventional: Grid3x3,
};
