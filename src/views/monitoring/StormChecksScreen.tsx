import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryList, Screen } from '../../components';
import { useStormChecks } from '../../hooks/monitoring/useMonitoring';
import { StormCheckRow } from './StormCheckRow';

export function StormChecksScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useStormChecks();
  return (
    <Screen isScrollable={false}>
      <QueryList
        query={query}
        getKey={({ siteId }) => siteId}
        renderItem={(check) => <StormCheckRow check={check} />}
        empty={<EmptyState icon={ListChecks} title={t('tasks.emptyTitle')} />}
      />
    </Screen>
  );
}
