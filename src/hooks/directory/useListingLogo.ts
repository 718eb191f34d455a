import { type ImageSourceResult, useImageSource } from '../useImageSource';

export function useListingLogo(listingId: string | undefined): ImageSourceResult {
  return useImageSource(listingId && `/listings/${listingId}/logo`);
}
