import { MAX_POST_PHOTOS, PHOTO_LONG_EDGE_PX } from '@runclub/domain/wall';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { UploadContent } from '../../backend/backend';
import { useDevice } from '../../device/device';
import type { PickedPhoto } from '../../device/photos';

export interface Attachment {
  /** The picked file, for its thumbnail. */
  uri: string;
  /** The shrunk copy to upload. */
  content: UploadContent;
}

export interface Attachments {
  items: Attachment[];
  isAccessDenied: boolean;
  isAdding: boolean;
  /** Why the latest pick was not attached in full. */
  error: string | undefined;
  addPhotos: () => Promise<void>;
  removeItem: (item: Attachment) => void;
}

const UNREADABLE_MESSAGE = 'That file can’t be added. Choose a JPEG, PNG or WebP photo.';
const LIMIT_MESSAGE = `A post can have ${MAX_POST_PHOTOS} photos, so the others were left out.`;

export function useAttachments(): Attachments {
  const { photos } = useDevice();
  const [items, setItems] = useState<Attachment[]>([]);
  const [isAccessDenied, setAccessDenied] = useState(false);
  const [isAdding, setAdding] = useState(false);
  const [error, setError] = useState<string>();

  const checkAccess = useCallback(
    () => void photos.isAccessDenied().then(setAccessDenied),
    [photos],
  );

  useEffect(() => {
    checkAccess();
    // The user may return from Settings with access granted.
    const subscription = AppState.addEventListener('change', checkAccess);
    return () => subscription.remove();
  }, [checkAccess]);

  async function attachPhoto(photo: PickedPhoto): Promise<void> {
    const content = await photos.shrinkPhoto(photo, PHOTO_LONG_EDGE_PX);
    setItems((current) => [...current, { uri: photo.uri, content }]);
  }

  async function addPhotos(): Promise<void> {
    const freeCount = MAX_POST_PHOTOS - items.length;
    setError(undefined);
    setAdding(true);
    const pickedPhotos = await photos.pickPhotos(freeCount).catch(() => {
      setError(UNREADABLE_MESSAGE);
      return [];
    });
    if (pickedPhotos.length > freeCount) setError(LIMIT_MESSAGE);
    // One at a time, because each decoded photo takes tens of megabytes.
    for (const photo of pickedPhotos.slice(0, freeCount)) {
      await attachPhoto(photo).catch(() => setError(UNREADABLE_MESSAGE));
    }
    setAdding(false);
    checkAccess();
  }

  function removeItem(item: Attachment): void {
    setError(undefined);
    setItems((current) => current.filter((other) => other !== item));
  }

  return { items, isAccessDenied, isAdding, error, addPhotos, removeItem };
}
