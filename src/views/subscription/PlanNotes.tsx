import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Button, Notice, Stack, Text, useOverlays } from '../../components';
import { useSubscriptionActions } from '../../hooks/subscription/useSubscription';
import { useUser } from '../../hooks/useSession';
import { useCommand } from '../shared/useCommand';

/** Explains the table's columns, and offers to restore a purchase. */
export function PlanNotes({
  subscription,
}: {
  subscription: Schemas['Subscription'];
}): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const runCommand = useCommand();
  const { restorePlan } = useSubscriptionActions();
  const { role } = useUser();
  const isProfessional = role === 'technician' || role === 'company_admin';

  async function restorePurchase(): Promise<void> {
    const plan = await restorePlan();
    showToast(t('subscription.restored', { plan: t(`subscription.plans.${plan.id}`) }));
  }

  return (
    <>
      {!isProfessional && <Notice message={t('subscription.notes.professionalAccount')} />}
      <Stack gap="sm">
        {(['alerts', 'proTools', 'sharing'] as const).map((note) => (
          <Text key={note} variant="caption" color="textSecondary">
            {t(`subscription.notes.${note}`)}
          </Text>
        ))}
        {subscription.canManage && !subscription.isActivationImmediate && (
          <Text variant="caption" color="textSecondary">
            {t('subscription.notes.payment')}
          </Text>
        )}
      </Stack>
      <Button
        variant="secondary"
        label={t('subscription.restore')}
        onPress={() => runCommand({ execute: restorePurchase })}
      />
    </>
  );
}
