import { type ReactElement, useRef, useState } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { Button, SegmentedControl } from '../../../components';
import type { RiskValues } from '../../../utils/studies/riskForm';
import { EditorFrame } from '../editor/EditorFrame';
import type { EditorProps } from '../editor/useStudyEditor';
import { LinesStep } from './LinesStep';
import { ResultStep } from './ResultStep';
import { StructureStep } from './StructureStep';
import { useRiskPreset } from './useRiskPreset';
import { ZonesStep } from './ZonesStep';

const STEPS = ['structure', 'lines', 'zones', 'result'] as const;
type Step = (typeof STEPS)[number];

function getFieldStep(fieldName: string): Step {
  return fieldName === 'lines' || fieldName === 'zones' ? fieldName : 'structure';
}

export function RiskEditor({ editor }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const { control, getFieldState, trigger } = useFormContext<{ inputs: RiskValues }>();
  const lines = useFieldArray({ control, name: 'inputs.lines' });
  const zones = useFieldArray({ control, name: 'inputs.zones' });
  const presetChoice = useRiskPreset(lines.replace, zones.replace);
  const [step, setStep] = useState<Step>('structure');
  const scrollRef = useRef<ScrollView>(null);
  const stepIndex = STEPS.indexOf(step);

  function openStep(nextStep: Step): void {
    setStep(nextStep);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  function openFirstInvalidStep(): void {
    const invalidSteps = Object.keys(getFieldState('inputs').error ?? {}).map(getFieldStep);
    const firstInvalidStep = STEPS.find((candidate) => invalidSteps.includes(candidate));
    if (firstInvalidStep) {
      openStep(firstInvalidStep);
    }
  }

  async function showInvalidFields(): Promise<void> {
    // Validating complete inputs would only erase the server's errors.
    if (editor.preview.isIncomplete) {
      await trigger();
    }
    openFirstInvalidStep();
  }

  async function saveStudy(): Promise<void> {
    if (!(await editor.save())) {
      openFirstInvalidStep();
    }
  }

  return (
    <EditorFrame
      editor={editor}
      scrollRef={scrollRef}
      actions={
        <>
          {stepIndex > 0 && (
            <Button
              variant="secondary"
              label={t('risk.previous')}
              onPress={() => openStep(STEPS[stepIndex - 1])}
            />
          )}
          {step === 'result' ? (
            <Button label={t('studies.editor.save')} onPress={saveStudy} />
          ) : (
            <Button
              label={t('common.actions.next')}
              onPress={() => openStep(STEPS[stepIndex + 1])}
            />
          )}
        </>
      }
    >
      <SegmentedControl
        label={t('risk.steps.label')}
        options={STEPS.map((value) => ({ value, label: t(`risk.steps.${value}`) }))}
        value={step}
        onChange={openStep}
      />
      {step === 'structure' && <StructureStep presetChoice={presetChoice} />}
      {step === 'lines' && <LinesStep list={lines} />}
      {step === 'zones' && <ZonesStep list={zones} />}
      {step === 'result' && (
        <ResultStep preview={editor.preview} onShowInvalidFields={showInvalidFields} />
      )}
    </EditorFrame>
  );
}
