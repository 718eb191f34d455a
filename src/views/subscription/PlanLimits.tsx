import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Columns, Text, useFormat } from '../../components';

interface LimitCellProps {
  label: string;
  value: string;
  isIncluded?: boolean;
}

function LimitCell({ label, value, isIncluded = true }: LimitCellProps): ReactElement {
  return (
    <View>
      <Text variant="small" color="textSecondary">
        {label}
      </Text>
      <Text
        variant={isIncluded ? 'captionStrong' : 'caption'}
        color={isIncluded ? 'text' : 'textSecondary'}
      >
        {value}
      </Text>
    </View>
  );
}

export function PlanLimits({ plan }: { plan: Schemas['Plan'] }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const hasProTools = plan.studies && plan.reports && plan.directoryListing;

  return (
    <Columns>
      <Columns minColumnWidth={60}>
        <LimitCell
          label={t('subscription.columns.sites')}
          value={
            plan.maxSites === undefined ? t('subscription.noLimit') : formatNumber(plan.maxSites)
          }
        />
        <LimitCell label={t('subscription.columns.users')} value={formatNumber(plan.maxUsers)} />
      </Columns>
      <Columns minColumnWidth={60}>
        <LimitCell
          label={t('subscription.columns.alerts')}
          value={t(plan.alerts ? 'common.yes' : 'subscription.inAppOnly')}
          isIncluded={plan.alerts}
        />
        <LimitCell
          label={t('subscription.columns.proTools')}
          value={t(hasProTools ? 'common.yes' : 'common.no')}
          isIncluded={hasProTools}
        />
      </Columns>
    </Columns>
  );
}
