import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../api/types';
import { Badge, ListRow, Notice, spacing, Stack, Text, useFormat } from '../../../components';
import { getInstallationName } from '../../../utils/fieldwork/names';
import { joinDetails } from '../../../utils/text';
import type { ImportRow } from '../../../utils/transfer/rows';
import { ROW_APPEARANCES } from './rowAppearances';

interface PreviewRowProps {
  row: ImportRow;
  onPress?: () => void;
}

export function PreviewRow({ row, onPress }: PreviewRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { action, site, installation, changes } = row;
  const rowLabel = t('transfer.row.number', { number: row.rowNumber });
  const problems = action === 'invalid' ? row.errors : row.warnings;

  function describeColumn({ column, header }: Schemas['ImportProblem']): string {
    return joinDetails([column && t('transfer.columns.column', { letter: column }), header]);
  }

  return (
    <View>
      <ListRow
        title={site.name || t('transfer.row.unnamed')}
        subtitle={joinDetails([rowLabel, site.address])}
        detail={joinDetails([
          installation && getInstallationName(installation, t),
          installation?.lastInspectionOn &&
            t('transfer.row.inspectedOn', { date: formatDate(installation.lastInspectionOn) }),
        ])}
        trailing={<Badge label={t(`transfer.actions.${action}`)} {...ROW_APPEARANCES[action]} />}
        onPress={onPress}
      >
        {changes.map(({ field, label, oldValue, newValue }) => (
          <Text key={field} variant="captionStrong" color="primary">
            {oldValue === undefined
              ? t('transfer.row.addition', { label, newValue })
              : t('transfer.row.change', { label, oldValue, newValue })}
          </Text>
        ))}
      </ListRow>
      {problems.length > 0 && (
        <Stack gap="sm" style={styles.problems}>
          {problems.map((problem) => (
            <Notice
              key={`${problem.field}:${problem.code}`}
              tone={action === 'invalid' ? 'alert' : 'due'}
              title={describeColumn(problem)}
              message={problem.message}
            />
          ))}
        </Stack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  problems: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
