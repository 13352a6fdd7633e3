import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useBackendQuery } from '../../backend/use-backend-query';
import { Avatar } from '../../ui/avatar';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { LiftSuspensionButton } from './suspension-buttons';

export function SuspensionList(): ReactNode {
  const query = useBackendQuery('listSuspensions', {});
  const suspensions = query.data?.suspensions;

  return (
    <Screen query={query} skeletonHeights={[170]}>
      {suspensions?.length === 0 && <EmptyState icon={UserCheck} message="Nobody is suspended." />}
      {suspensions?.map(({ userId, name, reason, canLift }) => (
        <Card key={userId}>
          <Row gap="md">
            <Avatar name={name} />
            <Text variant="row">{name}</Text>
          </Row>
          <Text>{reason}</Text>
          <LiftSuspensionButton
            userId={userId}
            name={name}
            disabledReason={canLift ? undefined : 'Only an admin can lift a coach’s suspension'}
          />
        </Card>
      ))}
    </Screen>
  );
}
