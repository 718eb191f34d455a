import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components';

export function UnavailableConversation(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Lock}
      tone="neutral"
      title={t('messaging.thread.unavailableTitle')}
      message={t('messaging.thread.unavailableMessage')}
    />
  );
}
