import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Inspection } from '../../../api/types';
import { Badge, type Tone } from '../../../components';
import {
  getInspectionResult,
  type InspectionResult,
} from '../../../utils/fieldwork/inspectionLists';

const APPEARANCES: Record<InspectionResult, { tone: Tone; icon: LucideIcon }> = {
  draft: { tone: 'neutral', icon: Pencil },
  pending: { tone: 'primary', icon: CloudUpload },
  pass: { tone: 'ok', icon: CircleCheck },
  partial: { tone: 'due', icon: CircleDashed },
  fail: { tone: 'alert', icon: CircleX },
};

export function InspectionResultBadge({ inspection }: { inspection: Inspection }): ReactElement {
  const { t } = useTranslation();
  const result = getInspectionResult(inspection);
  return <Badge label={t(`inspections.result.${result}`)} {...APPEARANCES[result]} />;
}
