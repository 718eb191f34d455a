import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { IconTile, ProgressBar, Screen, Stack, Text, useTheme } from '../../../components';
import type { ImportRequest } from '../../../hooks/transfer/useSiteImport';

export interface RequestProgressProps {
  fileName: string;
  request: ImportRequest;
}

export function RequestProgress({ fileName, request }: RequestProgressProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { kind, uploadRatio, progress } = request;
  const isUploading = uploadRatio < 1;
  const title = progress
    ? t('transfer.progress.writing', progress)
    : t(isUploading ? 'transfer.progress.uploading' : 'transfer.progress.reading');
  const ratio = progress ? progress.writtenCount / progress.totalCount : uploadRatio;

  return (
    <Screen>
      <Stack gap="lg" style={styles.content}>
        <Stack gap="sm" style={styles.heading}>
          <IconTile icon={FileSpreadsheet} size={56} />
          <Text variant="heading" role="heading" isCentered>
            {title}
          </Text>
          <Text color="textSecondary" isCentered>
            {fileName}
          </Text>
        </Stack>
        {progress || isUploading ? (
          <ProgressBar label={title} ratio={ratio} />
        ) : (
          <ActivityIndicator color={colors.primary} />
        )}
        <Text variant="caption" color="textSecondary" isCentered>
          {t(`transfer.progress.${kind}Hint`)}
        </Text>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 320,
  },
  heading: { alignItems: 'center' },
});
