import type { Post } from '@runclub/contract/features/wall';
import type { PropsWithChildren, ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Byline } from '../content/byline';
import { ContentMenuButton } from '../content/content-menu';
import { LinkedText } from '../content/linked-text';
import { VisibilityNote } from '../content/visibility-note';
import { PhotoGrid } from './photo-grid';

interface PostCardProps extends PropsWithChildren {
  post: Post;
  onOpenMenu: () => unknown;
  /** If given, a long text is truncated. */
  onReadMore?: () => void;
}

const PREVIEW_LINE_COUNT = 8;
const LONG_TEXT_LENGTH = 700;

function isLongText(text: string): boolean {
  return text.length > LONG_TEXT_LENGTH || text.split('\n').length > PREVIEW_LINE_COUNT;
}

export function PostCard({ post, onOpenMenu, onReadMore, children }: PostCardProps): ReactNode {
  const isTruncated = onReadMore && isLongText(post.text);
  return (
    <Card>
      <Byline
        content={post}
        trailing={<ContentMenuButton type="post" content={post} onPress={onOpenMenu} />}
      />
      <VisibilityNote visibility={post.visibility} />
      <LinkedText text={post.text} numberOfLines={isTruncated ? PREVIEW_LINE_COUNT : undefined} />
      {isTruncated && <Button variant="plain" label="Read more" onPress={onReadMore} />}
      <PhotoGrid photos={post.photos} />
      {children}
    </Card>
  );
}
