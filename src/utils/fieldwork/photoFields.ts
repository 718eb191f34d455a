import { z } from 'zod';

import type { Schemas } from '../../api/types';
import { optionalText } from '../fieldSchemas';

export const MAX_PHOTO_COUNT = 30;
export const MAX_CAPTION_LENGTH = 200;

export const photosSchema = z.array(
  z.object({ id: z.string(), caption: optionalText(MAX_CAPTION_LENGTH) }),
);

export type PhotoReference = Schemas['PhotoReference'];
export type PhotoValues = z.input<typeof photosSchema>;

export function createPhotoValues(photos: readonly PhotoReference[] = []): PhotoValues {
  return photos.map(({ id, caption = '' }) => ({ id, caption }));
}
