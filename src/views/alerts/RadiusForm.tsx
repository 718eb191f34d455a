import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import type { Site } from '../../api/types';
import {
  Button,
  Notice,
  NumberField,
  Screen,
  Select,
  useFormat,
  useOverlays,
  useZodForm,
} from '../../components';
import { useAlertSettingsActions } from '../../hooks/alerts/useAlertSettings';
import { useAction } from '../../hooks/useAction';
import {
  ALL_SITES,
  createRadiusFormValues,
  haveSameRadii,
  radiusFormSchema,
  selectSites,
} from '../../utils/alerts/radiusForm';
import { useUnsavedChangesGuard } from '../navigation/useUnsavedChangesGuard';

interface RadiusFormProps {
  /** The sites that the user can change; at least one. */
  sites: readonly Site[];
  initialSiteId?: string;
  /** Shown under the fields. */
  footer: ReactNode;
}

export function RadiusForm({ sites, initialSiteId, footer }: RadiusFormProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { askConfirmation, showToast } = useOverlays();
  const { updateRadius } = useAlertSettingsActions();
  const [scope, setScope] = useState(initialSiteId ?? (sites.length > 1 ? ALL_SITES : sites[0].id));
  const selectedSites = selectSites(sites, scope);
  const form = useZodForm(radiusFormSchema, createRadiusFormValues(selectedSites, format));
  const { isDirty } = form.formState;
  useUnsavedChangesGuard(isDirty);

  const scopeOptions = useMemo(() => {
    const { compare } = new Intl.Collator(format.language);
    const siteOptions = sites.map(({ id, name }) => ({ value: id, label: name }));
    return [
      { value: ALL_SITES, label: t('alerts.radius.allSites') },
      ...siteOptions.sort((first, second) => compare(first.label, second.label)),
    ];
  }, [sites, format.language, t]);

  function changeScope(newScope: string): void {
    setScope(newScope);
    if (!isDirty) {
      form.reset(createRadiusFormValues(selectSites(sites, newScope), format));
    }
  }

  function confirmAllSites(): Promise<boolean> {
    return askConfirmation({
      title: t('alerts.radius.confirmTitle', { siteCount: selectedSites.length }),
      message: t('alerts.radius.confirmMessage'),
      confirmLabel: t('alerts.radius.confirm'),
    });
  }

  const { run, errorMessage } = useAction(
    async (radii: z.output<typeof radiusFormSchema>) => {
      if (selectedSites.length > 1 && !(await confirmAllSites())) {
        return;
      }
      const siteId = scope === ALL_SITES ? undefined : scope;
      const count = await updateRadius({ ...radii, siteId });
      form.reset(form.getValues());
      showToast(t('alerts.radius.saved', { count }));
    },
    { form },
  );

  return (
    <Screen
      footer={errorMessage ? <Notice tone="alert" message={errorMessage} /> : undefined}
      actions={
        <Button
          label={t('alerts.radius.save')}
          onPress={form.handleSubmit((radii) => run(radii))}
        />
      }
    >
      <Select
        label={t('alerts.radius.scope')}
        hint={t(haveSameRadii(selectedSites) ? 'alerts.radius.shared' : 'alerts.radius.mixed')}
        options={scopeOptions}
        value={scope}
        onChange={changeScope}
      />
      <NumberField
        form={form}
        name="alertRadiusKm"
        nextName="inspectionRadiusKm"
        label={t('sites.fields.alertRadiusKm')}
        hint={t('sites.editor.alertRadiusHint')}
        unit="km"
      />
      <NumberField
        form={form}
        name="inspectionRadiusKm"
        label={t('sites.fields.inspectionRadiusKm')}
        hint={t('sites.editor.inspectionRadiusHint')}
        unit="km"
        isOptional
      />
      {footer}
    </Screen>
  );
}
