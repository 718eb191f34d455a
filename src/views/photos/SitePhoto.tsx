import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import { PhotoViewer } from '../../components/photos/PhotoViewer';
import { usePhotoImage } from '../../hooks/fieldwork/usePhotoImage';
import { usePendingPhoto } from '../../hooks/sync/useWriteQueue';
import type { PhotoReference } from '../../utils/fieldwork/photoFields';
import { joinDetails } from '../../utils/text';

interface SitePhotoProps {
  photos: readonly PhotoReference[];
  index: number;
  /** Receives the index of the photo to open, or undefined to close the viewer. */
  onOpen: (index: number | undefined) => void;
}

export function SitePhotoThumbnail({
  photos,
  index,
  size,
  onOpen,
}: SitePhotoProps & { size?: number }): ReactElement {
  const { t } = useTranslation();
  const { id, caption } = photos[index];
  const position = t('photos.position', { current: index + 1, total: photos.length });
  return (
    <PhotoThumbnail
      image={usePhotoImage(id, 'thumbnail')}
      upload={usePendingPhoto(id)}
      label={joinDetails([position, caption])}
      size={size}
      onPress={() => onOpen(index)}
    />
  );
}

/** Shows the thumbnail until the full image has arrived. */
export function SitePhotoViewer({ photos, index, onOpen }: SitePhotoProps): ReactElement {
  const { id, caption } = photos[index];
  const thumbnail = usePhotoImage(id, 'thumbnail');
  const full = usePhotoImage(id, 'full');
  return (
    <PhotoViewer
      image={{ ...full, source: full.source ?? thumbnail.source }}
      caption={caption}
      index={index}
      count={photos.length}
      onIndexChange={onOpen}
      onClose={() => onOpen(undefined)}
    />
  );
}
