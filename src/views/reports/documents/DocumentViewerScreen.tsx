import { type ReactElement, useLayoutEffect } from 'react';

import { OfflineNotice, Screen } from '../../../components';
import { usePdfFile } from '../../../hooks/reports/usePdfFile';
import type { ScreenProps } from '../../navigation/types';
import { PdfReader, SharePdfButton } from '../PdfReader';

export function DocumentViewerScreen({
  route,
  navigation,
}: ScreenProps<'DocumentViewer'>): ReactElement {
  const { title, request } = route.params;
  const pdf = usePdfFile(request);
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
  return (
    <Screen
      isScrollable={false}
      footer={
        pdf.isOffline && !request.isImmutable && <OfflineNotice lastUpdatedAt={pdf.updatedAt} />
      }
      actions={<SharePdfButton pdf={pdf} title={title} />}
    >
      <PdfReader pdf={pdf} title={title} isImmutable={request.isImmutable} />
    </Screen>
  );
}
