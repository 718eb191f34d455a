import Trees from 'lucide-react-native/icons/trees';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { type UseFieldArrayReturn, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Columns,
  ListGroup,
  NumberField,
  SwitchField,
  TextField,
  useFormat,
} from '../../../components';
import { ZONE_CATEGORIES } from '../../../utils/studies/categories';
import { createZoneValues, MAX_ZONE_COUNT, type RiskValues } from '../../../utils/studies/riskForm';
import { DEFAULT_ZONE } from '../../../utils/studies/riskPresets';
import { joinDetails } from '../../../utils/text';
import { CategoryFields } from '../editor/StudyFields';
import { getOptionLabel } from '../shared/studyTexts';
import { ItemListStep } from './ItemListStep';

interface ZonesStepProps {
  list: UseFieldArrayReturn<{ inputs: RiskValues }, 'inputs.zones'>;
}

export function ZonesStep({ list }: ZonesStepProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { control } = useFormContext<{ inputs: RiskValues }>();
  const zones = useWatch({ control, name: 'inputs.zones' });

  function addZone(name: string): void {
    const { occupancyType } = zones.at(0) ?? DEFAULT_ZONE;
    list.append(createZoneValues({ ...DEFAULT_ZONE, name, occupancyType }, format), {
      shouldFocus: false,
    });
  }

  return (
    <ItemListStep
      listName="zones"
      items={zones.map((zone) => ({
        name: zone.name,
        icon: zone.isOutdoor ? Trees : Users,
        description: joinDetails([
          getOptionLabel(t, 'occupancyType', zone.occupancyType),
          t('risk.zones.people', { value: zone.personCount }),
        ]),
      }))}
      maxCount={MAX_ZONE_COUNT}
      onAdd={addZone}
      onRemove={list.remove}
      renderFields={(index) => <ZoneFields index={index} />}
    />
  );
}

function ZoneFields({ index }: { index: number }): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext<{ inputs: RiskValues }>();
  const path = `inputs.zones.${index}` as const;
  const isOutdoor = useWatch({ control: form.control, name: `${path}.isOutdoor` });
  return (
    <>
      <TextField
        form={form}
        name={`${path}.name`}
        nextName={`${path}.personCount`}
        label={t('studies.editor.itemName')}
      />
      <Columns minColumnWidth={120}>
        <NumberField
          form={form}
          name={`${path}.personCount`}
          nextName={`${path}.hoursPerYear`}
          label={t('risk.zones.personCount')}
          isInteger
        />
        <NumberField
          form={form}
          name={`${path}.hoursPerYear`}
          label={t('risk.zones.hours')}
          unit="h"
        />
      </Columns>
      <ListGroup>
        <SwitchField form={form} name={`${path}.isOutdoor`} label={t('risk.zones.outdoor')} />
      </ListGroup>
      <CategoryFields parent={path} categories={ZONE_CATEGORIES} />
      {!isOutdoor && (
        <>
          <CategoryFields parent={path} categories={['lineTouchProtection']} />
          <NumberField
            form={form}
            name={`${path}.shieldMeshWidthM`}
            label={t('risk.shieldMesh')}
            hint={t('risk.zones.shieldHint')}
            unit="m"
            isOptional
          />
        </>
      )}
    </>
  );
}
