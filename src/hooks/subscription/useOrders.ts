import type { Schemas } from '../../api/types';
import { type PagedQueryResult, usePagedQuery } from '../usePagedQuery';
import { useUserStores } from '../useStores';

/** Every holder's orders, the newest first. For a platform admin. */
export function useOrders(state: Schemas['OrderState']): PagedQueryResult<Schemas['Order']> {
  return usePagedQuery({
    key: ['orders', state],
    fetchPage: (api, cursor) => api.get('/admin/orders', { params: { query: { state, cursor } } }),
    isPersisted: false,
  });
}

interface OrderActions {
  activateOrder(orderId: string): Promise<void>;
  declineOrder(orderId: string, reason: string): Promise<void>;
}

export function useOrderActions(): OrderActions {
  const { api, queries } = useUserStores();
  const refreshOrders = (): void => queries.invalidate(['orders']);

  return {
    activateOrder: (id) =>
      api.post('/admin/orders/{id}/activate', { params: { path: { id } } }).then(refreshOrders),
    declineOrder: (id, reason) =>
      api
        .post('/admin/orders/{id}/decline', { params: { path: { id } }, body: { reason } })
        .then(refreshOrders),
  };
}
