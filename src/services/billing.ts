import type { ApiClient } from '../api/client';
import type { Schemas } from '../api/types';

export type PurchaseResult =
  /** The plan is in effect. */
  | 'activated'
  /** The order waits for a platform admin, who activates it once it is paid. */
  | 'pending'
  /** Nothing changed. */
  | 'cancelled';

/** Every method rejects on failure, after which it can be called again. */
export interface BillingService {
  /** From the smallest plan to the largest. */
  getPlans(): Promise<Schemas['PlanOffer'][]>;
  purchase(planId: Schemas['PlanId']): Promise<PurchaseResult>;
  /** Recovers a plan that was bought on another phone. */
  restore(): Promise<Schemas['Subscription']>;
  currentPlan(): Promise<Schemas['Subscription']>;
}

/** There is no payment vendor: a purchase files an order, and the server holds the plan. */
export function createBillingService(api: ApiClient): BillingService {
  return {
    async getPlans() {
      const { items } = await api.get('/plans');
      return items;
    },
    async purchase(planId) {
      const order = await api.post('/subscription/orders', { body: { planId } });
      return order.state === 'activated' ? 'activated' : 'pending';
    },
    restore: () => api.get('/subscription'),
    currentPlan: () => api.get('/subscription'),
  };
}
