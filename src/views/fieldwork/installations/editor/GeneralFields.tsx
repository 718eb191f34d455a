import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Card,
  ChipRow,
  Columns,
  DateField,
  SegmentedField,
  Select,
  SelectField,
  TextField,
  type ZodForm,
} from '../../../../components';
import { useServices } from '../../../../hooks/useServices';
import { getToday } from '../../../../utils/dates';
import {
  COMMON_EQUIVALENT_STANDARDS,
  INSPECTION_INTERVALS,
  INSTALLATION_TYPES,
  type installationFormSchema,
  type InstallationFormValues,
  isExternalSystem,
  isRod,
  PROTECTION_LEVELS,
  STANDARDS,
} from '../../../../utils/fieldwork/installationForm';

export interface InstallationFieldsProps {
  form: ZodForm<typeof installationFormSchema>;
}

export function IdentityFields({ form }: InstallationFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'type' });

  /** Clears the fields that the new type hides, so that nothing invisible is saved. */
  function changeType(type: InstallationFormValues['type']): void {
    field.onChange(type);
    if (type !== 'ese_rod') form.setValue('deltaTUs', '');
    if (!isRod(type)) form.setValue('mastHeightM', '');
    if (!isExternalSystem(type)) form.setValue('counterReading', '');
    if (type === 'surge_protector') form.setValue('hasSurgeProtector', true);
  }

  return (
    <Card>
      <Select
        label={t('installations.fields.type')}
        options={INSTALLATION_TYPES.map((value) => ({
          value,
          label: t(`installations.type.${value}`),
        }))}
        value={field.value}
        onChange={changeType}
        errorMessage={fieldState.error?.message}
      />
      <TextField
        form={form}
        name="name"
        label={t('installations.fields.name')}
        hint={t('installations.fields.nameExample')}
      />
    </Card>
  );
}

export function StandardFields({ form }: InstallationFieldsProps): ReactElement {
  const { t } = useTranslation();
  const equivalentStandard = useWatch({ control: form.control, name: 'equivalentStandard' });
  return (
    <Card title={t('installations.sections.standard')}>
      <SegmentedField
        form={form}
        name="standard"
        label={t('installations.fields.standard')}
        options={STANDARDS.map((value) => ({ value, label: t(`installations.standard.${value}`) }))}
      />
      <TextField
        form={form}
        name="equivalentStandard"
        nextName="standardEdition"
        kind="name"
        label={t('installations.fields.equivalentStandard')}
      />
      <ChipRow
        label={t('installations.fields.commonEquivalents')}
        options={COMMON_EQUIVALENT_STANDARDS.map((name) => ({ value: name, label: name }))}
        value={equivalentStandard}
        onChange={(name) => form.setValue('equivalentStandard', name, { shouldDirty: true })}
      />
      <Columns>
        <TextField
          form={form}
          name="standardEdition"
          kind="verbatim"
          label={t('installations.fields.standardEdition')}
        />
        <SelectField
          form={form}
          name="level"
          label={t('common.protectionLevel')}
          options={PROTECTION_LEVELS.map((level) => ({
            value: level,
            label: t('common.level', { level }),
          }))}
          onClear={() => form.setValue('level', '', { shouldDirty: true })}
        />
      </Columns>
    </Card>
  );
}

export function ScheduleFields({ form }: InstallationFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const dateProps = { form, DatePicker, maximumDate: getToday(), isOptional: true };
  return (
    <Card title={t('installations.sections.schedule')}>
      <DateField {...dateProps} name="installedOn" label={t('installations.fields.installedOn')} />
      <DateField
        {...dateProps}
        name="lastInspectionOn"
        label={t('installations.fields.lastInspectionOn')}
        hint={t('installations.fields.lastInspectionHint')}
      />
      <SegmentedField
        form={form}
        name="inspectionIntervalMonths"
        label={t('installations.fields.inspectionIntervalMonths')}
        options={INSPECTION_INTERVALS.map((months) => ({
          value: months,
          label: t('installations.intervalMonths', { months }),
        }))}
      />
    </Card>
  );
}
