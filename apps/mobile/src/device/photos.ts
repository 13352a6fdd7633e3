import type { UploadContent } from '../backend/backend';

export interface PickedPhoto {
  uri: string;
  /** In pixels. Both are 0 if the picker could not read them. */
  width: number;
  height: number;
}

export interface PhotoLibrary {
  /** False while the user has not been asked, and for access to selected photos only. */
  isAccessDenied: () => Promise<boolean>;
  /** Asks for access first. Resolves to no photos if it is denied. A browser ignores `maxCount`. */
  pickPhotos: (maxCount: number) => Promise<PickedPhoto[]>;
  /** Encodes a JPEG whose long edge is at most `longEdgePx`. Rejects if `photo` is unreadable. */
  shrinkPhoto: (photo: PickedPhoto, longEdgePx: number) => Promise<UploadContent>;
}
