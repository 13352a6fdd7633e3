import { ApiError } from '@runclub/contract/errors';
import {
  type UploadedVideo,
  VIDEO_TOO_LARGE_MESSAGE,
  VIDEOS_PATH,
} from '@runclub/contract/features/library';
import { MAX_VIDEO_BYTES } from '@runclub/domain/library';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { getErrorMessage } from '../../backend/error-message';
import { useApi } from '../../backend/session';
import { useDevice } from '../../device/device';

export interface VideoUpload {
  pickAndUpload: () => void;
  /** The uploaded fraction, or null while nothing is being sent. */
  progress: number | null;
  errorMessage: string | undefined;
  clearError: () => void;
}

export function useVideoUpload(onUploaded: (videoId: string) => void): VideoUpload {
  const api = useApi();
  const { pickFile } = useDevice();
  const [progress, setProgress] = useState<number | null>(null);

  const { mutate, error, reset } = useMutation({
    async mutationFn() {
      const file = await pickFile(['video/mp4']);
      if (!file) return;
      // The server would answer the same, but only after the coach has sent that many bytes.
      if (file.sizeBytes > MAX_VIDEO_BYTES) {
        throw new ApiError(413, { code: 'tooLarge', message: VIDEO_TOO_LARGE_MESSAGE });
      }
      setProgress(0);
      const response = await api.upload({
        path: VIDEOS_PATH,
        content: file.content,
        onProgress: setProgress,
      });
      onUploaded((response as UploadedVideo).videoId);
    },
    onSettled: () => setProgress(null),
  });

  return {
    pickAndUpload: mutate,
    progress,
    errorMessage: error ? getErrorMessage(error) : undefined,
    clearError: reset,
  };
}
