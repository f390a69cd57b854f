import { resolvePhotoUrl, type PhotoSize } from '@soleira/domain';

import { useRuntime } from '../context/RuntimeContext';

/** The absolute URL of a stored `photoUrl`. */
export function usePhotoUrl(photoUrl: string | null | undefined, size: PhotoSize): string | null {
  const { functionsUrl } = useRuntime();
  return photoUrl ? resolvePhotoUrl(functionsUrl, photoUrl, size) : null;
}
