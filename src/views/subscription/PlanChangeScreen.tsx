import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent, Card, Metric, Notice, Text, useFormat, useOverlays } from '../../components';
import {
  usePlanChangePreview,
  useSubscriptionActions,
} from '../../hooks/subscription/useSubscription';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../navigation/types';
import { FormScreen } from '../shared/FormScreen';
import { describeMonthlyPrice } from './describeMonthlyPrice';
import { PlanLimits } from './PlanLimits';
import { PlanLosses } from './PlanLosses';

/** Shows what a plan costs and what it would make read-only, before the user buys it. */
export function PlanChangeScreen({ route, navigation }: ScreenProps<'PlanChange'>): ReactElement {
  const { offer, isImmediate } = route.params;
  const { t } = useTranslation();
  const formatter = useFormat();
  const { showToast } = useOverlays();
  const { data, errorMessage, refresh } = usePlanChangePreview(offer.plan.id);
  const { purchasePlan } = useSubscriptionActions();
  const planName = t(`subscription.plans.${offer.plan.id}`);
  const confirmLabel = t(isImmediate ? 'common.actions.confirm' : 'subscription.purchase.order');

  const submission = useAction(async () => {
    const result = await purchasePlan(offer.plan.id);
    showToast(
      t(`subscription.purchase.results.${result}`, { plan: planName }),
      result === 'cancelled' ? 'neutral' : 'ok',
    );
    navigation.goBack();
  });

  return (
    <AsyncContent data={data} errorMessage={errorMessage} onRetry={refresh}>
      {(preview) => (
        <FormScreen
          submission={submission}
          submitLabel={submission.errorMessage ? t('common.actions.retry') : confirmLabel}
          onSubmit={submission.run}
        >
          <Card>
            <Metric isLarge label={t('subscription.purchase.newPlan')} value={planName} />
            <Text>{describeMonthlyPrice(offer.price, t, formatter)}</Text>
            <PlanLimits plan={offer.plan} />
          </Card>
          <PlanLosses preview={preview} />
          <Notice
            message={t(
              isImmediate
                ? 'subscription.purchase.immediate'
                : 'subscription.purchase.afterPayment',
            )}
          />
        </FormScreen>
      )}
    </AsyncContent>
  );
}
