import { z } from 'zod';

import type { Schemas } from '../../api/types';
import { optionalText } from '../fieldSchemas';
import { createPhotoValues, photosSchema, type PhotoValues } from '../fieldwork/photoFields';
import { LANGUAGES } from '../language';

const MAX_CONCLUSION_LENGTH = 4000;

export const reportSchema = z.object({
  language: z.enum(LANGUAGES),
  conclusion: optionalText(MAX_CONCLUSION_LENGTH),
  photos: photosSchema,
});

type SourcePhoto = Schemas['ReportSourcePhoto'];

export function excludePhotos<Photo extends { id: string }>(
  photos: readonly Photo[],
  excludedPhotos: readonly { id: string }[],
): Photo[] {
  return photos.filter((photo) => !excludedPhotos.some(({ id }) => id === photo.id));
}

export function getPreselectedPhotos(sourcePhotos: readonly SourcePhoto[]): PhotoValues {
  return createPhotoValues(sourcePhotos.filter(({ isPreselected }) => isPreselected));
}

/** Swaps the photos of the previous source for those of the next, and keeps the report's own. */
export function replaceSourcePhotos(
  photos: PhotoValues,
  previousSourcePhotos: readonly SourcePhoto[],
  nextSourcePhotos: readonly SourcePhoto[],
): PhotoValues {
  const ownPhotos = excludePhotos(photos, [...previousSourcePhotos, ...nextSourcePhotos]);
  return [...getPreselectedPhotos(nextSourcePhotos), ...ownPhotos];
}
