import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Columns,
  ListGroup,
  NumberField,
  SwitchField,
  TextField,
} from '../../../../components';
import { isExternalSystem, isRod } from '../../../../utils/fieldwork/installationForm';
import { RadioactiveNotice } from '../RadioactiveNotice';
import type { InstallationFieldsProps } from './GeneralFields';

export function EquipmentFields({ form }: InstallationFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [type, hasCounter, counterReading, hasRadioactiveHead] = useWatch({
    control: form.control,
    name: ['type', 'hasCounter', 'counterReading', 'hasRadioactiveHead'],
  });
  return (
    <>
      <Card title={t('installations.sections.equipment')}>
        <Columns>
          <TextField
            form={form}
            name="maker"
            nextName="model"
            kind="name"
            label={t('installations.fields.maker')}
          />
          <TextField form={form} name="model" kind="name" label={t('installations.fields.model')} />
          {type === 'ese_rod' && (
            <NumberField
              form={form}
              name="deltaTUs"
              nextName="mastHeightM"
              unit="µs"
              label={t('installations.fields.deltaTUs')}
            />
          )}
          {isRod(type) && (
            <NumberField
              form={form}
              name="mastHeightM"
              unit="m"
              label={t('installations.fields.mastHeightM')}
            />
          )}
          {isExternalSystem(type) && (hasCounter || counterReading !== '') && (
            <NumberField
              form={form}
              name="counterReading"
              isInteger
              label={t('installations.fields.counterReading')}
            />
          )}
        </Columns>
      </Card>
      {(type !== 'surge_protector' || hasRadioactiveHead) && (
        <ListGroup>
          {isExternalSystem(type) && (
            <SwitchField
              form={form}
              name="hasCounter"
              label={t('installations.fields.hasCounter')}
            />
          )}
          {type !== 'surge_protector' && (
            <SwitchField
              form={form}
              name="hasSurgeProtector"
              label={t('installations.fields.hasSurgeProtector')}
            />
          )}
          {(isExternalSystem(type) || hasRadioactiveHead) && (
            <SwitchField
              form={form}
              name="hasRadioactiveHead"
              label={t('installations.fields.hasRadioactiveHead')}
              description={t('installations.fields.radioactiveHint')}
            />
          )}
        </ListGroup>
      )}
      {hasRadioactiveHead && <RadioactiveNotice />}
    </>
  );
}
