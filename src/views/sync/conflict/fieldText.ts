import type { TFunction } from 'i18next';
import type { Schemas } from '../../../api/types';
import type { Formatter } from '../../../utils/formatter';
import { joinDetails } from '../../../utils/text';

/** `value` is absent or empty when the field is not filled in. */
export type FieldText = [label: string, value?: string];

export function formatIfPresent<Value>(
  value: Value | undefined,
  format: (value: Value) => string,
): string | undefined {
  return value === undefined ? undefined : format(value);
}

export function formatMeasure(
  value: number | undefined,
  unit: string,
  formatter: Formatter,
): string | undefined {
  return formatIfPresent(value, (amount) => formatter.formatQuantity(amount, unit, 3));
}

export function formatPhotos(photos: Schemas['PhotoReferences'] = [], t: TFunction): string {
  const countText = photos.length > 0 && t('sync.photoCount', { count: photos.length });
  return joinDetails([countText, ...photos.map((photo) => photo.caption)]);
}
