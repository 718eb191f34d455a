import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Columns, ListGroup, NumberField, SwitchField, Text, TextField } from '../../../components';
import type { EseValues } from '../../../utils/studies/eseForm';
import type { LayoutListName } from '../../../utils/studies/eseLayout';

interface EseFormValues {
  inputs: EseValues;
}

export function RodSizeFields({ index }: { index: number }): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext<EseFormValues>();
  const path = `inputs.masts.${index}` as const;
  return (
    <Columns>
      <NumberField
        form={form}
        name={`${path}.deltaTUs`}
        nextName={`${path}.heightM`}
        label={t('studies.ese.deltaT')}
        unit="µs"
      />
      <NumberField form={form} name={`${path}.heightM`} label={t('studies.ese.height')} unit="m" />
    </Columns>
  );
}

export function RodFields({ index }: { index: number }): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext<EseFormValues>();
  const path = `inputs.masts.${index}` as const;
  return (
    <>
      <TextField
        form={form}
        name={`${path}.name`}
        nextName={`${path}.deltaTUs`}
        label={t('studies.editor.itemName')}
      />
      <RodSizeFields index={index} />
      <OffsetFields path={path} />
    </>
  );
}

export function PointFields({ index }: { index: number }): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext<EseFormValues>();
  const path = `inputs.points.${index}` as const;
  return (
    <>
      <TextField
        form={form}
        name={`${path}.name`}
        nextName={`${path}.elevationM`}
        label={t('studies.editor.itemName')}
      />
      <NumberField
        form={form}
        name={`${path}.elevationM`}
        nextName={`${path}.eastM`}
        label={t('studies.ese.elevation')}
        hint={t('studies.ese.elevationHint')}
        unit="m"
        isSigned
      />
      <OffsetFields path={path} />
      <ListGroup>
        <SwitchField
          form={form}
          name={`${path}.isCorner`}
          label={t('studies.ese.isCorner')}
          description={t('studies.ese.isCornerHint')}
        />
      </ListGroup>
    </>
  );
}

function OffsetFields({ path }: { path: `inputs.${LayoutListName}.${number}` }): ReactElement {
  const { t } = useTranslation();
  const form = useFormContext<EseFormValues>();
  return (
    <>
      <Columns minColumnWidth={120}>
        <NumberField
          form={form}
          name={`${path}.eastM`}
          nextName={`${path}.northM`}
          label={t('studies.ese.east')}
          unit="m"
          isSigned
        />
        <NumberField
          form={form}
          name={`${path}.northM`}
          label={t('studies.ese.north')}
          unit="m"
          isSigned
        />
      </Columns>
      <Text variant="caption" color="textSecondary">
        {t('studies.ese.offsetHint')}
      </Text>
    </>
  );
}
