import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';

import {
  Button,
  Card,
  IconButton,
  NumberField,
  Row,
  Text,
  TextField,
} from '../../../../components';
import {
  MAX_COMPONENT_COUNT,
  MAX_TEST_POINT_COUNT,
} from '../../../../utils/fieldwork/installationForm';
import type { InstallationFieldsProps } from './GeneralFields';

export function TestPointFields({ form }: InstallationFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'earthTestPoints',
  });
  return (
    <Card title={t('installations.testPoints.title')}>
      <Text variant="caption" color="textSecondary">
        {t('installations.testPoints.hint')}
      </Text>
      {fields.map(({ id }, index) => (
        <TextField
          key={id}
          form={form}
          name={`earthTestPoints.${index}.name`}
          label={t('installations.testPoints.name', { position: index + 1 })}
          trailing={
            <IconButton
              icon={Trash}
              color="textSecondary"
              label={t('installations.testPoints.remove', { position: index + 1 })}
              onPress={() => remove(index)}
            />
          }
        />
      ))}
      {fields.length < MAX_TEST_POINT_COUNT && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('installations.testPoints.add')}
          onPress={() =>
            append(
              { id: createUuid(), name: '' },
              { focusName: `earthTestPoints.${fields.length}.name` },
            )
          }
        />
      )}
    </Card>
  );
}

export function ComponentFields({ form }: InstallationFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'components' });
  return (
    <Card title={t('installations.components.title')}>
      <Text variant="caption" color="textSecondary">
        {t('installations.components.hint')}
      </Text>
      {fields.map(({ id }, index) => (
        <Row key={id} style={styles.component}>
          <View style={styles.name}>
            <TextField
              form={form}
              name={`components.${index}.name`}
              nextName={`components.${index}.quantity`}
              label={t('installations.components.name', { position: index + 1 })}
              trailing={
                <IconButton
                  icon={Trash}
                  color="textSecondary"
                  label={t('installations.components.remove', { position: index + 1 })}
                  onPress={() => remove(index)}
                />
              }
            />
          </View>
          <View style={styles.quantity}>
            <NumberField
              form={form}
              name={`components.${index}.quantity`}
              isInteger
              label={t('installations.components.quantity')}
            />
          </View>
        </Row>
      ))}
      {fields.length < MAX_COMPONENT_COUNT && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('installations.components.add')}
          onPress={() => append({ name: '', quantity: '' })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  component: { alignItems: 'flex-start' },
  name: { flex: 3 },
  quantity: { flex: 1 },
});
