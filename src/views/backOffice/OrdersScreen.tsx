import Receipt from 'lucide-react-native/icons/receipt';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { ChipRow, EmptyState, QueryList, Screen } from '../../components';
import { useOrders } from '../../hooks/subscription/useOrders';
import { OrderCard } from './OrderCard';

const ORDER_STATES = ['pending', 'activated', 'declined', 'cancelled'] as const;

export function OrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const [state, setState] = useState<Schemas['OrderState']>('pending');
  const orders = useOrders(state);

  return (
    <Screen isScrollable={false}>
      <QueryList
        query={orders}
        isGrouped={false}
        getKey={(order) => order.id}
        renderItem={(order) => <OrderCard order={order} />}
        header={
          <ChipRow
            label={t('subscription.orders.state')}
            options={ORDER_STATES.map((value) => ({
              value,
              label: t(`subscription.orders.states.${value}`),
            }))}
            value={state}
            onChange={setState}
          />
        }
        empty={
          <EmptyState
            icon={Receipt}
            title={t('subscription.orders.emptyTitle')}
            message={t('subscription.orders.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
