import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChipRow, spacing, Stack, Text } from '../../../../components';
import { useCachedRecord } from '../../../../hooks/records/useRecord';
import { INSPECTION_KINDS, isCheckRequired } from '../../../../utils/fieldwork/inspectionForm';
import { getInstallationName } from '../../../../utils/fieldwork/names';
import { joinDetails } from '../../../../utils/text';
import { RadioactiveNotice } from '../../installations/RadioactiveNotice';
import type { InspectionFormProps } from './types';

export function ChecklistHeader({ form, installation }: InspectionFormProps): ReactElement {
  const { t } = useTranslation();
  const site = useCachedRecord('site', installation.siteId);
  const { field } = useController({ control: form.control, name: 'kind' });
  return (
    <Stack gap="sm">
      <Text variant="label" color="textSecondary">
        {joinDetails([site?.name, getInstallationName(installation, t)])}
      </Text>
      <ChipRow
        label={t('inspections.fields.kind')}
        options={INSPECTION_KINDS.map((value) => ({
          value,
          label: t(`inspections.kind.${value}`),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
      {installation.hasRadioactiveHead && <RadioactiveNotice />}
    </Stack>
  );
}

/** How many items have a verdict, out of those that need one. */
export function ChecklistProgress({
  form,
  rules,
}: Pick<InspectionFormProps, 'form' | 'rules'>): ReactElement {
  const { t } = useTranslation();
  const [kind, items] = useWatch({ control: form.control, name: ['kind', 'items'] });
  const current = items.filter(({ verdict }) => verdict).length;
  const total = items.filter(
    ({ key, verdict }) => verdict || isCheckRequired(key, kind, rules),
  ).length;
  return (
    <Text
      variant="label"
      color={current === total ? 'ok' : 'textSecondary'}
      style={styles.progress}
    >
      {t('common.progress', { current, total })}
    </Text>
  );
}

const styles = StyleSheet.create({ progress: { paddingHorizontal: spacing.md } });
