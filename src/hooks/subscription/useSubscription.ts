import { useMemo } from 'react';
import type { Schemas } from '../../api/types';
import type { BillingService, PurchaseResult } from '../../services/billing';
import { type QueryResult, useQuery } from '../useQuery';
import { useUserStores } from '../useStores';

interface SubscriptionOverview {
  subscription: Schemas['Subscription'];
  offers: Schemas['PlanOffer'][];
}

const SUBSCRIPTION_KEY = ['subscription'];

function useBilling(): BillingService {
  const { api, services } = useUserStores();
  return useMemo(() => services.createBilling(api), [api, services]);
}

export function useSubscription(): QueryResult<SubscriptionOverview> {
  const billing = useBilling();
  return useQuery({
    key: SUBSCRIPTION_KEY,
    async fetch() {
      const [subscription, offers] = await Promise.all([billing.currentPlan(), billing.getPlans()]);
      return { subscription, offers };
    },
    events: ['user:changed'],
  });
}

/** What the plan would make read-only or unavailable. */
export function usePlanChangePreview(
  planId: Schemas['PlanId'],
): QueryResult<Schemas['PlanChangePreview']> {
  return useQuery({
    key: ['planChangePreview', planId],
    fetch: (api) => api.get('/subscription/preview', { params: { query: { planId } } }),
    isPersisted: false,
  });
}

interface SubscriptionActions {
  purchasePlan(planId: Schemas['PlanId']): Promise<PurchaseResult>;
  restorePlan(): Promise<Schemas['Plan']>;
  cancelOrder(orderId: string): Promise<void>;
}

export function useSubscriptionActions(): SubscriptionActions {
  const { api, queries, profile } = useUserStores();
  const billing = useBilling();

  async function refreshPlan(): Promise<void> {
    queries.invalidate(SUBSCRIPTION_KEY);
    await profile.refresh();
  }

  return {
    purchasePlan: async (planId) => {
      const result = await billing.purchase(planId);
      await refreshPlan();
      return result;
    },
    restorePlan: async () => {
      const { plan } = await billing.restore();
      await refreshPlan();
      return plan;
    },
    cancelOrder: (id) =>
      api.delete('/subscription/orders/{id}', { params: { path: { id } } }).then(refreshPlan),
  };
}
