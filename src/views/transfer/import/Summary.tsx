import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../../api/types';
import {
  Columns,
  Divider,
  Icon,
  Metric,
  Row,
  spacing,
  Stack,
  STATUS_ICONS,
  Text,
  useFormat,
} from '../../../components';

interface SummaryProps {
  summary: Schemas['ImportSummary'];
}

const COUNT_KEYS = ['createdSiteCount', 'updatedSiteCount', 'createdInstallationCount'] as const;

const NOTES = [
  { key: 'invalidRowCount', icon: TriangleAlert, color: 'alert' },
  { key: 'unlocatedSiteCount', icon: EyeOff, color: 'due' },
  { key: 'overdueSiteCount', icon: STATUS_ICONS.due, color: 'due' },
  { key: 'approximateSiteCount', icon: MapPin, color: 'textSecondary' },
] as const;

export function SummaryCounts({ summary }: SummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const keys = COUNT_KEYS.filter((key) => key !== 'createdInstallationCount' || summary[key] > 0);
  return (
    <View style={styles.section}>
      <Columns minColumnWidth={96}>
        {keys.map((key) => (
          <Metric
            key={key}
            label={t(`transfer.summary.${key}`)}
            value={formatNumber(summary[key])}
            isLarge
          />
        ))}
      </Columns>
    </View>
  );
}

/** What needs the user's attention. */
export function SummaryNotes({ summary }: SummaryProps): ReactNode {
  const { t } = useTranslation();
  const notes = NOTES.filter(({ key }) => summary[key] > 0);
  if (notes.length === 0) {
    return null;
  }
  return (
    <>
      <Divider />
      <Stack gap="sm" style={styles.section}>
        {notes.map(({ key, icon, color }) => (
          <Row key={key}>
            <Icon icon={icon} color={color} size={16} />
            <Text variant="caption" color={color}>
              {t(`transfer.summary.${key}`, { count: summary[key] })}
            </Text>
          </Row>
        ))}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
