import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { Content } from '@runclub/contract/content';
import { MESSAGE_PAGE_SIZE, type Thread } from '@runclub/contract/features/chat';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { type ReactNode, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useAccount } from '../../backend/session';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { getColumnStyle, Screen, ScreenFrame } from '../../ui/screen';
import { Skeleton } from '../../ui/skeleton';
import { MIN_ROW_HEIGHT, space } from '../../ui/theme';
import { useContentMenu } from '../content/content-menu';
import { isNotFoundError } from '../content/not-found';
import { ReplyBox } from '../content/reply-box';
import { SuspendedBanner } from '../moderation/suspended-banner';
import { useRulesButton } from '../moderation/use-rules-button';
import { MessageRow } from './message-row';
import { ThreadHeader } from './thread-header';
import { describeThreadState } from './thread-text';
import { useMessages } from './use-messages';

/** Follows new messages at the bottom, and holds still for a user who has scrolled up. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: MIN_ROW_HEIGHT };

function ThreadFooter({ thread, onSent }: { thread: Thread; onSent: () => void }): ReactNode {
  const { permissions } = useAccount();
  const send = useBackendMutation('sendMessage');
  const { practiceId, state } = thread;

  if (state === 'upcoming') return <Banner icon={Clock} message={describeThreadState(thread)} />;
  if (state === 'readOnly') {
    return (
      <Banner icon={Lock} message="This chat is read-only. It closed a day after the practice." />
    );
  }
  if (!permissions.writeChat) return <SuspendedBanner />;
  return (
    <ReplyBox
      label="Message"
      onSend={(text) => send.mutateAsync({ practiceId, text }).then(onSent)}
    />
  );
}

export function PracticeChatScreen({
  route,
}: StaticScreenProps<{ practiceId: string }>): ReactNode {
  const { practiceId } = route.params;
  const navigation = useNavigation();
  const list = useRef<FlatList<Content>>(null);
  const [limit, setLimit] = useState(MESSAGE_PAGE_SIZE);
  const { data, error, isPlaceholderData, refetch } = useMessages(practiceId, limit);
  const openMenu = useContentMenu('message');
  useRulesButton();

  if (isNotFoundError(error)) {
    return (
      <Screen>
        <EmptyState
          icon={Lock}
          message="This chat is for the adults who are booked for the practice."
          action={{
            label: 'Open the practice',
            onPress: () => navigation.navigate('Practice', { practiceId }, { pop: true }),
          }}
        />
      </Screen>
    );
  }

  const outage = {
    icon: CloudOff,
    message: 'Chat unavailable',
    action: { label: 'Retry', onPress: refetch },
  };
  if (!data) return <Screen>{error ? <EmptyState {...outage} /> : <Skeleton />}</Screen>;

  const { thread, messages, hasEarlier } = data;
  const newestFirst = [...messages].reverse();
  return (
    <ScreenFrame
      footer={
        <ThreadFooter thread={thread} onSent={() => list.current?.scrollToOffset({ offset: 0 })} />
      }
    >
      <Column gap="sm" style={styles.header}>
        <ThreadHeader thread={thread} />
        {error && <Banner tone="warning" {...outage} />}
      </Column>
      {messages.length === 0 ? (
        <Column fill justify="center">
          <EmptyState
            icon={MessagesSquare}
            message={
              thread.state === 'open'
                ? 'No messages yet. Say hello, or ask for a ride.'
                : 'No messages.'
            }
          />
        </Column>
      ) : (
        // An inverted list keeps the newest message in view when the keyboard opens.
        <FlatList
          ref={list}
          inverted
          data={newestFirst}
          initialNumToRender={16}
          keyExtractor={(message) => message.id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={SCROLL_ANCHOR}
          contentContainerStyle={styles.messages}
          renderItem={({ item, index }) => (
            <MessageRow
              message={item}
              previous={newestFirst[index + 1]}
              onOpenMenu={() => openMenu(item)}
            />
          )}
          ListFooterComponent={
            hasEarlier ? (
              <Button
                variant="plain"
                label="Show earlier messages"
                isBusy={isPlaceholderData}
                onPress={() => setLimit(messages.length + MESSAGE_PAGE_SIZE)}
              />
            ) : null
          }
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { ...getColumnStyle(), paddingBottom: space.sm },
  messages: { ...getColumnStyle(), paddingVertical: space.md },
});
