import { useNavigation } from '@react-navigation/native';
import type { Child, InvitationStatus } from '@runclub/contract/features/families';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { GuardianRow } from './guardian-row';
import { useGuardianRevocation } from './use-guardian-revocation';

const INVITATION_TEXTS: Record<InvitationStatus, string> = {
  proposed: 'Waiting for an admin to confirm',
  invited: 'Invited, waiting for their consent',
};

function describeOtherGuardian({ invitation, isPrimary }: Child): string {
  if (invitation) return `${invitation.email}\n${INVITATION_TEXTS[invitation.status]}`;
  return isPrimary ? 'Second guardian' : 'First guardian';
}

export function GuardianSection({ child }: { child: Child }): ReactNode {
  const navigation = useNavigation();
  const revokeGuardian = useGuardianRevocation();
  const { id: athleteId, name: childName, isPrimary } = child;
  const name = child.otherGuardianName ?? child.invitation?.name;
  if (!name && child.consent.status === 'withdrawn') return null;

  return (
    <Section title="Other guardian">
      <ListCard>
        {name ? (
          <GuardianRow
            name={name}
            detail={describeOtherGuardian(child)}
            onRemove={isPrimary ? () => revokeGuardian({ athleteId, childName, name }) : undefined}
          />
        ) : (
          <ListRow
            icon={UserRoundPlus}
            title="Add a second guardian"
            subtitle="So that you can both book"
            onPress={() => navigation.navigate('ProposeGuardian', { athleteId })}
          />
        )}
      </ListCard>
    </Section>
  );
}
