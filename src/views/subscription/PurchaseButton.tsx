import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Button } from '../../components';

interface PurchaseButtonProps {
  /** Absent until the user chooses a plan other than the current one. */
  offer?: Schemas['PlanOffer'];
  hasFailed: boolean;
  onPurchase: (offer: Schemas['PlanOffer']) => Promise<unknown>;
}

export function PurchaseButton({
  offer,
  hasFailed,
  onPurchase,
}: PurchaseButtonProps): ReactElement {
  const { t } = useTranslation();
  const label = offer
    ? t('subscription.purchase.switch', { plan: t(`subscription.plans.${offer.plan.id}`) })
    : t('subscription.purchase.choose');
  return (
    <Button
      label={hasFailed ? t('common.actions.retry') : label}
      isDisabled={!offer}
      onPress={() => offer && onPurchase(offer)}
    />
  );
}
