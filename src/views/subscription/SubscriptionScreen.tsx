import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { AsyncContent, Button, Notice, OfflineNotice, Screen } from '../../components';
import { useSubscription } from '../../hooks/subscription/useSubscription';
import { useUser } from '../../hooks/useSession';
import type { ScreenProps } from '../navigation/types';
import { CurrentPlanCard } from './CurrentPlanCard';
import { OrderNotice } from './OrderNotice';
import { PlanNotes } from './PlanNotes';
import { PlanTable } from './PlanTable';

export function SubscriptionScreen({
  route,
  navigation,
}: ScreenProps<'Subscription'>): ReactElement {
  const { t } = useTranslation();
  const { data, errorMessage, isOffline, updatedAt, refresh } = useSubscription();
  const [chosenPlanId, setChosenPlanId] = useState<Schemas['PlanId']>();
  const newOffer = data?.offers.find(
    ({ plan }) => plan.id === chosenPlanId && plan.id !== data.subscription.plan.id,
  );

  // The reason describes the plan that the user had when this screen opened.
  const { planId } = useUser();
  const [initialPlanId] = useState(planId);
  const reason = planId === initialPlanId ? route.params?.reason : undefined;

  function reviewOffer(offer: Schemas['PlanOffer']): void {
    const isImmediate = data?.subscription.isActivationImmediate || offer.plan.id === 'free';
    navigation.navigate('PlanChange', { offer, isImmediate });
  }

  return (
    <Screen
      onRefresh={refresh}
      actions={
        newOffer && (
          <Button
            label={t('subscription.purchase.switch', {
              plan: t(`subscription.plans.${newOffer.plan.id}`),
            })}
            onPress={() => reviewOffer(newOffer)}
          />
        )
      }
    >
      {reason && <Notice tone="due" title={t('subscription.limitReached')} message={reason} />}
      {isOffline && <OfflineNotice lastUpdatedAt={updatedAt} />}
      <AsyncContent data={data} errorMessage={errorMessage} onRetry={refresh}>
        {({ subscription, offers }) => (
          <>
            {subscription.latestOrder && <OrderNotice order={subscription.latestOrder} />}
            <CurrentPlanCard subscription={subscription} />
            <PlanTable
              offers={offers}
              currentPlanId={subscription.plan.id}
              chosenPlanId={chosenPlanId ?? subscription.plan.id}
              canChoose={subscription.canManage}
              onChoose={setChosenPlanId}
            />
            <PlanNotes subscription={subscription} />
          </>
        )}
      </AsyncContent>
    </Screen>
  );
}
