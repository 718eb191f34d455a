import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { Card, Section, Text } from '../../../components';

export function MethodSection({ method }: { method: Schemas['StudyMethod'] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('studies.method.title')}>
      <Card title={t(`studies.method.${method}.name`)}>
        <Text variant="caption">{t(`studies.method.${method}.scope`)}</Text>
        <Text variant="caption">{t(`studies.method.${method}.notAssessed`)}</Text>
        <Text variant="caption" color="textSecondary">
          {t('studies.method.secondarySources')}
        </Text>
      </Card>
    </Section>
  );
}
