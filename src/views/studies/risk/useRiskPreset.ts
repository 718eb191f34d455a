import { dequal } from 'dequal';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat, useOverlays } from '../../../components';
import {
  createRiskValues,
  type LineValues,
  type RiskValues,
  type ZoneValues,
} from '../../../utils/studies/riskForm';
import { createPresetInputs, type RiskPreset } from '../../../utils/studies/riskPresets';

export interface PresetChoice {
  preset?: RiskPreset;
  /** Replaces the lines and zones. It asks first when the user has changed them. */
  applyPreset: (preset: RiskPreset) => Promise<void>;
}

export function useRiskPreset(
  replaceLines: (lines: LineValues[]) => void,
  replaceZones: (zones: ZoneValues[]) => void,
): PresetChoice {
  const { t } = useTranslation();
  const format = useFormat();
  const { askConfirmation } = useOverlays();
  const { getValues } = useFormContext<{ inputs: RiskValues }>();
  const [preset, setPreset] = useState<RiskPreset>();

  function hasOwnChanges(): boolean {
    const { lines, zones } = createRiskValues(preset ? createPresetInputs(preset, t) : {}, format);
    return !dequal(getValues(['inputs.lines', 'inputs.zones']), [lines, zones]);
  }

  async function applyPreset(nextPreset: RiskPreset): Promise<void> {
    const canReplace =
      !hasOwnChanges() ||
      (await askConfirmation({
        title: t('risk.preset.replaceTitle'),
        message: t('risk.preset.replaceMessage'),
        confirmLabel: t('risk.preset.replace'),
        isDestructive: true,
      }));
    if (canReplace) {
      const { lines, zones } = createRiskValues(createPresetInputs(nextPreset, t), format);
      replaceLines(lines);
      replaceZones(zones);
      setPreset(nextPreset);
    }
  }

  return { preset, applyPreset };
}
