import { useNavigation } from '@react-navigation/native';
import type { AdminLogItem } from '@runclub/contract/features/members';
import { formatDate } from '@runclub/domain/date-format';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useBackendPages } from '../../backend/use-backend-pages';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

function LogRow({ entry }: { entry: AdminLogItem }): ReactNode {
  const navigation = useNavigation();
  const { memberId, memberName, description, actorName, isAutomatic } = entry;
  const actor = isAutomatic ? 'Automatic' : `By ${actorName ?? 'a former member'}`;
  return (
    <ListRow
      title={memberName ?? 'Club list'}
      subtitle={`${description}\n${actor}`}
      leading={
        <Text variant="label" tabular>
          {entry.time}
        </Text>
      }
      onPress={memberId ? () => navigation.navigate('Member', { memberId }) : undefined}
    />
  );
}

export function AdminLogScreen(): ReactNode {
  const navigation = useNavigation();
  const { query, loadNextPage } = useBackendPages('listAdminLog', {});
  const entries = query.data?.pages.flatMap((page) => page.entries) ?? [];
  const dates = [...new Set(entries.map((entry) => entry.date))];

  return (
    <Screen query={query}>
      {dates.map((date) => (
        <Column key={date} gap="sm">
          <Text variant="label" color="muted" role="heading">
            {formatDate(date)}
          </Text>
          <ListCard>
            {entries
              .filter((entry) => entry.date === date)
              .map((entry) => (
                <LogRow key={entry.id} entry={entry} />
              ))}
          </ListCard>
        </Column>
      ))}
      {query.hasNextPage && (
        <Button
          label="Show older changes"
          isBusy={query.isFetchingNextPage}
          onPress={loadNextPage}
        />
      )}
      {query.data && entries.length === 0 && (
        <EmptyState
          icon={ScrollText}
          message="Changes to roles, memberships and suspensions will be listed here."
          action={{ label: 'View members', onPress: () => navigation.navigate('Members') }}
        />
      )}
    </Screen>
  );
}
