import { StackActions, useNavigation } from '@react-navigation/native';
import type { ImportCounts } from '@runclub/contract/features/roster-import';
import { formatCount } from '@runclub/domain/text';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useBackendQuery } from '../../backend/use-backend-query';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { InviteButton } from '../members/invite-button';

function describeCounts({ addedCount, changedCount }: ImportCounts): string {
  const added = `${formatCount(addedCount, 'member')} added`;
  if (addedCount > 0) return changedCount > 0 ? `${added}, ${changedCount} changed` : added;
  // Both counts are zero after a retry whose first attempt had already been saved.
  return changedCount > 0 ? `${formatCount(changedCount, 'member')} changed` : 'All up to date';
}

export function ResultStep({ counts }: { counts: ImportCounts }): ReactNode {
  const navigation = useNavigation();
  const memberCounts = useBackendQuery('countMembers', {}).data;

  const actions = (
    <>
      {memberCounts && <InviteButton counts={memberCounts} variant="primary" />}
      <Button
        label="View members"
        onPress={() => navigation.dispatch(StackActions.popTo('Members'))}
      />
    </>
  );

  return (
    <Screen footer={actions}>
      <Column fill gap="md" align="center" justify="center">
        <Icon source={CircleCheck} color="success" size={64} />
        <Text variant="title" role="heading" align="center">
          {describeCounts(counts)}
        </Text>
        <Text color="muted" align="center">
          Everyone on the club list can claim an account with their email. An invitation tells them
          how.
        </Text>
      </Column>
    </Screen>
  );
}
