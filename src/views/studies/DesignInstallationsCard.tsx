import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Notice, Text, useOverlays, ValueRow } from '../../components';
import { useDesignInstallations } from '../../hooks/studies/useDesignInstallations';
import { useAction } from '../../hooks/useAction';
import type { Study } from '../../utils/studies/types';

export function DesignInstallationsCard({ study }: { study: Study }): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { totalCount, missingTypes, createMissing } = useDesignInstallations(study);
  const { run, errorMessage } = useAction(async () => {
    const { deletedCount } = await createMissing();
    if (deletedCount > 0) {
      showToast(t('studies.installations.deletedEarlier'), 'alert');
    }
  });

  if (missingTypes.length === 0) {
    return <Notice tone="ok" message={t('studies.installations.created', { count: totalCount })} />;
  }
  return (
    <Card title={t('studies.installations.title')}>
      <Text variant="caption" color="textSecondary">
        {t('studies.installations.hint')}
      </Text>
      <ValueRow
        isPadded={false}
        label={t('studies.installations.type')}
        value={t(`installations.type.${missingTypes[0]}`)}
      />
      {errorMessage ? <Notice tone="alert" message={errorMessage} /> : null}
      <Button
        variant="secondary"
        icon={Plus}
        label={t('studies.installations.create', { count: missingTypes.length })}
        onPress={run}
      />
    </Card>
  );
}
