import { useEffect, useRef } from 'react';
import { v4 as createUuid } from 'uuid';

import type { LocalFile } from '../../services/files';
import type { PhotoReference } from '../../utils/fieldwork/photoFields';
import { useWriteQueue } from '../sync/useWriteQueue';

export interface FormPhotos {
  /** Queues the upload of `file` and returns the new photo's id. */
  addPhoto(file: LocalFile): string;
  /** Call before a write of the record: even one that fails can stay queued and need the photos. */
  retainPhotos(): void;
  /** Call after a successful write, to cancel the uploads that `savedPhotos` no longer includes. */
  discardRemovedPhotos(savedPhotos: readonly PhotoReference[]): void;
}

/** Manages the uploads of one form. Leaving the form cancels those that no write has included. */
export function useFormPhotos(
  siteId: string,
  recordId: string,
  initialPhotos: readonly PhotoReference[] = [],
): FormPhotos {
  const queue = useWriteQueue();
  const photoIdsRef = useRef(new Set(initialPhotos.map(({ id }) => id)));
  const unsavedIdsRef = useRef(new Set<string>());

  useEffect(() => {
    const unsavedIds = unsavedIdsRef.current;
    return () => unsavedIds.forEach((id) => queue.discard(id));
  }, [queue]);

  return {
    addPhoto(file) {
      const id = createUuid();
      queue.addPhoto({ id, siteId, parentId: recordId, file });
      photoIdsRef.current.add(id);
      unsavedIdsRef.current.add(id);
      return id;
    },
    retainPhotos: () => unsavedIdsRef.current.clear(),
    discardRemovedPhotos(savedPhotos) {
      for (const id of photoIdsRef.current) {
        if (!savedPhotos.some((photo) => photo.id === id)) {
          queue.discard(id);
          photoIdsRef.current.delete(id);
        }
      }
    },
  };
}
