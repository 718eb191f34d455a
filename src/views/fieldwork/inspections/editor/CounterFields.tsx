import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice, NumberField, useFormat } from '../../../../components';
import { counterReadingSchema } from '../../../../utils/fieldwork/sharedFields';
import { joinDetails } from '../../../../utils/text';
import type { ItemProps } from './types';

interface CounterFieldsProps extends ItemProps {
  /** The reading of the last inspection. A sensor can have advanced the installation's since. */
  lastInspectedValue?: number;
}

export function CounterFields({
  form,
  index,
  installation,
  lastInspectedValue,
}: CounterFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const name = `items.${index}.value` as const;
  const value = counterReadingSchema.safeParse(useWatch({ control: form.control, name })).data;
  const lastValue = lastInspectedValue ?? installation.counterReading;
  const increase = value !== undefined && lastValue !== undefined ? value - lastValue : 0;
  const label = joinDetails([
    t('inspections.fields.reading'),
    lastValue !== undefined && t('inspections.lastValue', { value: formatNumber(lastValue) }),
  ]);
  return (
    <>
      <NumberField form={form} name={name} isInteger label={label} />
      {increase > 0 && (
        <Notice
          tone="due"
          icon={Zap}
          message={t('inspections.counter.increased', { count: increase })}
        />
      )}
      {increase < 0 && <Notice message={t('inspections.counter.decreased')} />}
    </>
  );
}
