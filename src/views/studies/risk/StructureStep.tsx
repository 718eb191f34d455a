import Briefcase from 'lucide-react-native/icons/briefcase';
import Building from 'lucide-react-native/icons/building';
import Factory from 'lucide-react-native/icons/factory';
import Hospital from 'lucide-react-native/icons/hospital';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, FieldFrame, NumberField, Row, Section } from '../../../components';
import type { RiskValues } from '../../../utils/studies/riskForm';
import { RISK_PRESETS } from '../../../utils/studies/riskPresets';
import { FlashDensitySection } from '../editor/FlashDensitySection';
import { StructureFields } from '../editor/StudyFields';
import type { PresetChoice } from './useRiskPreset';

const PRESET_ICONS = {
  house: House,
  flats: Building,
  office: Briefcase,
  industrial: Factory,
  hospital: Hospital,
};

export function StructureStep({ presetChoice }: { presetChoice: PresetChoice }): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext<{ inputs: RiskValues }>();
  return (
    <>
      <FieldFrame label={t('risk.preset.label')} hint={t('risk.preset.hint')}>
        <Row isWrapping role="radiogroup" aria-label={t('risk.preset.label')} style={{ rowGap: 0 }}>
          {RISK_PRESETS.map((preset) => (
            <Chip
              key={preset}
              role="radio"
              icon={PRESET_ICONS[preset]}
              label={t(`risk.preset.options.${preset}`)}
              isSelected={preset === presetChoice.preset}
              onPress={() => presetChoice.applyPreset(preset)}
            />
          ))}
        </Row>
      </FieldFrame>
      <Section title={t('studies.building')}>
        <StructureFields />
      </Section>
      <FlashDensitySection />
      <Section title={t('risk.structure.details')}>
        <NumberField
          form={form}
          name="inputs.protrusionHeightM"
          nextName="inputs.shieldMeshWidthM"
          label={t('risk.structure.protrusion')}
          hint={t('risk.structure.protrusionHint')}
          unit="m"
          isOptional
        />
        <NumberField
          form={form}
          name="inputs.shieldMeshWidthM"
          label={t('risk.shieldMesh')}
          hint={t('risk.structure.shieldHint')}
          unit="m"
          isOptional
        />
      </Section>
    </>
  );
}
