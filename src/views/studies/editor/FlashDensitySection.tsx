import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NumberField, Section, SegmentedField, TextField } from '../../../components';
import type { FlashDensityValues } from '../../../utils/studies/sharedFields';

export function FlashDensitySection(): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext<{ inputs: FlashDensityValues }>();
  const isTyped =
    useWatch({ control: form.control, name: 'inputs.flashDensityOrigin' }) === 'typed';
  return (
    <Section title={t('studies.flashDensity.title')}>
      <SegmentedField
        form={form}
        name="inputs.flashDensityOrigin"
        label={t('studies.flashDensity.origin')}
        options={[
          { value: 'typed', label: t('studies.flashDensity.typed') },
          { value: 'thunderstorm_days', label: t('studies.flashDensity.days') },
        ]}
      />
      {isTyped && (
        <NumberField
          form={form}
          name="inputs.flashDensity"
          nextName="inputs.flashDensitySource"
          label={t('sites.fields.flashDensity')}
          unit={t('sites.fields.flashDensityUnit')}
        />
      )}
      {!isTyped && (
        <NumberField
          form={form}
          name="inputs.thunderstormDays"
          nextName="inputs.flashDensitySource"
          label={t('studies.flashDensity.daysPerYear')}
          hint={t('studies.flashDensity.daysHint')}
        />
      )}
      <TextField
        form={form}
        name="inputs.flashDensitySource"
        label={t('studies.flashDensity.source')}
        hint={t('studies.flashDensity.sourceHint')}
        isOptional={!isTyped}
      />
    </Section>
  );
}
