import { StackActions, useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createStyles, IconButton, Notice, Row, spacing, Stack, Text } from '../../../components';
import type { Report } from '../../../hooks/reports/useReports';
import { joinDetails } from '../../../utils/text';
import { ReportStatus } from '../ReportRow';
import { useReportMenu } from './useReportMenu';

export function ReportHeader({
  report,
  isSaved,
}: {
  report: Report;
  isSaved: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const showMenu = useReportMenu(report, isSaved);
  const nextRevisionAction = {
    label: t('reports.detail.openNext'),
    onPress: () =>
      navigation.dispatch(StackActions.replace('ReportDetail', { reportId: report.nextId })),
  };
  return (
    <Stack gap="sm" style={styles.header}>
      <Row gap="xs" style={styles.summary}>
        <Stack gap="xs" style={styles.texts}>
          <Text variant="bodyStrong" role="heading" numberOfLines={2}>
            {report.title}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {joinDetails([
              report.siteName,
              report.issuerName,
              isSaved && t('reports.filters.saved'),
            ])}
          </Text>
          <ReportStatus report={report} />
        </Stack>
        <IconButton icon={Ellipsis} label={t('common.actions.more')} onPress={showMenu} />
      </Row>
      {report.supersededAt ? (
        <Notice
          tone="due"
          message={t(
            report.nextId ? 'reports.detail.superseded' : 'reports.detail.supersededUnshared',
          )}
          action={report.nextId ? nextRevisionAction : undefined}
        />
      ) : null}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  // The button's touch target extends into the margin.
  summary: { marginRight: -spacing.md },
  texts: { flex: 1 },
}));
