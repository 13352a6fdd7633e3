import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { useBackendQuery } from '../../backend/use-backend-query';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

export function BlockedUsersScreen(): ReactNode {
  const query = useBackendQuery('listBlockedUsers', {});
  const unblock = useBackendMutation('unblock', { successMessage: 'Unblocked' });
  const users = query.data?.users;

  return (
    <Screen query={query}>
      {users?.length === 0 && (
        <EmptyState
          icon={Ban}
          message="You haven’t blocked anyone. To block someone, use the menu on their post, comment or message."
        />
      )}
      {users && users.length > 0 && (
        <>
          <Text color="muted">
            You don’t see each other’s posts, comments or messages. Coaches’ announcements still
            reach you.
          </Text>
          <ListCard>
            {users.map(({ id, name }) => (
              <ListRow
                key={id}
                title={name}
                trailing={
                  <Button
                    label="Unblock"
                    isBusy={unblock.isPending && unblock.variables.userId === id}
                    onPress={() => unblock.mutate({ userId: id })}
                  />
                }
              />
            ))}
          </ListCard>
        </>
      )}
    </Screen>
  );
}
