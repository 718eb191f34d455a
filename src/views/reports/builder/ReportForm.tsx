import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  ListGroup,
  Notice,
  Row,
  Screen,
  Section,
  Text,
  TextField,
} from '../../../components';
import { createPhotoValues } from '../../../utils/fieldwork/photoFields';
import { excludePhotos } from '../../../utils/reports/reportForm';
import { PhotosField } from '../../photos/PhotosField';
import { SitePhotoThumbnail } from '../../photos/SitePhoto';
import { LanguageField } from '../LanguageField';
import { SourceRow } from './SourceList';
import { type ReportFormTarget, useReportForm } from './useReportForm';

interface ReportFormProps extends ReportFormTarget {
  sourceErrorMessage?: string;
  onChangeSource: () => void;
}

export function ReportForm({
  sourceErrorMessage,
  onChangeSource,
  ...target
}: ReportFormProps): ReactElement {
  const { report, sourceDetail } = target;
  const { t } = useTranslation();
  const { form, errorMessage = sourceErrorMessage, addPhoto, submitForm } = useReportForm(target);
  const photos = useWatch({ control: form.control, name: 'photos' });
  const unusedPhotos = excludePhotos(sourceDetail.photos, photos);
  const missingPhotos = excludePhotos(sourceDetail.photos, unusedPhotos).filter(
    ({ isUploaded }) => !isUploaded,
  );

  function excludeMissingPhotos(): void {
    form.setValue('photos', excludePhotos(photos, missingPhotos), { shouldDirty: true });
  }

  function includePhoto(unusedIndex: number): void {
    form.setValue('photos', [...photos, ...createPhotoValues([unusedPhotos[unusedIndex]])], {
      shouldDirty: true,
    });
  }

  return (
    <Screen
      footer={errorMessage ? <Notice tone="alert" message={errorMessage} /> : null}
      actions={<Button icon={Eye} label={t('reports.builder.preview')} onPress={submitForm} />}
    >
      {report?.number ? (
        <Notice
          tone="primary"
          message={t('reports.builder.revisionHint', { number: report.number })}
        />
      ) : null}
      <Section title={t('reports.builder.source')}>
        <ListGroup>
          <SourceRow source={sourceDetail.source} onPress={onChangeSource} />
        </ListGroup>
      </Section>
      <LanguageField form={form} name="language" />
      <TextField
        form={form}
        name="conclusion"
        kind="multiline"
        label={t('reports.builder.conclusion')}
        hint={t('reports.builder.conclusionHint')}
        isOptional
      />
      <Section title={t('photos.title')}>
        {missingPhotos.length > 0 && (
          <Notice
            tone="due"
            title={t('inspections.missingPhotos', { count: missingPhotos.length })}
            message={t('reports.builder.missingPhotosHint')}
            action={{
              label: t('reports.builder.excludeMissingPhotos'),
              onPress: excludeMissingPhotos,
            }}
          />
        )}
        <Card>
          <PhotosField control={form.control} name="photos" onAddPhoto={addPhoto} />
        </Card>
        {unusedPhotos.length > 0 && (
          <Card>
            <Text variant="caption" color="textSecondary">
              {t('reports.builder.unusedPhotos')}
            </Text>
            <Row isWrapping>
              {unusedPhotos.map(({ id }, index) => (
                <SitePhotoThumbnail
                  key={id}
                  photos={unusedPhotos}
                  index={index}
                  onOpen={() => includePhoto(index)}
                />
              ))}
            </Row>
          </Card>
        )}
      </Section>
    </Screen>
  );
}
