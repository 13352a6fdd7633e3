/** The picker and the manipulator are imported on use, which keeps them out of the first load. */
import type { PhotoLibrary } from '../../src/device/photos';

export const photos: PhotoLibrary = {
  // The file dialog needs no permission.
  isAccessDenied: () => Promise.resolve(false),

  async pickPhotos() {
    const { launchImageLibraryAsync } = await import('expo-image-picker');
    const { assets } = await launchImageLibraryAsync({ allowsMultipleSelection: true });
    return assets ?? [];
  },

  async shrinkPhoto({ uri, width, height }, longEdgePx) {
    const { ImageManipulator, SaveFormat } = await import('expo-image-manipulator');
    const scale = Math.min(1, longEdgePx / Math.max(width, height));
    const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
    const image = await ImageManipulator.manipulate(uri)
      .resize(size)
      // JPEG has no alpha channel, so transparent pixels would turn black.
      .extent({ ...size, backgroundColor: 'white' })
      .renderAsync();
    const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
    const blob = await (await fetch(jpeg.uri)).blob();
    URL.revokeObjectURL(jpeg.uri);
    return blob;
  },
};
