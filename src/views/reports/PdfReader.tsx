import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AsyncContent, Button, ErrorState, useOverlays } from '../../components';
import { useAction } from '../../hooks/useAction';
import type { QueryResult } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useServices';
import type { LocalFile } from '../../services/files';

interface PdfProps {
  pdf: QueryResult<LocalFile>;
  title: string;
}

export function PdfReader({
  pdf,
  title,
  isImmutable,
}: PdfProps & { isImmutable: boolean }): ReactElement {
  const { t } = useTranslation();
  const { PdfView } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  async function retryDisplay(): Promise<void> {
    await pdf.refresh();
    setHasFailed(false);
  }

  if (hasFailed) {
    return <ErrorState message={t('reports.unreadable')} onRetry={retryDisplay} />;
  }
  return (
    <AsyncContent data={pdf.data} errorMessage={pdf.errorMessage} onRetry={pdf.refresh}>
      {(file) => (
        <PdfView
          // A new download of a changing file has the same path.
          key={isImmutable ? undefined : pdf.updatedAt}
          file={file}
          accessibilityLabel={title}
          onError={() => setHasFailed(true)}
        />
      )}
    </AsyncContent>
  );
}

export function SharePdfButton({ pdf: { data: file }, title }: PdfProps): ReactElement {
  const { t } = useTranslation();
  const { share } = useServices();
  const { showToast } = useOverlays();
  const { run } = useAction(share.shareFile, { onError: (message) => showToast(message, 'alert') });
  return (
    <Button
      icon={Share2}
      label={t('common.actions.share')}
      isDisabled={!file}
      onPress={() => file && run(file, title)}
    />
  );
}
