import { useNavigation } from '@react-navigation/native';
import type { Output } from '@runclub/contract';
import type { ThreadSummary } from '@runclub/contract/features/chat';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../backend/session';
import { useToday } from '../../backend/use-club-clock';
import { Badge } from '../../ui/badge';
import { ListCard } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import type { QueryState } from '../../ui/query-status';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { formatNearbyDay } from '../content/nearby-day';
import { describeThreadState } from './thread-text';

function formatPreview(thread: ThreadSummary, viewerId: string): string {
  if (thread.state === 'upcoming') return describeThreadState(thread);
  if (!thread.latestMessage) return 'No messages yet';
  const { author, text } = thread.latestMessage;
  return `${author.id === viewerId ? 'You' : author.name}: ${text}`;
}

function ThreadRow({ thread }: { thread: ThreadSummary }): ReactNode {
  const navigation = useNavigation();
  const account = useAccount();
  const today = useToday();
  const { practiceId, title, date, time, cancelled, unreadCount } = thread;
  const isUnread = unreadCount > 0;

  return (
    <Touchable
      onPress={() => navigation.navigate('PracticeChat', { practiceId })}
      style={styles.row}
    >
      <Row gap="md">
        <Column fill>
          <Text variant="badge" color={cancelled ? 'danger' : 'muted'}>
            {formatNearbyDay(date, today)} {time}
            {cancelled && ' · Cancelled'}
          </Text>
          <Text variant="row">{title}</Text>
          <Text variant="detail" color={isUnread ? 'text' : 'muted'} numberOfLines={2}>
            {formatPreview(thread, account.id)}
          </Text>
        </Column>
        {isUnread ? (
          <Badge tone="accent" label={`${unreadCount} unread`} />
        ) : (
          <Icon source={ChevronRight} />
        )}
      </Row>
    </Touchable>
  );
}

function groupThreads(threads: ThreadSummary[]): { title: string; threads: ThreadSummary[] }[] {
  const earlier = threads.filter((thread) => thread.state === 'readOnly' && thread.latestMessage);
  return [
    { title: 'Open now', threads: threads.filter((thread) => thread.state === 'open') },
    { title: 'Opening soon', threads: threads.filter((thread) => thread.state === 'upcoming') },
    { title: 'Earlier', threads: earlier.reverse() },
  ].filter((group) => group.threads.length > 0);
}

export function ThreadList({ query }: { query: QueryState<Output<'listThreads'>> }): ReactNode {
  const navigation = useNavigation();
  const groups = query.data && groupThreads(query.data.threads);

  return (
    <Screen query={query}>
      {groups?.length === 0 && (
        <EmptyState
          icon={MessagesSquare}
          message="Book an adult practice to join its chat. It opens two days before the start."
          action={{
            label: 'See the schedule',
            onPress: () => navigation.navigate('Tabs', { screen: 'Schedule' }),
          }}
        />
      )}
      {groups?.map(({ title, threads }) => (
        <Section key={title} title={title}>
          <ListCard>
            {threads.map((thread) => (
              <ThreadRow key={thread.id} thread={thread} />
            ))}
          </ListCard>
        </Section>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md, borderRadius: radius.card },
});
