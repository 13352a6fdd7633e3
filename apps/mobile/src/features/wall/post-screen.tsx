import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { Content } from '@runclub/contract/content';
import { formatCount } from '@runclub/domain/text';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAccount } from '../../backend/session';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { useBackendQuery } from '../../backend/use-backend-query';
import { ListCard } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { QueryStatus } from '../../ui/query-status';
import { getColumnStyle, Screen, ScreenFrame, useRefreshControl } from '../../ui/screen';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { Byline } from '../content/byline';
import { ContentMenuButton, useContentMenu } from '../content/content-menu';
import { LinkedText } from '../content/linked-text';
import { isNotFoundError } from '../content/not-found';
import { ReplyBox } from '../content/reply-box';
import { VisibilityNote } from '../content/visibility-note';
import { SuspendedBanner } from '../moderation/suspended-banner';
import { useRulesButton } from '../moderation/use-rules-button';
import { PostCard } from './post-card';

const POLL_INTERVAL_MS = 15_000;

interface CommentRowProps {
  comment: Content;
  onOpenMenu: () => unknown;
}

function CommentRow({ comment, onOpenMenu }: CommentRowProps): ReactNode {
  return (
    <Column gap="sm" style={styles.comment}>
      <Byline
        content={comment}
        trailing={<ContentMenuButton type="comment" content={comment} onPress={onOpenMenu} />}
      />
      <VisibilityNote visibility={comment.visibility} />
      <LinkedText text={comment.text} />
    </Column>
  );
}

export function PostScreen({ route }: StaticScreenProps<{ postId: string }>): ReactNode {
  const { postId } = route.params;
  const navigation = useNavigation();
  const { permissions } = useAccount();
  const scrollView = useRef<ScrollView>(null);
  const query = useBackendQuery('getPost', { postId }, { pollIntervalMs: POLL_INTERVAL_MS });
  const refreshControl = useRefreshControl(query);
  const addComment = useBackendMutation('addComment');
  const openPostMenu = useContentMenu('post');
  const openCommentMenu = useContentMenu('comment');
  useRulesButton();

  const sentCommentId = addComment.data?.id;
  useEffect(() => {
    if (sentCommentId) scrollView.current?.scrollToEnd();
  }, [sentCommentId]);

  if (isNotFoundError(query.error)) {
    return (
      <Screen>
        <EmptyState
          icon={EyeOff}
          message="This post is no longer available."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const { post, comments = [] } = query.data ?? {};
  const footer = permissions.writeWall ? (
    <ReplyBox label="Add a comment" onSend={(text) => addComment.mutateAsync({ postId, text })} />
  ) : (
    <SuspendedBanner />
  );

  return (
    <ScreenFrame footer={post?.visibility === 'visible' && footer}>
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      >
        <QueryStatus query={query} skeletonHeights={[240, 96, 96]} />
        {post && (
          <>
            <PostCard
              post={post}
              onOpenMenu={() => openPostMenu(post, () => navigation.goBack())}
            />
            <Text variant="label" color="muted" role="heading">
              {comments.length > 0 ? formatCount(comments.length, 'comment') : 'No comments yet'}
            </Text>
            <ListCard>
              {comments.map((comment) => (
                <CommentRow
                  key={comment.id}
                  comment={comment}
                  onOpenMenu={() => openCommentMenu(comment)}
                />
              ))}
            </ListCard>
          </>
        )}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { ...getColumnStyle(), gap: space.md, paddingTop: space.sm, paddingBottom: space.lg },
  comment: { padding: space.lg },
});
