import Network from 'lucide-react-native/icons/network';
import Plug from 'lucide-react-native/icons/plug';
import type { ReactElement } from 'react';
import { type UseFieldArrayReturn, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ListGroup,
  NumberField,
  SegmentedField,
  SwitchField,
  TextField,
  useFormat,
} from '../../../components';
import { LINE_CATEGORIES, WITHSTAND_VOLTAGES_KV } from '../../../utils/studies/categories';
import { createLineValues, MAX_LINE_COUNT, type RiskValues } from '../../../utils/studies/riskForm';
import { DEFAULT_LINE } from '../../../utils/studies/riskPresets';
import { joinDetails } from '../../../utils/text';
import { CategoryFields, StructureFields } from '../editor/StudyFields';
import { getOptionLabel } from '../shared/studyTexts';
import { ItemListStep } from './ItemListStep';

interface LinesStepProps {
  list: UseFieldArrayReturn<{ inputs: RiskValues }, 'inputs.lines'>;
}

export function LinesStep({ list }: LinesStepProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { control } = useFormContext<{ inputs: RiskValues }>();
  const lines = useWatch({ control, name: 'inputs.lines' });
  return (
    <ItemListStep
      listName="lines"
      items={lines.map((line) => ({
        name: line.name,
        icon: line.kind === 'power' ? Plug : Network,
        description: joinDetails([
          `${line.lengthM} m`,
          getOptionLabel(t, 'routing', line.routing),
          getOptionLabel(t, 'environment', line.environment),
        ]),
      }))}
      maxCount={MAX_LINE_COUNT}
      onAdd={(name) =>
        list.append(createLineValues({ ...DEFAULT_LINE, name }, format), { shouldFocus: false })
      }
      onRemove={list.remove}
      renderFields={(index) => <LineFields index={index} />}
    />
  );
}

function LineFields({ index }: { index: number }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const form = useFormContext<{ inputs: RiskValues }>();
  const path = `inputs.lines.${index}` as const;
  const hasAdjacentStructure = useWatch({
    control: form.control,
    name: `${path}.hasAdjacentStructure`,
  });
  return (
    <>
      <TextField
        form={form}
        name={`${path}.name`}
        nextName={`${path}.lengthM`}
        label={t('studies.editor.itemName')}
      />
      <NumberField
        form={form}
        name={`${path}.lengthM`}
        label={t('risk.lines.length')}
        hint={t('risk.lines.lengthHint')}
        unit="m"
      />
      <CategoryFields parent={path} categories={LINE_CATEGORIES} />
      <SegmentedField
        form={form}
        name={`${path}.withstandVoltageKv`}
        label={t('risk.lines.withstandVoltage')}
        hint={t('risk.lines.withstandVoltageHint')}
        options={WITHSTAND_VOLTAGES_KV.map((value) => ({ value, label: formatNumber(value) }))}
      />
      <ListGroup>
        <SwitchField
          form={form}
          name={`${path}.hasTransformer`}
          label={t('risk.lines.transformer')}
        />
        <SwitchField
          form={form}
          name={`${path}.hasAdjacentStructure`}
          label={t('risk.lines.adjacent')}
        />
      </ListGroup>
      {hasAdjacentStructure && <StructureFields parent={`${path}.adjacentStructure`} />}
    </>
  );
}
