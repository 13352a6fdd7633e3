import { useNavigation } from '@react-navigation/native';
import type { PracticeDetail } from '@runclub/contract/features/practices';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { useAccount } from '../../backend/session';
import { useBackendQuery } from '../../backend/use-backend-query';
import { Badge } from '../../ui/badge';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { describeThreadState } from './thread-text';

/** Shows only to the members of the practice's thread. */
export function PracticeChatLink({ practice }: { practice: PracticeDetail }): ReactNode {
  const navigation = useNavigation();
  const params = { practiceId: practice.id };
  const enabled = useAccount().permissions.readChat;
  const thread = useBackendQuery('getThread', params, { enabled }).data?.thread;
  if (!thread) return null;

  const { unreadCount } = thread;
  return (
    <ListCard>
      <ListRow
        icon={MessagesSquare}
        title="Practice chat"
        subtitle={describeThreadState(thread)}
        trailing={
          unreadCount > 0 ? <Badge tone="accent" label={`${unreadCount} unread`} /> : undefined
        }
        onPress={() => navigation.navigate('PracticeChat', params, { pop: true })}
      />
    </ListCard>
  );
}
