import { ApiError } from '@runclub/contract/errors';
import { type Photo, PHOTOS_PATH } from '@runclub/contract/features/wall';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { createRequestId } from '../../backend/request-id';
import { useApi } from '../../backend/session';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import type { Attachment } from './use-attachments';

interface Draft {
  text: string;
  attachments: Attachment[];
}

/** `uploadProgress` runs from 0 to 1 across all of the draft's photos. */
type PublishMutation = UseMutationResult<void, Error, Draft> & { uploadProgress: number };

/** Publishes one draft. A retry skips finished uploads, and its `requestId` prevents a second post. */
export function usePublishPost(): PublishMutation {
  const api = useApi();
  const [requestId] = useState(createRequestId);
  const [uploadProgress, setUploadProgress] = useState(0);
  const uploadedIds = useRef(new Map<Attachment, string>());
  const createPost = useBackendMutation('createPost', {
    successMessage: 'Posted',
    hasInlineError: true,
  });

  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function uploadOnce(
    attachment: Attachment,
    onProgress: (fraction: number) => void,
  ): Promise<string> {
    const uploadedId = uploadedIds.current.get(attachment);
    if (uploadedId) return uploadedId;
    const { content } = attachment;
    const photo = (await api.upload({ path: PHOTOS_PATH, content, onProgress })) as Photo;
    uploadedIds.current.set(attachment, photo.id);
    return photo.id;
  }

  const mutation = useMutation({
    async mutationFn({ text, attachments }: Draft) {
      const photoIds: string[] = [];
      for (const [index, attachment] of attachments.entries()) {
        const photoId = await uploadOnce(attachment, (fraction) => {
          setUploadProgress((index + fraction) / attachments.length);
        });
        // The user may have discarded the draft during the upload.
        if (!isMounted.current) return;
        photoIds.push(photoId);
      }
      await createPost.mutateAsync({ text, photoIds, requestId });
    },
    onError(error) {
      // The server purges uploads that stay unposted for a day.
      if (error instanceof ApiError && error.code === 'photoUnavailable')
        uploadedIds.current.clear();
    },
  });

  return { ...mutation, uploadProgress };
}
