import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';

export function ConnectionNotice(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return !isOnline && <Notice tone="neutral" icon={CloudOff} message={t('transfer.offline')} />;
}
