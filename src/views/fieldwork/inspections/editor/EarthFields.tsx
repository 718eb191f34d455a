import { type ReactElement, useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Columns, Notice, NumberField, Text, useFormat } from '../../../../components';
import { isCheckRequired } from '../../../../utils/fieldwork/inspectionForm';
import { resistanceSchema } from '../../../../utils/fieldwork/sharedFields';
import { joinDetails } from '../../../../utils/text';
import type { ItemProps } from './types';

interface ResistanceField {
  fieldName: `items.${number}.${'value' | `measurements.${number}.valueOhm`}`;
  testPointId?: string;
  name: string;
  text: string;
}

export function EarthFields({ form, index, installation, rules }: ItemProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const [kind, item] = useWatch({ control: form.control, name: ['kind', `items.${index}`] });
  const fields: ResistanceField[] =
    item.measurements.length > 0
      ? item.measurements.map(({ testPointId, name, valueOhm }, position) => ({
          fieldName: `items.${index}.measurements.${position}.valueOhm`,
          testPointId,
          name,
          text: valueOhm,
        }))
      : [
          {
            fieldName: `items.${index}.value`,
            name: t('inspections.fields.resistance'),
            text: item.value,
          },
        ];
  const fieldsAboveLimit = fields.filter(
    ({ text }) => (resistanceSchema.safeParse(text).data ?? 0) > rules.earthLimitOhm,
  );
  useFailPreset({ form, index }, fieldsAboveLimit.length > 0);

  function getLabel({ name, testPointId }: ResistanceField): string {
    const lastReading = installation.lastEarthReadings.find(
      (reading) => reading.testPointId === testPointId,
    );
    return joinDetails([
      name,
      lastReading &&
        t('inspections.lastValue', { value: formatQuantity(lastReading.valueOhm, 'Ω') }),
    ]);
  }

  const limitMessage = t('inspections.earth.aboveLimit', {
    count: fieldsAboveLimit.length,
    names: fieldsAboveLimit.map(({ name }) => name).join(', '),
    limit: formatQuantity(rules.earthLimitOhm, 'Ω'),
  });
  const consequence = t(
    item.verdict === 'fail' ? 'inspections.earth.opensDefect' : 'inspections.earth.needsNote',
  );
  return (
    <>
      <Columns>
        {fields.map((field, position) => (
          <NumberField
            key={field.fieldName}
            form={form}
            name={field.fieldName}
            nextName={fields.at(position + 1)?.fieldName}
            label={getLabel(field)}
            unit="Ω"
          />
        ))}
      </Columns>
      {fieldsAboveLimit.length > 0 && (
        <Notice tone="alert" message={`${limitMessage} ${consequence}`} />
      )}
      {!isCheckRequired(item.key, kind, rules) && (
        <Text variant="caption" color="textSecondary">
          {t('inspections.earth.notNeeded')}
        </Text>
      )}
    </>
  );
}

/** Presets `fail` when a reading crosses the limit, and withdraws it when the reading is corrected. */
function useFailPreset(
  { form, index }: Pick<ItemProps, 'form' | 'index'>,
  isAboveLimit: boolean,
): void {
  const wasAboveLimitRef = useRef(isAboveLimit);
  useEffect(() => {
    if (isAboveLimit === wasAboveLimitRef.current) {
      return;
    }
    wasAboveLimitRef.current = isAboveLimit;
    const name = `items.${index}.verdict` as const;
    if (isAboveLimit) {
      form.setValue(name, 'fail');
    } else if (form.getValues(name) === 'fail') {
      form.setValue(name, '');
    }
  }, [form, index, isAboveLimit]);
}
