import FileArchive from 'lucide-react-native/icons/file-archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow, useOverlays, useTheme } from '../../components';
import { useAccountActions } from '../../hooks/settings/useAccountActions';
import { useAction } from '../../hooks/useAction';

export function DataExportRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { showToast } = useOverlays();
  const { exportData } = useAccountActions();
  const { run, isPending } = useAction(exportData, {
    onError: (message) => showToast(message, 'alert'),
  });

  return (
    <ListRow
      icon={FileArchive}
      title={t('settings.export.title')}
      subtitle={t(isPending ? 'settings.export.preparing' : 'settings.export.description')}
      trailing={isPending && <ActivityIndicator color={colors.primary} />}
      hasChevron={false}
      onPress={() => run(t('settings.export.title'))}
    />
  );
}
