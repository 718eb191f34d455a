import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Notice } from '../../components';
import { useSubscriptionActions } from '../../hooks/subscription/useSubscription';
import { useCommand } from '../shared/useCommand';

/** Shows the latest order while it is pending, or after it was declined. */
export function OrderNotice({ order }: { order: Schemas['Order'] }): ReactElement | null {
  const { t } = useTranslation();
  const runCommand = useCommand();
  const { cancelOrder } = useSubscriptionActions();
  const names = { number: order.number, plan: t(`subscription.plans.${order.planId}`) };

  function confirmCancellation(): Promise<boolean> {
    return runCommand({
      confirmation: {
        title: t('subscription.order.cancelTitle', names),
        message: t('subscription.order.cancelMessage'),
        confirmLabel: t('subscription.order.cancelConfirm'),
        cancelLabel: t('subscription.order.keep'),
        isDestructive: true,
      },
      execute: () => cancelOrder(order.id),
    });
  }

  if (order.state === 'declined') {
    return (
      <Notice
        tone="alert"
        title={t('subscription.order.declined', names)}
        message={order.declineReason}
      />
    );
  }
  if (order.state !== 'pending') {
    return null;
  }
  return (
    <Notice
      icon={Hourglass}
      title={t('subscription.order.pending', names)}
      message={t('subscription.purchase.afterPayment')}
      action={{ label: t('subscription.order.cancel'), onPress: confirmCancellation }}
    />
  );
}
