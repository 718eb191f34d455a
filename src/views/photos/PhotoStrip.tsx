import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Stack, Text } from '../../components';
import type { PhotoReference } from '../../utils/fieldwork/photoFields';
import { SitePhotoThumbnail, SitePhotoViewer } from './SitePhoto';

const THUMBNAIL_SIZE = 100;

/** The captioned thumbnails of a record. Each opens the viewer. */
export function PhotoStrip({
  photos = [],
}: {
  photos?: readonly PhotoReference[];
}): ReactElement | null {
  const [openIndex, setOpenIndex] = useState<number>();
  if (photos.length === 0) {
    return null;
  }
  return (
    <Row isWrapping style={styles.strip}>
      {photos.map(({ id, caption }, index) => (
        <Stack key={id} gap="xs" style={styles.photo}>
          <SitePhotoThumbnail
            photos={photos}
            index={index}
            size={THUMBNAIL_SIZE}
            onOpen={setOpenIndex}
          />
          {caption ? (
            <Text variant="small" color="textSecondary" numberOfLines={2} aria-hidden>
              {caption}
            </Text>
          ) : null}
        </Stack>
      ))}
      {openIndex !== undefined && openIndex < photos.length && (
        <SitePhotoViewer photos={photos} index={openIndex} onOpen={setOpenIndex} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { alignItems: 'flex-start' },
  photo: { width: THUMBNAIL_SIZE },
});
