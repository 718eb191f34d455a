import Columns3 from 'lucide-react-native/icons/columns-3';
import Eye from 'lucide-react-native/icons/eye';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListGroup, ListRow, Notice, Screen } from '../../../components';
import { MAX_FILE_MEGABYTES } from '../../../hooks/transfer/useSiteImport';
import { ConnectionNotice } from '../ConnectionNotice';
import { TemplateCard } from '../TemplateCard';
import { StepHeading } from './StepHeading';

interface FileStepProps {
  /** The name of the refused file, if any. */
  fileName: string;
  isFileTooLarge: boolean;
  errorMessage: string | undefined;
  onChooseFile: () => unknown;
}

const TOPICS = [
  { key: 'formats', icon: FileSpreadsheet },
  { key: 'columns', icon: Columns3 },
  { key: 'preview', icon: Eye },
] as const;

export function FileStep({
  fileName,
  isFileTooLarge,
  errorMessage,
  onChooseFile,
}: FileStepProps): ReactElement {
  const { t } = useTranslation();
  const limit = { megabytes: MAX_FILE_MEGABYTES };
  const refusal = isFileTooLarge ? t('transfer.file.tooLarge', limit) : errorMessage;

  return (
    <Screen
      footer={refusal ? <Notice tone="alert" title={fileName} message={refusal} /> : null}
      actions={
        <Button label={t('transfer.file.choose')} icon={FolderOpen} onPress={onChooseFile} />
      }
    >
      <ConnectionNotice />
      <StepHeading title={t('transfer.file.title')} message={t('transfer.file.message')} />
      <ListGroup>
        {TOPICS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            iconTone="neutral"
            title={t(`transfer.file.${key}.title`)}
            subtitle={t(`transfer.file.${key}.description`, limit)}
          />
        ))}
      </ListGroup>
      <TemplateCard />
    </Screen>
  );
}
