import type { Post } from '@runclub/contract/features/wall';
import type { PropsWithChildren, ReactNode } from 'react';
import { Card } from '../../ui/card';
import { Byline } from '../content/byline';
import { ContentMenuButton } from '../content/content-menu';
import { LinkedText } from '../content/linked-text';
import { VisibilityNote } from '../content/visibility-note';
import { PhotoGrid } from './photo-grid';

interface PostCardProps extends PropsWithChildren {
  post: Post;
  onOpenMenu: () => unknown;
}

export function PostCard({ post, onOpenMenu, children }: PostCardProps): ReactNode {
  return (
    <Card>
      <Byline
        content={post}
        trailing={<ContentMenuButton type="post" content={post} onPress={onOpenMenu} />}
      />
      <VisibilityNote visibility={post.visibility} />
      <LinkedText text={post.text} />
      <PhotoGrid photos={post.photos} />
      {children}
    </Card>
  );
}
