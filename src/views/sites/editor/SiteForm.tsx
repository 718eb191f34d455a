import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';

import type { Site } from '../../../api/types';
import { Button, Notice, Screen, TextField, useFormat, useZodForm } from '../../../components';
import { useRecordEditor } from '../../../hooks/records/useRecordEditor';
import { useAmbiguousAddressCheck } from '../../../hooks/sites/useTownSearch';
import { useAction } from '../../../hooks/useAction';
import { useUser } from '../../../hooks/useSession';
import {
  buildSiteInput,
  createSiteFormValues,
  type SiteFormOutput,
  siteFormSchema,
} from '../../../utils/sites/siteForm';
import { useUnsavedChangesGuard } from '../../navigation/useUnsavedChangesGuard';
import { LocationSection } from './LocationSection';
import { AlertSection, BuildingSection, CustomerSection } from './SiteFormSections';

interface SiteFormProps {
  /** Absent for a new site. */
  site?: Site;
  onSaved: (siteId: string) => void;
}

export function SiteForm({ site, onSaved }: SiteFormProps): ReactElement {
  const { t } = useTranslation();
  const { companyId } = useUser();
  const scrollRef = useRef<ScrollView>(null);
  const form = useZodForm(siteFormSchema, createSiteFormValues(site, useFormat()));
  const { recordId, save } = useRecordEditor('site', site);
  const allowLeave = useUnsavedChangesGuard(form.formState.isDirty);
  const isAddressAmbiguous = useAmbiguousAddressCheck();
  const isCompanySite = companyId !== undefined && (!site || site.companyId === companyId);

  async function saveSite(values: SiteFormOutput): Promise<void> {
    const input = buildSiteInput(values);
    // The server would leave such a site without a location, and so without alerts.
    if (input.lat === undefined && (await isAddressAmbiguous(input.address))) {
      form.setError('townCenter', { message: t('sites.location.chooseTown') });
      Keyboard.dismiss();
      scrollRef.current?.scrollTo({ y: 0 });
      return;
    }
    await save(input);
    allowLeave();
    onSaved(recordId);
  }

  const { run, errorMessage } = useAction(saveSite, { form });

  return (
    <Screen
      scrollRef={scrollRef}
      footer={errorMessage ? <Notice tone="alert" message={errorMessage} /> : null}
      actions={<Button label={t('sites.editor.save')} onPress={form.handleSubmit(run)} />}
    >
      <TextField form={form} name="name" label={t('sites.fields.name')} nextName="address" />
      <TextField
        form={form}
        name="address"
        kind="name"
        label={t('sites.fields.address')}
        hint={t('sites.editor.addressHint')}
      />
      <LocationSection form={form} />
      <AlertSection form={form} />
      <BuildingSection form={form} />
      {isCompanySite && <CustomerSection form={form} ownerName={site?.ownerName} />}
      <TextField
        form={form}
        name="externalReference"
        kind="verbatim"
        label={t('sites.fields.externalReference')}
        hint={t('sites.editor.referenceHint')}
        isOptional
      />
    </Screen>
  );
}
