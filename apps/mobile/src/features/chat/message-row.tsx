import type { Content } from '@runclub/contract/content';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../backend/session';
import { useToday } from '../../backend/use-club-clock';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, radius, space } from '../../ui/theme';
import { ContentMenuButton } from '../content/content-menu';
import { LinkedText } from '../content/linked-text';
import { formatNearbyDay } from '../content/nearby-day';
import { VisibilityNote } from '../content/visibility-note';

interface MessageRowProps {
  message: Content;
  previousMessage: Content | undefined;
  onOpenMenu: () => unknown;
}

export function MessageRow({ message, previousMessage, onOpenMenu }: MessageRowProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const { author, text, date, time, visibility } = message;
  const isOwn = author.id === useAccount().id;
  const isNewDay = date !== previousMessage?.date;
  const isNewAuthor = isNewDay || author.id !== previousMessage.author.id;

  return (
    <Column gap="md" style={isNewAuthor ? styles.firstOfAuthor : styles.followUp}>
      {isNewDay && (
        <Text variant="badge" color="muted" align="center">
          {formatNearbyDay(date, today)}
        </Text>
      )}
      <Row gap="xs" style={isOwn && styles.ownRow}>
        <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>
          {isNewAuthor && !isOwn && (
            <Text variant="label" color={author.isCoach ? 'accent' : 'text'} numberOfLines={1}>
              {author.isCoach && 'Coach · '}
              {author.name}
            </Text>
          )}
          <VisibilityNote visibility={visibility} />
          <Row wrap gap="none" align="flex-end">
            <LinkedText text={text} />
            <Text variant="badge" color="muted" tabular style={styles.time}>
              {time}
            </Text>
          </Row>
        </View>
        <ContentMenuButton type="message" content={message} onPress={onOpenMenu} />
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  firstOfAuthor: { paddingTop: space.md },
  followUp: { paddingTop: space.xs },
  ownRow: { flexDirection: 'row-reverse' },
  bubble: {
    flexShrink: 1,
    maxWidth: '85%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  ownBubble: { backgroundColor: colors.accentTint, borderBottomRightRadius: space.xs },
  otherBubble: { backgroundColor: colors.card, borderBottomLeftRadius: space.xs },
  time: { marginLeft: 'auto', paddingLeft: space.sm, fontWeight: '400' },
}));
