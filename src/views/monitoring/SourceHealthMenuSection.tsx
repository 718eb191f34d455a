import { useNavigation } from '@react-navigation/native';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Section } from '../../components';
import { useSourceHealth } from '../../hooks/monitoring/useMonitoring';
import { SourceStateBadge } from './SourceStateBadge';

export function SourceHealthMenuSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useSourceHealth();
  const lacksData = data?.length === 0 || data?.some(({ source }) => !source.isLive);
  return (
    <Section title={t('monitoring.title')}>
      <ListGroup>
        <ListRow
          icon={Radio}
          title={t('monitoring.health.title')}
          onPress={() => navigation.navigate('SourceHealth')}
        >
          {lacksData && <SourceStateBadge isLive={false} />}
        </ListRow>
      </ListGroup>
    </Section>
  );
}
