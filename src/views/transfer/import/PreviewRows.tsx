import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow, PagedList, useFormat } from '../../../components';
import {
  groupRows,
  type ImportRow,
  ROW_FILTERS,
  type RowFilter,
} from '../../../utils/transfer/rows';
import { PreviewRow } from './PreviewRow';
import { RowValuesSheet } from './RowValuesSheet';

interface PreviewRowsProps {
  /** Not empty. */
  rows: ImportRow[];
  /** Shown above the filters. */
  children: ReactNode;
}

export function PreviewRows({ rows, children }: PreviewRowsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const rowsByFilter = useMemo(() => groupRows(rows), [rows]);
  const [filter, setFilter] = useState<RowFilter>('all');
  const [sheet, setSheet] = useState({ row: rows[0], isVisible: false });
  const filterOptions = ROW_FILTERS.filter((value) => rowsByFilter[value].length > 0).map(
    (value) => ({
      value,
      label: `${t(`transfer.filters.${value}`)} ${formatNumber(rowsByFilter[value].length)}`,
    }),
  );

  function renderRow(row: ImportRow): ReactElement {
    const openSheet = (): void => setSheet({ row, isVisible: true });
    return <PreviewRow row={row} onPress={row.action === 'invalid' ? undefined : openSheet} />;
  }

  return (
    <>
      <PagedList
        items={rowsByFilter[filter]}
        getKey={(row) => String(row.rowNumber)}
        renderItem={renderRow}
        header={
          <>
            {children}
            <ChipRow
              label={t('transfer.filters.label')}
              options={filterOptions}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
      />
      <RowValuesSheet {...sheet} onClose={() => setSheet({ ...sheet, isVisible: false })} />
    </>
  );
}
