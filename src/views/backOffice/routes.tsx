import type { RouteDefinitions } from '../navigation/types';
import { BackOfficeScreen } from './BackOfficeScreen';
import { DeclineOrderScreen } from './DeclineOrderScreen';
import { OrdersScreen } from './OrdersScreen';

export type BackOfficeParams = {
  BackOffice: undefined;
  DeclineOrder: { orderId: string; number: number; holderName: string };
  Orders: undefined;
};

export const backOfficeRoutes: RouteDefinitions<BackOfficeParams> = {
  BackOffice: { component: BackOfficeScreen, titleKey: 'navigation.menu.BackOffice' },
  DeclineOrder: { component: DeclineOrderScreen, titleKey: 'subscription.orders.declineTitle' },
  Orders: { component: OrdersScreen, titleKey: 'subscription.orders.title' },
};
