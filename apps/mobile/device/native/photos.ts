import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  PermissionStatus,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Image as ImageCompressor } from 'react-native-compressor';
import type { PhotoLibrary } from '../../src/device/photos';

export const photos: PhotoLibrary = {
  async isAccessDenied() {
    return (await getMediaLibraryPermissionsAsync()).status === PermissionStatus.DENIED;
  },

  async pickPhotos(maxCount) {
    if (!(await requestMediaLibraryPermissionsAsync()).granted) return [];
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
    });
    return assets ?? [];
  },

  async shrinkPhoto({ uri, width, height }, longEdgePx) {
    // The manual method always scales to the limit, which would enlarge a small photo.
    const limitPx = Math.min(longEdgePx, Math.max(width, height) || longEdgePx);
    // iOS picks HEIC files, which the server cannot decode.
    const jpegUri = await ImageCompressor.compress(uri, {
      compressionMethod: 'manual',
      maxWidth: limitPx,
      maxHeight: limitPx,
      output: 'jpg',
      quality: 0.85,
    });
    return { uri: jpegUri, name: 'photo.jpg', type: 'image/jpeg' };
  },
};
