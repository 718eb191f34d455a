import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Button, ButtonRow, Card, Notice, Stack, Text, useFormat } from '../../components';
import { useOrderActions } from '../../hooks/subscription/useOrders';
import { joinDetails } from '../../utils/text';
import { useCommand } from '../shared/useCommand';
import { describeMonthlyPrice } from '../subscription/describeMonthlyPrice';

export function OrderCard({ order }: { order: Schemas['Order'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormat();
  const runCommand = useCommand();
  const { activateOrder } = useOrderActions();
  const { id: orderId, number, holderName } = order;
  const plan = t(`subscription.plans.${order.planId}`);

  function confirmActivation(): Promise<boolean> {
    return runCommand({
      confirmation: {
        title: t('subscription.orders.activateTitle', { number }),
        message: t('subscription.orders.activateMessage', { holder: holderName, plan }),
        confirmLabel: t('common.actions.confirm'),
      },
      execute: () => activateOrder(orderId),
      successMessage: t('subscription.orders.activated', { number }),
    });
  }

  return (
    <Card>
      <Stack gap="xs">
        <Text variant="caption" color="textSecondary">
          {joinDetails([
            t('subscription.orders.number', { number }),
            formatter.formatShortDateTime(order.createdAt),
          ])}
        </Text>
        <Text variant="heading">{holderName}</Text>
        <Text>{joinDetails([plan, describeMonthlyPrice(order.price, t, formatter)])}</Text>
        {order.buyerEmail && (
          <Text variant="caption" color="textSecondary" selectable>
            {joinDetails([order.buyerName, order.buyerEmail])}
          </Text>
        )}
      </Stack>
      {order.declineReason && <Notice tone="neutral" message={order.declineReason} />}
      {order.state === 'pending' && (
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('subscription.orders.decline')}
            onPress={() => navigation.navigate('DeclineOrder', { orderId, number, holderName })}
          />
          <Button label={t('subscription.orders.activate')} onPress={confirmActivation} />
        </ButtonRow>
      )}
    </Card>
  );
}
