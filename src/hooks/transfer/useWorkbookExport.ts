import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { getToday } from '../../utils/dates';
import { type AsyncAction, useAction } from '../useAction';
import { useUserStores } from '../useStores';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Downloads a workbook and opens the share sheet. */
export function useWorkbookExport(): AsyncAction<[Schemas['ExportContent']]> {
  const { t } = useTranslation();
  const { transfers, services } = useUserStores();

  return useAction(async (content: Schemas['ExportContent']) => {
    const fileName = `fulmara-${t(`transfer.fileNames.${content}`)}-${getToday()}.xlsx`;
    const file = await transfers.download(`/site-exports?content=${content}`, fileName);
    await services.share.shareFile({ ...file, mimeType: XLSX_MIME_TYPE }, fileName);
  });
}
