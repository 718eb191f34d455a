import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, Section } from '../../components';
import { useStormChecks } from '../../hooks/monitoring/useMonitoring';
import { StormCheckRow } from './StormCheckRow';

const VISIBLE_CHECK_COUNT = 3;

/** The top of the ranking. The task list below it has every check, also when this cannot load. */
export function StormChecksSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: checks = [] } = useStormChecks();
  if (checks.length === 0) {
    return null;
  }
  const seeAllAction = {
    label: t('common.actions.seeAll'),
    onPress: () => navigation.navigate('StormChecks'),
  };
  return (
    <Section
      title={t('monitoring.checks.title')}
      action={checks.length > VISIBLE_CHECK_COUNT ? seeAllAction : undefined}
    >
      <ListGroup>
        {checks.slice(0, VISIBLE_CHECK_COUNT).map((check) => (
          <StormCheckRow key={check.siteId} check={check} />
        ))}
      </ListGroup>
    </Section>
  );
}
