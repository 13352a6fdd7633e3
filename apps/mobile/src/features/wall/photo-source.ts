import type { Photo } from '@runclub/contract/features/wall';
import type { ImageSource } from 'expo-image';

/** A photo's URL changes every hour, so a phone caches the file under the photo's id. */
export function getPhotoSource(
  serverUrl: string,
  photo: Photo,
  urlField: 'url' | 'previewUrl',
): ImageSource {
  return { uri: serverUrl + photo[urlField], cacheKey: `${photo.id}-${urlField}` };
}
