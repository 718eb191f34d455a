import type { Schemas } from '../../api/types';
import type { RouteDefinitions } from '../navigation/types';
import { PlanChangeScreen } from './PlanChangeScreen';
import { SubscriptionScreen } from './SubscriptionScreen';

export type SubscriptionParams = {
  /** `isImmediate`: the plan applies without a platform admin. */
  PlanChange: { offer: Schemas['PlanOffer']; isImmediate: boolean };
  Subscription: { reason?: string } | undefined;
};

export const subscriptionRoutes: RouteDefinitions<SubscriptionParams> = {
  PlanChange: { component: PlanChangeScreen, titleKey: 'subscription.purchase.title' },
  Subscription: { component: SubscriptionScreen, titleKey: 'navigation.menu.Subscription' },
};
