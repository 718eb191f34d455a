import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../../api/types';
import { Row, spacing } from '../../../components';
import { type PhotoImage, PhotoThumbnail } from '../../../components/photos/PhotoThumbnail';
import { PhotoViewer } from '../../../components/photos/PhotoViewer';
import { useImageSource } from '../../../hooks/useImageSource';
import { useServices } from '../../../hooks/useServices';
import type { LocalFile } from '../../../services/files';

const GRID_WIDTH = 220;
const TILE_SIZE = (GRID_WIDTH - spacing.xs) / 2;

/** A sent photo, or the file of one that is still on the phone. */
type Photo = Schemas['MessagePhoto'] | LocalFile;

function usePhotoImage(photo: Photo | undefined, size: Schemas['PhotoSize']): PhotoImage {
  const { files } = useServices();
  const download = useImageSource(
    photo && 'id' in photo ? `/message-photos/${photo.id}?size=${size}` : undefined,
  );
  return photo && 'path' in photo ? { source: { uri: files.getUri(photo) } } : download;
}

interface TileProps {
  photo: Photo;
  label: string;
  isAlone: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

function Tile({ photo, isAlone, ...thumbnailProps }: TileProps): ReactElement {
  const image = usePhotoImage(photo, isAlone ? 'full' : 'thumbnail');
  return (
    <PhotoThumbnail image={image} size={isAlone ? GRID_WIDTH : TILE_SIZE} {...thumbnailProps} />
  );
}

interface MessagePhotosProps {
  photos: readonly Photo[];
  isOwn: boolean;
  onShowMenu?: () => void;
}

export function MessagePhotos({ photos, isOwn, onShowMenu }: MessagePhotosProps): ReactElement {
  const { t } = useTranslation();
  const [viewedIndex, setViewedIndex] = useState<number>();
  const viewedImage = usePhotoImage(
    viewedIndex === undefined ? undefined : photos[viewedIndex],
    'full',
  );
  return (
    <Row gap="xs" isWrapping style={[styles.grid, isOwn && styles.ownGrid]}>
      {photos.map((photo, index) => (
        <Tile
          key={index}
          photo={photo}
          label={t('photos.position', { current: index + 1, total: photos.length })}
          isAlone={photos.length === 1}
          onPress={() => setViewedIndex(index)}
          onLongPress={onShowMenu}
        />
      ))}
      {viewedIndex !== undefined && (
        <PhotoViewer
          image={viewedImage}
          index={viewedIndex}
          count={photos.length}
          onIndexChange={setViewedIndex}
          onClose={() => setViewedIndex(undefined)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { maxWidth: GRID_WIDTH },
  ownGrid: { justifyContent: 'flex-end' },
});
