import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Site } from '../../api/types';
import { Text, useFormat } from '../../components';
import { SiteLabels } from './SiteLabels';

export function hasConditions(site: Site): boolean {
  return site.labels.length > 0 || site.openDefectCount > 0 || Boolean(site.overdueDayCount);
}

/** Everything about a site that needs attention, one line each. */
export function SiteConditions({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const { strikeDueOn, openDefectCount, overdueDayCount } = site;
  // The line with the deadline says more than the label.
  const labels = site.labels.filter((label) => label !== 'check_after_strike' || !strikeDueOn);
  return (
    <View>
      {strikeDueOn ? (
        <Text variant="caption">
          {t('sites.facts.checkBy', { date: formatShortDate(strikeDueOn) })}
        </Text>
      ) : null}
      {openDefectCount > 0 && (
        <Text variant="caption">{t('sites.facts.openDefects', { count: openDefectCount })}</Text>
      )}
      {overdueDayCount ? (
        <Text variant="caption">{t('sites.facts.overdue', { count: overdueDayCount })}</Text>
      ) : null}
      <SiteLabels labels={labels} />
    </View>
  );
}
