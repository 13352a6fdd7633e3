import { useNavigation } from '@react-navigation/native';
import type { FeedPost } from '@runclub/contract/features/wall';
import { formatCount } from '@runclub/domain/text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, MIN_TOUCH_SIZE, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

/** The footer of a card in the feed. It spans the card's padding, and opens the post. */
export function CommentPreview({ post }: { post: FeedPost }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id: postId, commentCount, latestComment } = post;

  return (
    <Touchable onPress={() => navigation.navigate('Post', { postId })} style={styles.footer}>
      <Row>
        <Icon source={MessageCircle} size={18} />
        <Text variant="label" color="muted">
          {commentCount > 0 ? formatCount(commentCount, 'comment') : 'Comment'}
        </Text>
      </Row>
      {latestComment && (
        <Text variant="detail" numberOfLines={2}>
          <Text variant="label">{latestComment.author.name}</Text> {latestComment.text}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    gap: space.xs,
    marginHorizontal: -space.lg,
    marginBottom: -space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
}));
