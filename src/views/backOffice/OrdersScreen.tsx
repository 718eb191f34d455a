import Receipt from 'lucide-react-native/icons/receipt';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import {
  AsyncContent,
  ChipRow,
  EmptyState,
  OfflineNotice,
  PagedList,
  Screen,
} from '../../components';
import { useOrders } from '../../hooks/subscription/useOrders';
import { OrderCard } from './OrderCard';

const ORDER_STATES = ['pending', 'activated', 'declined', 'cancelled'] as const;

export function OrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const [state, setState] = useState<Schemas['OrderState']>('pending');
  const orders = useOrders(state);

  return (
    <Screen isScrollable={false}>
      <PagedList
        isGrouped={false}
        items={orders.data ?? []}
        getKey={(order) => order.id}
        renderItem={(order) => <OrderCard order={order} />}
        header={
          <>
            <ChipRow
              label={t('subscription.orders.state')}
              options={ORDER_STATES.map((value) => ({
                value,
                label: t(`subscription.orders.states.${value}`),
              }))}
              value={state}
              onChange={setState}
            />
            {orders.isOffline && <OfflineNotice lastUpdatedAt={orders.updatedAt} />}
          </>
        }
        empty={
          <AsyncContent
            data={orders.data}
            errorMessage={orders.errorMessage}
            onRetry={orders.refresh}
          >
            {() => (
              <EmptyState
                icon={Receipt}
                title={t('subscription.orders.emptyTitle')}
                message={t('subscription.orders.emptyMessage')}
              />
            )}
          </AsyncContent>
        }
        isLoadingMore={orders.isLoadingMore}
        onRefresh={orders.refresh}
        onEndReached={orders.loadMore}
      />
    </Screen>
  );
}
