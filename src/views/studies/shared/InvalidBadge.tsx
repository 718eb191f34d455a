import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components';

/** Marks a row whose sheet holds an invalid field. */
export function InvalidBadge(): ReactElement {
  const { t } = useTranslation();
  return <Badge tone="alert" icon={CircleAlert} label={t('studies.editor.invalidItem')} />;
}
