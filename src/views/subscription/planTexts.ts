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

function formatBulletList(heading: string, items: string[]): string {
  return [heading, ...items.map((item) => `• ${item}`)].join('\n');
}

/** Returns one paragraph for each thing that a plan change takes away; none for an upgrade. */
export function describePlanLosses(preview: Schemas['PlanChangePreview'], t: TFunction): string[] {
  const { readOnlySiteCount, readOnlySiteNames, readOnlyUserNames, lostFeatures } = preview;
  const paragraphs: string[] = [];
  if (readOnlySiteCount > 0) {
    const heading = t('subscription.losses.sites', { count: readOnlySiteCount });
    const isTruncated = readOnlySiteNames.length < readOnlySiteCount;
    paragraphs.push(`${heading} ${readOnlySiteNames.join(', ')}${isTruncated ? '…' : '.'}`);
  }
  if (readOnlyUserNames.length > 0) {
    const heading = t('subscription.losses.users', { count: readOnlyUserNames.length });
    paragraphs.push(`${heading} ${readOnlyUserNames.join(', ')}.`);
  }
  if (lostFeatures.length > 0) {
    const features = lostFeatures.map((feature) => t(`subscription.losses.features.${feature}`));
    paragraphs.push(formatBulletList(t('subscription.losses.featureHeading'), features));
  }
  return paragraphs.length > 0 ? [...paragraphs, t('subscription.losses.nothingDeleted')] : [];
}
