import Scan from 'lucide-react-native/icons/scan';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Site } from '../../../api/types';
import {
  Button,
  Columns,
  NumberField,
  Sheet,
  Text,
  useFormat,
  useZodForm,
} from '../../../components';
import { type Outline, outlineSchema } from '../../../utils/studies/eseForm';

interface OutlineButtonProps {
  site: Site;
  onApply: (outline: Outline) => void;
}

/** Opens a sheet that positions four corners from the building's size and rotation. */
export function OutlineButton({ site, onApply }: OutlineButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatInput } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const form = useZodForm(outlineSchema, {
    lengthM: formatInput(site.lengthM),
    widthM: formatInput(site.widthM),
    rotationDeg: '0',
  });

  function applyOutline(outline: Outline): void {
    onApply(outline);
    setIsOpen(false);
  }

  return (
    <View>
      <Button
        variant="secondary"
        icon={Scan}
        label={t('studies.ese.outline')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={t('studies.ese.outline')}
        onClose={() => setIsOpen(false)}
        actions={
          <Button label={t('studies.ese.placeCorners')} onPress={form.handleSubmit(applyOutline)} />
        }
      >
        <Text variant="caption" color="textSecondary">
          {t('studies.ese.outlineHint')}
        </Text>
        <Columns minColumnWidth={120}>
          <NumberField
            form={form}
            name="lengthM"
            nextName="widthM"
            label={t('sites.fields.lengthM')}
            unit="m"
          />
          <NumberField
            form={form}
            name="widthM"
            nextName="rotationDeg"
            label={t('sites.fields.widthM')}
            unit="m"
          />
        </Columns>
        <NumberField
          form={form}
          name="rotationDeg"
          label={t('studies.ese.rotation')}
          hint={t('studies.ese.rotationHint')}
          unit="°"
          isSigned
        />
      </Sheet>
    </View>
  );
}
