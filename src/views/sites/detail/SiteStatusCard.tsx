import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Site } from '../../../api/types';
import {
  Card,
  Columns,
  Divider,
  Metric,
  Row,
  spacing,
  Stack,
  StatusBadge,
  useFormat,
  useIsCompact,
} from '../../../components';
import { SiteStrikeSummary } from '../../alerts/SiteStrikeSummary';
import { isLocated } from '../../map/siteShapes';
import { hasConditions, SiteConditions } from '../SiteConditions';
import { SiteAddressRow } from './SiteAddressRow';
import { SiteMiniMap } from './SiteMiniMap';

export function SiteStatusCard({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isCompact = useIsCompact();
  const SummaryLayout = isCompact ? Stack : Row;
  const { lastInspectionOn, nextInspectionOn } = site;
  return (
    <Card isPadded={false}>
      {isLocated(site) && <SiteMiniMap site={site} />}
      <Stack gap="sm" style={styles.block}>
        <SummaryLayout gap="md">
          <View style={!isCompact && styles.summary}>
            <SiteStrikeSummary siteId={site.id} />
          </View>
          <View>
            <StatusBadge status={site.status} />
          </View>
        </SummaryLayout>
        {hasConditions(site) && <SiteConditions site={site} />}
      </Stack>
      <Divider />
      <View style={styles.block}>
        <Columns minColumnWidth={120}>
          <Metric
            label={t('sites.detail.lastInspection')}
            value={lastInspectionOn ? formatDate(lastInspectionOn) : t('sites.detail.noInspection')}
          />
          <Metric
            label={t('sites.detail.nextInspection')}
            value={nextInspectionOn ? formatDate(nextInspectionOn) : t('sites.detail.notScheduled')}
            color={site.overdueDayCount ? 'due' : 'text'}
          />
        </Columns>
      </View>
      <Divider />
      <SiteAddressRow site={site} />
    </Card>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
  summary: { flex: 1 },
});
