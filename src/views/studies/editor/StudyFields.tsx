import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Columns, NumberField, SegmentedField, SelectField, TextField } from '../../../components';
import {
  CATEGORIES,
  type CategoryName,
  PROTECTION_LEVELS,
} from '../../../utils/studies/categories';
import { findLatestLevel } from '../../../utils/studies/suggestedInputs';
import type { Study } from '../../../utils/studies/types';
import { getLocationFactorOptions } from '../../sites/locationFactors';
import { getOptionLabel } from '../shared/studyTexts';

interface GroupProps {
  /** The path of the object that holds the fields. */
  parent?: string;
}

export function DimensionFields({ parent = 'inputs' }: GroupProps): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext();
  return (
    <Columns minColumnWidth={84}>
      <NumberField
        form={form}
        name={`${parent}.lengthM`}
        nextName={`${parent}.widthM`}
        label={t('sites.fields.lengthM')}
        unit="m"
      />
      <NumberField
        form={form}
        name={`${parent}.widthM`}
        nextName={`${parent}.heightM`}
        label={t('sites.fields.widthM')}
        unit="m"
      />
      <NumberField
        form={form}
        name={`${parent}.heightM`}
        label={t('sites.fields.heightM')}
        unit="m"
      />
    </Columns>
  );
}

export function StructureFields({ parent = 'inputs' }: GroupProps): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext();
  return (
    <>
      <DimensionFields parent={parent} />
      <SelectField
        form={form}
        name={`${parent}.locationFactor`}
        label={t('sites.fields.locationFactor')}
        options={getLocationFactorOptions(t)}
      />
    </>
  );
}

export function CategoryFields({
  parent = 'inputs',
  categories,
}: GroupProps & { categories: readonly CategoryName[] }): ReactElement[] {
  const { t } = useTranslation();
  const form = useFormContext();
  return categories.map((category) => (
    <SelectField
      key={category}
      form={form}
      name={`${parent}.${category}`}
      label={t(`studies.categories.${category}.label`)}
      options={CATEGORIES[category].map((value) => ({
        value,
        label: getOptionLabel(t, category, value),
      }))}
    />
  ));
}

export function LevelField({ studies }: { studies: readonly Study[] }): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext();
  const level = useWatch({ name: 'inputs.level' });
  const latestLevel = findLatestLevel(studies);
  const hint = latestLevel
    ? t('studies.editor.latestLevel', { level: latestLevel })
    : t('studies.editor.noLatestLevel');
  return (
    <SegmentedField
      form={form}
      name="inputs.level"
      label={t('common.protectionLevel')}
      hint={level === latestLevel ? undefined : hint}
      options={PROTECTION_LEVELS.map((value) => ({ value, label: value }))}
    />
  );
}

export function StudyNameField(): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext();
  return <TextField form={form} name="name" label={t('studies.editor.name')} isOptional />;
}
