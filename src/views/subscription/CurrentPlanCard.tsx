import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Card, Columns, Metric, Notice, ProgressBar, Stack, Text } from '../../components';
import { useUser } from '../../hooks/useSession';

interface UsageMeterProps {
  resource: 'sites' | 'users';
  usedCount: number;
  /** Absent when the plan has no limit. */
  maxCount?: number;
}

function UsageMeter({ resource, usedCount, maxCount }: UsageMeterProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`subscription.columns.${resource}`);

  if (maxCount === undefined) {
    return <Metric label={label} value={t('subscription.usage.unlimited', { used: usedCount })} />;
  }
  return (
    <Stack gap="xs">
      <Metric label={label} value={t('common.progress', { current: usedCount, total: maxCount })} />
      <ProgressBar
        label={label}
        ratio={usedCount / maxCount}
        tone={usedCount > maxCount ? 'due' : 'primary'}
      />
      {usedCount > maxCount && (
        <Text variant="caption" color="due">
          {t('subscription.usage.readOnly', { excess: usedCount - maxCount })}
        </Text>
      )}
    </Stack>
  );
}

export function CurrentPlanCard({
  subscription,
}: {
  subscription: Schemas['Subscription'];
}): ReactElement {
  const { t } = useTranslation();
  const { companyName } = useUser();
  const { plan, siteCount, userCount, canManage } = subscription;

  return (
    <Card>
      <Metric
        isLarge
        label={
          companyName
            ? t('subscription.companyPlan', { company: companyName })
            : t('subscription.ownPlan')
        }
        value={t(`subscription.plans.${plan.id}`)}
      />
      <Columns minColumnWidth={110}>
        <UsageMeter resource="sites" usedCount={siteCount} maxCount={plan.maxSites} />
        {companyName && (
          <UsageMeter resource="users" usedCount={userCount} maxCount={plan.maxUsers} />
        )}
      </Columns>
      {!canManage && <Notice message={t('subscription.managedByAdmin')} />}
    </Card>
  );
}
