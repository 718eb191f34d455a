import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { RadioField, Section, Text, TextField, useZodForm } from '../../components';
import { useAction } from '../../hooks/useAction';
import {
  getSensorFormValues,
  SENSOR_CONNECTIONS,
  sensorSchema,
} from '../../utils/monitoring/sensorForm';
import { useUnsavedChangesGuard } from '../navigation/useUnsavedChangesGuard';
import { FormScreen } from '../shared/FormScreen';

interface SensorFormProps<Result> {
  sensor?: Schemas['Sensor'];
  submitLabel: string;
  saveSensor: (input: Schemas['SensorInput']) => Promise<Result>;
  onSaved: (result: Result) => void;
  children?: ReactNode;
}

export function SensorForm<Result>({
  sensor,
  submitLabel,
  saveSensor,
  onSaved,
  children,
}: SensorFormProps<Result>): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(sensorSchema, getSensorFormValues(sensor));
  const connection = useWatch({ control: form.control, name: 'connection' });
  const allowLeave = useUnsavedChangesGuard(form.formState.isDirty);
  const submission = useAction(
    async (input: Schemas['SensorInput']) => {
      const result = await saveSensor(input);
      allowLeave();
      onSaved(result);
    },
    { form },
  );
  const connectionOptions = SENSOR_CONNECTIONS.map((value) => ({
    value,
    label: t(`monitoring.editor.${value}`),
  }));

  return (
    <FormScreen
      submission={submission}
      submitLabel={submitLabel}
      onSubmit={form.handleSubmit(submission.run)}
    >
      <TextField form={form} name="name" label={t('monitoring.editor.name')} />
      <RadioField
        form={form}
        name="connection"
        label={t('monitoring.editor.connection')}
        options={connectionOptions}
      />
      {connection === 'thingsStack' && (
        <TextField
          form={form}
          name="deviceEui"
          nextName="countField"
          kind="verbatim"
          label="DevEUI"
          hint={t('monitoring.editor.euiHint')}
        />
      )}
      {children}
      <Section title={t('monitoring.editor.fields')}>
        <Text variant="caption" color="textSecondary">
          {t('monitoring.editor.fieldsHint')}
        </Text>
        <TextField
          form={form}
          name="countField"
          nextName="earthField"
          kind="verbatim"
          label={t('monitoring.readings.strike_count')}
        />
        <TextField
          form={form}
          name="earthField"
          nextName="faultField"
          kind="verbatim"
          label={t('monitoring.readings.earth_ohm')}
        />
        <TextField
          form={form}
          name="faultField"
          kind="verbatim"
          label={t('monitoring.readings.fault')}
        />
      </Section>
    </FormScreen>
  );
}
