import { useEffect, useState } from 'react';
import { useUserStores } from './useStores';

export interface ImageSourceResult {
  /** Absent until the image is on the phone. */
  source?: { uri: string };
  hasFailed?: boolean;
}

/**
 * Downloads an image that needs authorization, once, and keeps it for offline use. `path` includes
 * its query string, and must change whenever the image does.
 */
export function useImageSource(path: string | undefined): ImageSourceResult {
  const { transfers, services, onResync } = useUserStores();
  const [result, setResult] = useState<ImageSourceResult & { path: string }>();

  useEffect(() => {
    if (path === undefined) {
      return undefined;
    }
    let isActive = true;
    const loadImage = async (): Promise<void> => {
      const loaded = await transfers
        .downloadOnce(path, `images/${path.replace(/\W/g, '_')}.jpg`)
        .then(
          (file) => ({ source: { uri: services.files.getUri(file) } }),
          () => ({ hasFailed: true }),
        );
      if (isActive) {
        setResult({ ...loaded, path });
      }
    };
    void loadImage();
    const unsubscribe = onResync(loadImage);
    return () => {
      isActive = false;
      unsubscribe();
    };
  }, [path, transfers, services, onResync]);

  // A recycled list row must not show the image of its previous path.
  return result && result.path === path ? result : {};
}
