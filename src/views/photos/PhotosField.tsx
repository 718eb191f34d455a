import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { PhotoCaptionList } from './PhotoCaptionList';
import { type PhotosBinding, usePhotosField } from './usePhotosField';

export function PhotosField<Values extends FieldValues, Output>(
  binding: PhotosBinding<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  const field = usePhotosField(binding);
  return (
    <>
      <PhotoCaptionList {...field} />
      <Button
        variant="text"
        icon={Camera}
        label={t('photos.add')}
        isDisabled={field.isFull}
        onPress={field.pickPhotos}
      />
    </>
  );
}
