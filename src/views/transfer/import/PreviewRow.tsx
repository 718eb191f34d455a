import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Notice,
  Row,
  spacing,
  Stack,
  Text,
  Touchable,
  useFormat,
} from '../../../components';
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
  const problems = action === 'invalid' ? row.errors : row.warnings;

  const content = (
    <Stack gap="xs" style={styles.row}>
      <Row style={styles.header}>
        <Text variant="bodyStrong">{site.name || t('transfer.row.unnamed')}</Text>
        <Badge label={t(`transfer.actions.${action}`)} {...ROW_APPEARANCES[action]} />
      </Row>
      <Text variant="caption" color="textSecondary">
        {joinDetails([
          t('transfer.row.number', { number: row.rowNumber }),
          site.address,
          site.locationPrecision === 'locality' && t('sites.labels.approximate_location'),
        ])}
      </Text>
      {installation && (
        <Text variant="caption">
          {joinDetails([
            getInstallationName(installation, t),
            installation.lastInspectionOn &&
              t('transfer.row.inspectedOn', { date: formatDate(installation.lastInspectionOn) }),
          ])}
        </Text>
      )}
      {changes.map(({ field, label, oldValue, newValue }) => (
        <Text key={field} variant="captionStrong" color="primary">
          {oldValue === undefined
            ? t('transfer.row.addition', { label, newValue })
            : t('transfer.row.change', { label, oldValue, newValue })}
        </Text>
      ))}
      {problems.map(({ field, code, column, header, message }) => (
        <Notice
          key={`${field}:${code}`}
          tone={action === 'invalid' ? 'alert' : 'due'}
          title={joinDetails([column && t('transfer.columns.column', { letter: column }), header])}
          message={message}
        />
      ))}
    </Stack>
  );

  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  header: { justifyContent: 'space-between' },
});
