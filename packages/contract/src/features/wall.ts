import { MAX_CONTENT_LENGTH } from '@runclub/domain/content';
import { MAX_POST_PHOTOS } from '@runclub/domain/wall';
import { array, object } from 'yup';
import { type Content, contentFields } from '../content';
import { declareOutput, type FeatureContract } from '../define';
import { id, pageCursor, requestId, text } from '../fields';

/** Takes a multipart `file` and answers with a Photo. Photos are served beneath the same path. */
export const PHOTOS_PATH = '/media/photos';

export interface Photo {
  id: string;
  /** Relative to the server's origin, signed and expiring, as is `previewUrl`. */
  url: string;
  previewUrl: string;
  width: number;
  height: number;
}

export interface Post extends Content {
  photos: Photo[];
}

export interface FeedPost extends Post {
  commentCount: number;
  latestComment: Pick<Content, 'author' | 'text'> | null;
}

export const wallContract = {
  /** Newest first. */
  wall: {
    access: 'readWall',
    input: object({
      cursor: pageCursor(),
    }),
    output: declareOutput<{ posts: FeedPost[]; nextCursor: string | null }>(),
  },
  getPost: {
    access: 'readWall',
    input: object({ postId: id() }),
    output: declareOutput<{ post: Post; comments: Content[] }>(),
  },
  createPost: {
    access: 'writeWall',
    input: object({
      text: text(MAX_CONTENT_LENGTH),
      photoIds: array(id()).max(MAX_POST_PHOTOS, `Add at most ${MAX_POST_PHOTOS} photos`),
      /** A repeat replaces the earlier call's post, since the draft may have been edited. */
      requestId: requestId(),
    }),
    output: declareOutput<{ id: string }>(),
    refusals: ['photoUnavailable', 'alreadyPosted'],
  },
  addComment: {
    access: 'writeWall',
    input: object({ postId: id(), ...contentFields }),
    output: declareOutput<{ id: string }>(),
    isDeduplicated: true,
  },
} as const satisfies FeatureContract;
