import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { type Action, Button, Card, Notice, Screen, useOverlays } from '../../../components';
import { PreviewMap } from './PreviewMap';
import { PreviewRows } from './PreviewRows';
import { SummaryCounts, SummaryNotes } from './Summary';

interface PreviewStepProps {
  preview: Schemas['ImportPreview'];
  errorNotice: ReactNode;
  onBack: () => void;
  onImport: () => unknown;
}

export function PreviewStep({
  preview: { rows, summary, planError },
  errorNotice,
  onBack,
  onImport,
}: PreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation } = useOverlays();
  const siteCount = summary.createdSiteCount + summary.updatedSiteCount;
  const importLabel = t('transfer.preview.submit', { count: siteCount });

  async function confirmImport(): Promise<void> {
    const isConfirmed =
      summary.invalidRowCount === 0 ||
      (await askConfirmation({
        title: t('transfer.preview.skipTitle', { count: summary.invalidRowCount }),
        message: t('transfer.preview.skipMessage'),
        confirmLabel: importLabel,
      }));
    if (isConfirmed) {
      onImport();
    }
  }

  const mainAction: Action = planError
    ? {
        label: t('transfer.preview.seePlans'),
        onPress: () => navigation.navigate('Subscription', { reason: planError.message }),
      }
    : { label: importLabel, onPress: confirmImport };

  return (
    <Screen
      isScrollable={false}
      footer={errorNotice}
      actions={
        <>
          <Button variant="secondary" label={t('common.actions.back')} onPress={onBack} />
          {siteCount > 0 && <Button {...mainAction} />}
        </>
      }
    >
      <PreviewRows rows={rows}>
        {planError && (
          <Notice
            tone="alert"
            title={t('transfer.preview.planLimit')}
            message={planError.message}
          />
        )}
        {siteCount === 0 && <Notice message={t('transfer.preview.nothingToImport')} />}
        <Card isPadded={false}>
          <PreviewMap rows={rows} />
          <SummaryCounts summary={summary} />
          <SummaryNotes summary={summary} />
        </Card>
      </PreviewRows>
    </Screen>
  );
}
