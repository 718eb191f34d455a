import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Columns,
  NumberField,
  Section,
  SelectField,
  Text,
  TextField,
  type ZodForm,
} from '../../../components';
import type { SiteFormSchema } from '../../../utils/sites/siteForm';
import { getLocationFactorOptions } from '../locationFactors';

export interface SiteSectionProps {
  form: ZodForm<SiteFormSchema>;
}

export function AlertSection({ form }: SiteSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('sites.editor.alerts')}>
      <Card>
        <NumberField
          form={form}
          name="alertRadiusKm"
          label={t('sites.fields.alertRadiusKm')}
          hint={t('sites.editor.alertRadiusHint')}
          unit="km"
          nextName="inspectionRadiusKm"
        />
        <NumberField
          form={form}
          name="inspectionRadiusKm"
          label={t('sites.fields.inspectionRadiusKm')}
          hint={t('sites.editor.inspectionRadiusHint')}
          unit="km"
          nextName="lengthM"
          isOptional
        />
      </Card>
    </Section>
  );
}

export function BuildingSection({ form }: SiteSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('sites.editor.building')}>
      <Card>
        <Text variant="caption" color="textSecondary">
          {t('sites.editor.buildingHint')}
        </Text>
        <Columns minColumnWidth={92}>
          <NumberField
            form={form}
            name="lengthM"
            label={t('sites.fields.lengthM')}
            unit="m"
            nextName="widthM"
          />
          <NumberField
            form={form}
            name="widthM"
            label={t('sites.fields.widthM')}
            unit="m"
            nextName="heightM"
          />
          <NumberField
            form={form}
            name="heightM"
            label={t('sites.fields.heightM')}
            unit="m"
            nextName="flashDensity"
          />
        </Columns>
        <SelectField
          form={form}
          name="locationFactor"
          label={t('sites.fields.locationFactor')}
          options={getLocationFactorOptions(t)}
          onClear={() => form.setValue('locationFactor', '', { shouldDirty: true })}
        />
        <NumberField
          form={form}
          name="flashDensity"
          label={t('sites.fields.flashDensity')}
          unit={t('sites.fields.flashDensityUnit')}
        />
      </Card>
    </Section>
  );
}

interface CustomerSectionProps extends SiteSectionProps {
  /** The name on the customer's account, when one is linked. */
  ownerName?: string;
}

export function CustomerSection({ form, ownerName }: CustomerSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('sites.editor.customer')}>
      <Card>
        <Text variant="caption" color="textSecondary">
          {ownerName
            ? t('sites.editor.customerLinked', { name: ownerName })
            : t('sites.editor.customerHint')}
        </Text>
        <TextField
          form={form}
          name="customerName"
          kind="name"
          label={t('sites.fields.customerName')}
          nextName="customerEmail"
        />
        <TextField
          form={form}
          name="customerEmail"
          kind="email"
          autoComplete="off"
          label={t('sites.fields.customerEmail')}
          nextName="customerPhone"
        />
        <TextField
          form={form}
          name="customerPhone"
          kind="phone"
          autoComplete="off"
          label={t('sites.fields.customerPhone')}
          nextName="externalReference"
        />
      </Card>
    </Section>
  );
}
