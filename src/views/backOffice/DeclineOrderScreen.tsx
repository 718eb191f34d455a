import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Metric, TextField, useZodForm } from '../../components';
import { useOrderActions } from '../../hooks/subscription/useOrders';
import { useAction } from '../../hooks/useAction';
import { orderDeclineSchema } from '../../utils/accounts/schemas';
import type { ScreenProps } from '../navigation/types';
import { useUnsavedChangesGuard } from '../navigation/useUnsavedChangesGuard';
import { FormScreen } from '../shared/FormScreen';

export function DeclineOrderScreen({
  route,
  navigation,
}: ScreenProps<'DeclineOrder'>): ReactElement {
  const { orderId, number, holderName } = route.params;
  const { t } = useTranslation();
  const { declineOrder } = useOrderActions();
  const form = useZodForm(orderDeclineSchema, { reason: '' });
  const allowLeave = useUnsavedChangesGuard(form.formState.isDirty);
  const submission = useAction(
    async ({ reason }: Schemas['OrderDeclineInput']) => {
      await declineOrder(orderId, reason);
      allowLeave();
      navigation.goBack();
    },
    { form },
  );

  return (
    <FormScreen
      isDestructive
      submission={submission}
      submitLabel={t('subscription.orders.declineTitle')}
      onSubmit={form.handleSubmit(submission.run)}
    >
      <Metric label={t('subscription.orders.number', { number })} value={holderName} />
      <TextField
        form={form}
        name="reason"
        kind="multiline"
        label={t('subscription.orders.reason')}
        hint={t('subscription.orders.reasonHint')}
      />
    </FormScreen>
  );
}
