import Camera from 'lucide-react-native/icons/camera';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import { type ReactElement, useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Defect, Schemas } from '../../../../api/types';
import {
  Card,
  IconButton,
  Notice,
  Row,
  SegmentedControl,
  spacing,
  Text,
  TextField,
  useFormat,
} from '../../../../components';
import { ITEM_VERDICTS } from '../../../../utils/fieldwork/inspectionForm';
import { getItemTextKey } from '../../../../utils/fieldwork/names';
import { MAX_NOTE_LENGTH } from '../../../../utils/fieldwork/sharedFields';
import { joinDetails } from '../../../../utils/text';
import { PhotoCaptionList } from '../../../photos/PhotoCaptionList';
import { usePhotosField } from '../../../photos/usePhotosField';
import { VERDICT_TONES } from '../verdictTones';
import { CounterFields } from './CounterFields';
import { EarthFields } from './EarthFields';
import { SeverityField } from './SeverityField';
import type { ItemProps } from './types';

interface ItemCardProps extends ItemProps {
  /** The same item in the last finished inspection. */
  lastItem?: Schemas['InspectionItem'];
  openDefect?: Defect;
}

export function ItemCard({ lastItem, openDefect, ...itemProps }: ItemCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { form, index, installation, onAddPhoto } = itemProps;
  const { control } = form;
  const { key, note } = form.getValues(`items.${index}`);
  const { field: verdict, fieldState } = useController({ control, name: `items.${index}.verdict` });
  const { errors } = useFormState({ control, name: `items.${index}.note` });
  const [isNoteRequested, setIsNoteRequested] = useState(false);
  const needsExplanation = verdict.value !== '' && verdict.value !== 'ok';
  const hasNoteField =
    needsExplanation || isNoteRequested || Boolean(note || errors.items?.[index]?.note);
  const photosField = usePhotosField({ control, name: `items.${index}.photos`, onAddPhoto });
  const textKey = getItemTextKey(key, installation.type);
  const title = t(`inspections.item.${textKey}.title`);

  return (
    <Card style={styles.card}>
      <View>
        <Row>
          <Text variant="bodyStrong" role="heading" style={styles.title}>
            {title}
          </Text>
          <View style={styles.actions}>
            {!hasNoteField && (
              <IconButton
                icon={MessageSquarePlus}
                color="primary"
                label={t('inspections.addNote')}
                onPress={() => setIsNoteRequested(true)}
              />
            )}
            <IconButton
              icon={Camera}
              color="primary"
              label={t('photos.add')}
              isDisabled={photosField.isFull}
              onPress={photosField.pickPhotos}
            />
          </View>
        </Row>
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {t(`inspections.item.${textKey}.hint`)}
        </Text>
        {lastItem?.verdict && lastItem.verdict !== 'ok' && (
          <Text variant="caption" color="due">
            {joinDetails([
              t('inspections.lastVerdict', {
                verdict: t(`inspections.verdict.${lastItem.verdict}`),
              }),
              lastItem.note,
            ])}
          </Text>
        )}
      </View>
      {openDefect && (
        <Notice
          tone="defect"
          message={t('inspections.openDefect', { date: formatDate(openDefect.openedOn) })}
        />
      )}
      {key === 'earth_resistance' && <EarthFields {...itemProps} />}
      {key === 'counter' && <CounterFields {...itemProps} lastInspectedValue={lastItem?.value} />}
      <SegmentedControl
        label={title}
        options={ITEM_VERDICTS.map((value) => ({
          value,
          label: t(`inspections.verdict.${value}`),
          tone: VERDICT_TONES[value],
        }))}
        value={verdict.value}
        onChange={verdict.onChange}
      />
      {fieldState.error && (
        <Text variant="caption" color="alert" role="alert">
          {fieldState.error.message}
        </Text>
      )}
      {hasNoteField && (
        <TextField
          form={form}
          name={`items.${index}.note`}
          label={t(
            verdict.value === 'not_checked'
              ? 'inspections.fields.reason'
              : 'inspections.fields.note',
          )}
          multiline
          maxLength={MAX_NOTE_LENGTH}
          autoFocus={isNoteRequested}
          onFocus={() => setIsNoteRequested(true)}
        />
      )}
      {verdict.value === 'fail' && <SeverityField form={form} name={`items.${index}.severity`} />}
      <PhotoCaptionList {...photosField} />
    </Card>
  );
}

// The 48-point buttons of the title row take the place of padding.
const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  title: { flex: 1, paddingVertical: spacing.sm },
  actions: { flexDirection: 'row', marginRight: -spacing.md },
  hint: { marginTop: -spacing.xs },
});
