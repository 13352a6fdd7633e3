import { useNavigation } from '@react-navigation/native';
import type { MemberDetail } from '@runclub/contract/features/members';
import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { useToday } from '../../backend/use-club-clock';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { describeAccount } from './member-text';

function InviteMemberButton({ member }: { member: MemberDetail }): ReactNode {
  const today = useToday();
  const invitation = useBackendMutation('inviteMember', {
    successMessage: 'The invitation is on its way',
  });
  return (
    <Button
      label={member.invitedOn ? 'Invite again' : 'Email an invitation'}
      icon={Send}
      variant="primary"
      isBusy={invitation.isPending}
      disabledReason={
        member.invitedOn === today ? 'Invited today. You can send another tomorrow.' : undefined
      }
      onPress={() => invitation.mutate({ memberId: member.id })}
    />
  );
}

export function MemberIdentity({ member }: { member: MemberDetail }): ReactNode {
  const navigation = useNavigation();
  const { id: memberId, name, displayName, children } = member;
  return (
    <>
      <Row gap="lg">
        <Avatar name={name} isLarge />
        <Column fill>
          <Text variant="section" role="heading">
            {name}
          </Text>
          <Text variant="detail" color="muted">
            {describeAccount(member)}
            {displayName !== null && displayName !== name && ` · posts as ${displayName}`}
          </Text>
        </Column>
      </Row>
      {!member.isClaimed && <InviteMemberButton member={member} />}
      <ListCard>
        <ListRow
          icon={Mail}
          title="Email"
          subtitle={member.email}
          onPress={() => navigation.navigate('ChangeMemberEmail', { memberId })}
        />
        <ListRow
          icon={UserRoundPen}
          title="Name on the club list"
          subtitle={name}
          onPress={() => navigation.navigate('RenameMember', { memberId })}
        />
        {children.length > 0 && (
          <ListRow
            icon={UsersRound}
            title="Guardian of"
            subtitle={children.map((child) => child.name).join(', ')}
          />
        )}
      </ListCard>
    </>
  );
}
