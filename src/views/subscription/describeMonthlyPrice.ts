import type { TFunction } from 'i18next';
import type { Schemas } from '../../api/types';
import type { Formatter } from '../../utils/formatter';

export function describeMonthlyPrice(
  price: Schemas['MonthlyPrice'] | undefined,
  t: TFunction,
  { formatPrice }: Formatter,
): string {
  if (!price) {
    return t('subscription.price.onRequest');
  }
  if (price.amount === 0) {
    return t('subscription.price.none');
  }
  return t('subscription.price.monthly', { price: formatPrice(price.amount, price.currency) });
}
