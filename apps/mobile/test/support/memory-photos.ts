import type { PhotoLibrary, PickedPhoto } from '../../src/device/photos';

export function createMemoryPhotos() {
  const library = {
    isDenied: false,
    /** What the user selects in the picker. */
    selection: [
      { uri: 'file:///first.heic', width: 4032, height: 3024 },
      { uri: 'file:///second.heic', width: 3024, height: 4032 },
    ],
    isAccessDenied: async () => library.isDenied,
    pickPhotos: async () => (library.isDenied ? [] : library.selection),
    shrinkPhoto: async ({ uri }: PickedPhoto, longEdgePx: number) => ({
      uri: uri.replace('.heic', `-${longEdgePx}.jpg`),
      name: 'photo.jpg',
      type: 'image/jpeg',
    }),
  };
  return library satisfies PhotoLibrary;
}
