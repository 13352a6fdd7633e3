import type { Content } from '@runclub/contract/content';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../backend/session';
import { useToday } from '../../backend/use-club-clock';
import { Badge } from '../../ui/badge';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, radius, space } from '../../ui/theme';
import { ContentMenuButton } from '../content/content-menu';
import { LinkedText } from '../content/linked-text';
import { formatNearbyDay } from '../content/nearby-day';
import { VisibilityNote } from '../content/visibility-note';

/** An author's consecutive messages within this interval share one name and time. */
const GROUP_INTERVAL_MIN = 15;

interface MessageRowProps {
  message: Content;
  previous: Content | undefined;
  onOpenMenu: () => unknown;
}

export function MessageRow({ message, previous, onOpenMenu }: MessageRowProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const { author, text, createdAt, date, time, visibility } = message;
  const isOwn = author.id === useAccount().id;
  const isNewDay = date !== previous?.date;
  const isNewGroup =
    isNewDay ||
    author.id !== previous.author.id ||
    differenceInMinutes(createdAt, previous.createdAt) >= GROUP_INTERVAL_MIN;

  return (
    <View style={isNewGroup ? styles.groupStart : styles.continuation}>
      {isNewDay && (
        <Text variant="badge" color="muted" align="center" style={styles.day}>
          {formatNearbyDay(date, today)}
        </Text>
      )}
      <Column gap="xs" align={isOwn ? 'flex-end' : 'flex-start'}>
        {isNewGroup && (
          <Row style={styles.byline}>
            <Text variant="label" numberOfLines={1}>
              {isOwn ? 'You' : author.name}
            </Text>
            {author.isCoach && !isOwn && <Badge tone="accent" label="Coach" />}
            <Text variant="badge" color="muted" tabular style={styles.time}>
              {time}
            </Text>
          </Row>
        )}
        <Row gap="xs" style={[styles.row, isOwn && styles.ownRow]}>
          <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>
            <LinkedText text={text} color={isOwn ? 'onAccent' : undefined} />
          </View>
          <ContentMenuButton type="message" content={message} onPress={onOpenMenu} />
        </Row>
        <VisibilityNote visibility={visibility} />
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  groupStart: { paddingTop: space.md },
  continuation: { paddingTop: space.xs },
  day: { paddingBottom: space.md },
  byline: { maxWidth: '100%', paddingHorizontal: space.xs },
  time: { flexShrink: 0 },
  row: { alignSelf: 'stretch' },
  ownRow: { flexDirection: 'row-reverse' },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  ownBubble: { backgroundColor: colors.accent, borderTopRightRadius: space.xs },
  otherBubble: { backgroundColor: colors.card, borderTopLeftRadius: space.xs },
}));
