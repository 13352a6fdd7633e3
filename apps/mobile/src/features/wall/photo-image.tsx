import type { Photo } from '@runclub/contract/features/wall';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useBackend } from '../../backend/backend';

interface PhotoImageProps {
  photo: Photo;
  label?: string;
  /** Shows the whole photo at full resolution, instead of its preview cropped to the parent. */
  isFullSize?: boolean;
}

export function PhotoImage({ photo, label = '', isFullSize = false }: PhotoImageProps): ReactNode {
  const { serverUrl } = useBackend();
  // The URLs change every hour, so the cache keys use the id.
  const preview = { uri: serverUrl + photo.previewUrl, cacheKey: `${photo.id}-preview` };
  const full = { uri: serverUrl + photo.url, cacheKey: photo.id };

  return (
    <Image
      source={isFullSize ? full : preview}
      placeholder={isFullSize ? preview : undefined}
      contentFit={isFullSize ? 'contain' : 'cover'}
      placeholderContentFit="contain"
      // A disk cache would keep photos after sign-out, and after their post is hidden or deleted.
      cachePolicy="memory"
      accessible={label !== ''}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
    />
  );
}
