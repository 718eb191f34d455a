import type { Schemas } from '../../api/types';
import { usePendingPhoto } from '../sync/useWriteQueue';
import { type ImageSourceResult, useImageSource } from '../useImageSource';

/** Returns the file on the phone while its upload is pending, and the server's copy afterwards. */
export function usePhotoImage(photoId: string, size: Schemas['PhotoSize']): ImageSourceResult {
  const pendingPhoto = usePendingPhoto(photoId);
  const download = useImageSource(pendingPhoto ? undefined : `/photos/${photoId}?size=${size}`);
  return pendingPhoto ? { source: { uri: pendingPhoto.uri } } : download;
}
