import { useNavigation } from '@react-navigation/native';
import Newspaper from 'lucide-react-native/icons/newspaper';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useAccount } from '../../backend/session';
import { useBackendPages } from '../../backend/use-backend-pages';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { LoadError, QueryStatus } from '../../ui/query-status';
import { getColumnStyle, ScreenFrame, useRefreshControl } from '../../ui/screen';
import { space } from '../../ui/theme';
import { useContentMenu } from '../content/content-menu';
import { SuspendedBanner } from '../moderation/suspended-banner';
import { CommentPreview } from './comment-preview';
import { PostCard } from './post-card';

const POLL_INTERVAL_MS = 60_000;

export function WallFeed(): ReactNode {
  const navigation = useNavigation();
  const { permissions } = useAccount();
  const openMenu = useContentMenu('post');
  const { query, loadNextPage } = useBackendPages('wall', {}, { pollIntervalMs: POLL_INTERVAL_MS });
  const posts = query.data?.pages.flatMap((page) => page.posts);

  const nextPageStatus = query.isFetchNextPageError ? (
    <LoadError error={query.error} onRetry={loadNextPage} />
  ) : (
    <Button
      variant="plain"
      label="Show older posts"
      isBusy={query.isFetching}
      onPress={loadNextPage}
    />
  );

  return (
    <ScreenFrame>
      <FlatList
        data={posts}
        keyExtractor={(post) => post.id}
        refreshControl={useRefreshControl(query)}
        initialNumToRender={5}
        windowSize={7}
        onEndReached={query.isFetchNextPageError ? undefined : loadNextPage}
        onEndReachedThreshold={1}
        ListHeaderComponent={
          <Column gap="md" style={[styles.item, styles.header]}>
            {permissions.writeWall ? (
              <Button
                variant="primary"
                icon={SquarePen}
                label="New post"
                onPress={() => navigation.navigate('NewPost')}
              />
            ) : (
              <SuspendedBanner />
            )}
            <QueryStatus query={query} skeletonHeights={[320, 160, 160]} />
            {posts?.length === 0 && (
              <EmptyState
                icon={Newspaper}
                message="Nothing on the Wall yet. Share a run, a race or a question."
              />
            )}
          </Column>
        }
        renderItem={({ item: post }) => (
          <View style={styles.item}>
            <PostCard
              post={post}
              onOpenMenu={() => openMenu(post)}
              onReadMore={() => navigation.navigate('Post', { postId: post.id })}
            >
              <CommentPreview post={post} />
            </PostCard>
          </View>
        )}
        ListFooterComponent={<View style={styles.item}>{query.hasNextPage && nextPageStatus}</View>}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.xs },
  item: { ...getColumnStyle(), paddingBottom: space.md },
});
