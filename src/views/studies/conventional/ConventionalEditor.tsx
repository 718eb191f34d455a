import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListGroup, NumberField, Section, SwitchField } from '../../../components';
import type { ConventionalValues } from '../../../utils/studies/conventionalForm';
import { EditorFrame } from '../editor/EditorFrame';
import { PreviewArea } from '../editor/PreviewArea';
import { CategoryFields, DimensionFields, LevelField, StudyNameField } from '../editor/StudyFields';
import type { EditorProps } from '../editor/useStudyEditor';
import { MethodSection } from '../shared/MethodSection';
import { AirTerminationResult } from './AirTerminationResult';
import { ConductorResult } from './ConductorResult';

export function ConventionalEditor({ editor }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext<{ inputs: ConventionalValues }>();
  const { preview } = editor;
  const calculation =
    preview.calculation?.kind === 'conventional' ? preview.calculation : undefined;
  return (
    <EditorFrame editor={editor}>
      <LevelField studies={editor.studies} />
      <DimensionFields />
      <NumberField
        form={form}
        name="inputs.rodHeightM"
        label={t('studies.conventional.rodHeight')}
        unit="m"
      />
      <PreviewArea preview={preview}>
        {calculation && <AirTerminationResult calculation={calculation} />}
      </PreviewArea>
      <Section title={t('studies.conventional.conditions')}>
        <NumberField
          form={form}
          name="inputs.soilResistivityOhmM"
          nextName="inputs.conductorLengthM"
          label={t('studies.conventional.soilResistivity')}
          unit="Ω·m"
          isOptional
        />
        <NumberField
          form={form}
          name="inputs.conductorLengthM"
          label={t('studies.conventional.conductorLength')}
          hint={t('studies.conventional.conductorLengthHint')}
          unit="m"
          isOptional
        />
        <CategoryFields categories={['separationMaterial']} />
        <ListGroup>
          <SwitchField
            form={form}
            name="inputs.hasUnevenEarthResistance"
            label={t('studies.conventional.unevenEarth')}
            description={t('studies.conventional.unevenEarthHint')}
          />
        </ListGroup>
      </Section>
      {calculation && (
        <PreviewArea preview={preview}>
          <ConductorResult calculation={calculation} />
        </PreviewArea>
      )}
      <StudyNameField />
      <MethodSection method="iec_62305_3_2010" />
    </EditorFrame>
  );
}
