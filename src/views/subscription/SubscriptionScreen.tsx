import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { AsyncContent, Notice, OfflineNotice, Screen } from '../../components';
import { useSubscription } from '../../hooks/subscription/useSubscription';
import { useUser } from '../../hooks/useSession';
import type { ScreenProps } from '../navigation/types';
import { CurrentPlanCard } from './CurrentPlanCard';
import { OrderNotice } from './OrderNotice';
import { PlanNotes } from './PlanNotes';
import { PlanTable } from './PlanTable';
import { PurchaseButton } from './PurchaseButton';
import { usePlanPurchase } from './usePlanPurchase';

export function SubscriptionScreen({ route }: ScreenProps<'Subscription'>): ReactElement {
  const { t } = useTranslation();
  const { data, errorMessage, isOffline, updatedAt, refresh } = useSubscription();
  const [chosenPlanId, setChosenPlanId] = useState<Schemas['PlanId']>();
  const purchase = usePlanPurchase();

  // The reason describes the plan that the user had when this screen opened.
  const { planId } = useUser();
  const [initialPlanId] = useState(planId);
  const reason = planId === initialPlanId ? route.params?.reason : undefined;

  const chosenOffer = data?.offers.find(
    ({ plan }) => plan.id === chosenPlanId && plan.id !== data.subscription.plan.id,
  );

  return (
    <Screen
      onRefresh={refresh}
      footer={
        purchase.errorMessage && (
          <Notice
            tone="alert"
            title={t('subscription.purchase.failed')}
            message={purchase.errorMessage}
          />
        )
      }
      actions={
        data?.subscription.canManage && (
          <PurchaseButton
            offer={chosenOffer}
            hasFailed={purchase.errorMessage !== undefined}
            onPurchase={(offer) => purchase.run(offer, data.subscription)}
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
              onChoose={(id) => {
                purchase.clearError();
                setChosenPlanId(id);
              }}
            />
            <PlanNotes subscription={subscription} />
          </>
        )}
      </AsyncContent>
    </Screen>
  );
}
