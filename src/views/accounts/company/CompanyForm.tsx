import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Schemas } from '../../../api/types';
import { SelectField, TextField, useZodForm } from '../../../components';
import { useCompanyActions } from '../../../hooks/accounts/useCompany';
import { useAction } from '../../../hooks/useAction';
import { useCountries } from '../../../hooks/useCountries';
import { companySchema } from '../../../utils/accounts/schemas';
import { useUnsavedChangesGuard } from '../../navigation/useUnsavedChangesGuard';
import { FormScreen } from '../../shared/FormScreen';
import { CompanyLogoEditor } from './CompanyLogoEditor';

function getFormValues(company: Schemas['Company'] | undefined): z.input<typeof companySchema> {
  return {
    name: company?.name ?? '',
    registrationNumber: company?.registrationNumber ?? '',
    country: company?.country ?? '',
    address: company?.address ?? '',
    phone: company?.phone ?? '',
    email: company?.email ?? '',
    website: company?.website ?? '',
  };
}

/** Creates a company when `company` is absent. */
export function CompanyForm({ company }: { company?: Schemas['Company'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { countries } = useCountries();
  const { saveCompany } = useCompanyActions();
  const form = useZodForm(companySchema, getFormValues(company));
  const allowLeave = useUnsavedChangesGuard(Object.keys(form.formState.dirtyFields).length > 0);

  // Another admin's changes fill the untouched fields, so that saving does not undo them.
  useEffect(() => form.reset(getFormValues(company), { keepDirtyValues: true }), [form, company]);

  const submission = useAction(
    async (input: Schemas['CompanyInput']) => {
      await saveCompany({ ...input, version: company?.version });
      allowLeave();
      navigation.goBack();
    },
    { form },
  );

  return (
    <FormScreen
      submission={submission}
      submitLabel={t('common.actions.save')}
      onSubmit={form.handleSubmit(submission.run)}
    >
      {company && <CompanyLogoEditor company={company} />}
      <TextField
        form={form}
        name="name"
        kind="name"
        label={t('accounts.fields.name')}
        nextName="registrationNumber"
      />
      <TextField
        form={form}
        name="registrationNumber"
        kind="verbatim"
        label={t('accounts.fields.registrationNumber')}
        nextName="address"
        isOptional
      />
      <TextField form={form} name="address" label={t('accounts.fields.address')} isOptional />
      <SelectField
        form={form}
        name="country"
        label={t('accounts.fields.country')}
        options={countries.map(({ code, name }) => ({ value: code, label: name }))}
        isOptional
      />
      <TextField
        form={form}
        name="phone"
        kind="phone"
        label={t('accounts.fields.phone')}
        nextName="email"
        isOptional
      />
      <TextField
        form={form}
        name="email"
        kind="email"
        label={t('auth.email')}
        nextName="website"
        isOptional
      />
      <TextField
        form={form}
        name="website"
        kind="url"
        label={t('accounts.fields.website')}
        isOptional
      />
    </FormScreen>
  );
}
