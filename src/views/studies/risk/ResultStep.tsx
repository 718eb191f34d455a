import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { Section } from '../../../components';
import type { StudyPreview } from '../../../hooks/studies/useStudyPreview';
import { PROTECTION_CATEGORIES } from '../../../utils/studies/categories';
import type { RiskValues } from '../../../utils/studies/riskForm';
import { PreviewArea } from '../editor/PreviewArea';
import { CategoryFields, StudyNameField } from '../editor/StudyFields';
import { MethodSection } from '../shared/MethodSection';
import { RiskBreakdown } from './RiskBreakdown';
import { RiskSolutions } from './RiskSolutions';
import { RiskVerdict } from './RiskVerdict';
import { RiskWorking } from './RiskWorking';

interface ResultStepProps {
  preview: StudyPreview;
  onShowInvalidFields: () => unknown;
}

export function ResultStep({ preview, onShowInvalidFields }: ResultStepProps): ReactElement {
  const { t } = useTranslation();
  const { setValue } = useFormContext<{ inputs: RiskValues }>();
  const calculation = preview.calculation?.kind === 'risk' ? preview.calculation : undefined;

  function applySolution(solution: Schemas['RiskSolution']): void {
    PROTECTION_CATEGORIES.forEach((name) =>
      setValue(`inputs.${name}`, solution[name], { shouldDirty: true }),
    );
  }

  return (
    <>
      <PreviewArea
        preview={preview}
        fixAction={{ label: t('risk.result.showFields'), onPress: onShowInvalidFields }}
      >
        {calculation && <RiskVerdict calculation={calculation} />}
        {calculation && <RiskSolutions calculation={calculation} onApply={applySolution} />}
      </PreviewArea>
      <Section title={t('risk.result.protection')}>
        <CategoryFields categories={PROTECTION_CATEGORIES} />
      </Section>
      {calculation && (
        <PreviewArea preview={preview}>
          <RiskBreakdown calculation={calculation} />
          <RiskWorking calculation={calculation} />
        </PreviewArea>
      )}
      <StudyNameField />
      <MethodSection method="iec_62305_2_2010" />
    </>
  );
}
