import Radiation from 'lucide-react-native/icons/radiation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';

export function RadioactiveNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      tone="alert"
      icon={Radiation}
      title={t('installations.radioactive.title')}
      message={t('installations.radioactive.message')}
    />
  );
}
