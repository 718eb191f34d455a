import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import {
  Button,
  ListGroup,
  ListRow,
  Notice,
  PagedList,
  Screen,
  Select,
  SelectSheet,
} from '../../../components';
import { assignField, findMissingColumn, type ImportField } from '../../../utils/transfer/columns';
import { ColumnRow, getColumnTitle } from './ColumnRow';
import { StepHeading } from './StepHeading';

interface ColumnsStepProps {
  fileName: string;
  preview: Schemas['ImportPreview'];
  /** The field of each of the preview's columns. */
  fields: ImportField[];
  errorNotice: ReactNode;
  onFieldsChange: (fields: ImportField[]) => void;
  onSheetChange: (sheetName: string) => void;
  onChooseFile: () => unknown;
  onContinue: () => unknown;
}

export function ColumnsStep({
  fileName,
  preview: { columns, fieldChoices, rows, sheetName, sheetNames },
  fields,
  errorNotice,
  onFieldsChange,
  onSheetChange,
  onChooseFile,
  onContinue,
}: ColumnsStepProps): ReactElement {
  const { t } = useTranslation();
  const [picker, setPicker] = useState({ columnIndex: 0, isVisible: false });
  const missingColumn = findMissingColumn(fields);

  function renderColumn(column: Schemas['ImportColumn']): ReactElement {
    const columnIndex = columns.indexOf(column);
    return (
      <ColumnRow
        column={column}
        choice={fieldChoices.find(({ value }) => value === fields[columnIndex])!}
        onPress={() => setPicker({ columnIndex, isVisible: true })}
      />
    );
  }

  const header = (
    <>
      <ListGroup>
        <ListRow
          icon={FileSpreadsheet}
          title={fileName}
          subtitle={t('transfer.columns.rowCount', { count: rows.length })}
        />
      </ListGroup>
      {sheetNames.length > 1 && (
        <Select
          label={t('transfer.columns.sheet')}
          options={sheetNames.map((name) => ({ value: name, label: name }))}
          value={sheetName}
          onChange={(name) => name !== sheetName && onSheetChange(name)}
        />
      )}
      <StepHeading title={t('transfer.columns.title')} message={t('transfer.columns.message')} />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      footer={
        missingColumn ? (
          <Notice tone="due" message={t(`transfer.columns.missing.${missingColumn}`)} />
        ) : (
          errorNotice
        )
      }
      actions={
        <>
          <Button variant="secondary" label={t('transfer.file.change')} onPress={onChooseFile} />
          <Button
            label={t('common.actions.continue')}
            isDisabled={missingColumn !== undefined}
            onPress={onContinue}
          />
        </>
      }
    >
      <PagedList
        items={columns}
        getKey={(column) => column.letter}
        renderItem={renderColumn}
        header={header}
      />
      <SelectSheet
        label={getColumnTitle(columns[picker.columnIndex], t)}
        options={fieldChoices}
        value={fields[picker.columnIndex]}
        isVisible={picker.isVisible}
        onChange={(field) =>
          onFieldsChange(assignField(fields, picker.columnIndex, field as ImportField))
        }
        onClose={() => setPicker({ ...picker, isVisible: false })}
      />
    </Screen>
  );
}
