import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListGroup, ListRow, Notice, useTheme } from '../../components';
import { useWorkbookExport } from '../../hooks/transfer/useWorkbookExport';

export function TemplateCard(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { run, isPending, errorMessage } = useWorkbookExport();

  return (
    <>
      <ListGroup>
        <ListRow
          icon={FileDown}
          title={t('transfer.template.title')}
          subtitle={t('transfer.template.description')}
          trailing={isPending && <ActivityIndicator color={colors.primary} />}
          onPress={() => run('template')}
        />
      </ListGroup>
      {errorMessage ? <Notice tone="alert" message={errorMessage} /> : null}
    </>
  );
}
