import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Defect } from '../../../api/types';
import { Badge } from '../../../components';

export function SeverityBadge({ severity }: Pick<Defect, 'severity'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      icon={Wrench}
      tone={severity === 'high' ? 'defect' : 'neutral'}
      label={t(`tasks.defect.severity.${severity}`)}
    />
  );
}
