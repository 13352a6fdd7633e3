import type { PhotoLibrary } from '../../src/device/photos';

export const photos: PhotoLibrary = {};
