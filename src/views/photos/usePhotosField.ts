import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import type { FormPhotos } from '../../hooks/fieldwork/useFormPhotos';
import { MAX_PHOTO_COUNT, type PhotoValues } from '../../utils/fieldwork/photoFields';
import { usePhotoPicker } from './usePhotoPicker';

export interface PhotosBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, PhotoValues>;
  onAddPhoto: FormPhotos['addPhoto'];
}

export interface PhotosFieldState {
  photos: PhotoValues;
  isFull: boolean;
  onChange: (photos: PhotoValues) => void;
  pickPhotos: () => void;
}

export function usePhotosField<Values extends FieldValues, Output>({
  control,
  name,
  onAddPhoto,
}: PhotosBinding<Values, Output>): PhotosFieldState {
  const { value, onChange } = useController({ control, name }).field;
  const photos: PhotoValues = value;
  const openPicker = usePhotoPicker((files) =>
    onChange([...photos, ...files.map((file) => ({ id: onAddPhoto(file), caption: '' }))]),
  );
  return {
    photos,
    isFull: photos.length >= MAX_PHOTO_COUNT,
    onChange,
    pickPhotos: () => openPicker(MAX_PHOTO_COUNT - photos.length),
  };
}
