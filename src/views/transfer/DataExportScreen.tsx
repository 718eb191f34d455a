import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, RadioGroup, Screen, Text } from '../../components';
import { useWorkbookExport } from '../../hooks/transfer/useWorkbookExport';
import { ConnectionNotice } from './ConnectionNotice';
import { TemplateCard } from './TemplateCard';

const CONTENTS = ['all', 'sites', 'inspections', 'defects'] as const;

export function DataExportScreen(): ReactElement {
  const { t } = useTranslation();
  const { run, errorMessage } = useWorkbookExport();
  const [content, setContent] = useState<(typeof CONTENTS)[number]>('all');

  return (
    <Screen
      footer={errorMessage ? <Notice tone="alert" message={errorMessage} /> : null}
      actions={
        <Button label={t('transfer.export.submit')} icon={Share} onPress={() => run(content)} />
      }
    >
      <ConnectionNotice />
      <Text color="textSecondary">{t('transfer.export.introduction')}</Text>
      <RadioGroup
        label={t('transfer.export.content')}
        options={CONTENTS.map((value) => ({
          value,
          label: t(`transfer.export.${value}.title`),
          description: t(`transfer.export.${value}.description`),
        }))}
        value={content}
        onChange={setContent}
      />
      <TemplateCard />
    </Screen>
  );
}
