import type { Generated } from 'kysely';
import type { ContentColumns } from '../moderation/tables';

export interface WallTables {
  posts: ContentColumns & { request_id: string | null };
  comments: ContentColumns & { post_id: string };
  photos: {
    id: Generated<string>;
    /** Null marks the photo for removal. */
    owner_id: string | null;
    /** Null until the photo is posted. */
    post_id: string | null;
    position: Generated<number>;
    width: number;
    height: number;
    created_at: Date;
  };
}
