import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useFormat, useOverlays } from '../../components';
import { useSubscriptionActions } from '../../hooks/subscription/useSubscription';
import { type AsyncAction, useAction } from '../../hooks/useAction';
import { describeMonthlyPrice, describePlanLosses } from './planTexts';

type PurchaseArguments = [offer: Schemas['PlanOffer'], subscription: Schemas['Subscription']];

/** Shows what a plan costs and what it would make read-only, and buys it once the user confirms. */
export function usePlanPurchase(): AsyncAction<PurchaseArguments> {
  const { t } = useTranslation();
  const formatter = useFormat();
  const { askConfirmation, showToast } = useOverlays();
  const { previewPlan, purchasePlan } = useSubscriptionActions();

  return useAction<PurchaseArguments>(async (offer, subscription) => {
    const planId = offer.plan.id;
    const plan = t(`subscription.plans.${planId}`);
    const losses = describePlanLosses(await previewPlan(planId), t);
    const isImmediate = subscription.isActivationImmediate || planId === 'free';

    const isConfirmed = await askConfirmation({
      title: t('subscription.purchase.title', { plan }),
      message: [
        describeMonthlyPrice(offer.price, t, formatter),
        ...losses,
        t(isImmediate ? 'subscription.purchase.immediate' : 'subscription.purchase.afterPayment'),
      ].join('\n\n'),
      confirmLabel: t(isImmediate ? 'common.actions.confirm' : 'subscription.purchase.order'),
      isDestructive: losses.length > 0,
    });
    if (!isConfirmed) {
      return;
    }
    const result = await purchasePlan(planId);
    showToast(t(`subscription.purchase.results.${result}`, { plan }));
  });
}
