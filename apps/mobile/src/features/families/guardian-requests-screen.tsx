import type { GuardianInvitation, SecondGuardian } from '@runclub/contract/features/families';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactNode } from 'react';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { useBackendQuery } from '../../backend/use-backend-query';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Column, Row } from '../../ui/layout';
import { ListScreen } from '../../ui/list-screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { GuardianRow } from './guardian-row';
import { useGuardianRevocation } from './use-guardian-revocation';

function ProposalCard({ proposal }: { proposal: GuardianInvitation }): ReactNode {
  const revokeGuardian = useGuardianRevocation();
  const confirmation = useBackendMutation('confirmGuardian', { successMessage: 'Invitation sent' });
  return (
    <Card>
      <Column>
        <Text variant="row">{proposal.name}</Text>
        <Text variant="detail" color="muted">
          {proposal.email}
        </Text>
      </Column>
      <Text>
        Proposed by {proposal.firstGuardianName} for {proposal.childName}. Confirming puts this
        address on the club list and emails an invitation.
      </Text>
      <Row>
        <Column fill>
          <Button label="Remove" onPress={() => revokeGuardian(proposal)} />
        </Column>
        <Column fill>
          <Button
            label="Confirm"
            variant="primary"
            onPress={() => confirmation.mutate({ invitationId: proposal.id })}
            isBusy={confirmation.isPending}
          />
        </Column>
      </Row>
    </Card>
  );
}

function describeGuardian(guardian: SecondGuardian | GuardianInvitation): string {
  const relation = 'status' in guardian ? 'Invited for' : 'Guardian of';
  return `${relation} ${guardian.childName}\n${guardian.email}`;
}

export function GuardianRequestsScreen(): ReactNode {
  const revokeGuardian = useGuardianRevocation();
  const query = useBackendQuery('listSecondGuardians', {});
  const { invitations = [], guardians = [] } = query.data ?? {};
  const proposals = invitations.filter(({ status }) => status === 'proposed');
  const confirmed = [...invitations.filter(({ status }) => status === 'invited'), ...guardians];

  return (
    <ListScreen
      query={query}
      skeletonHeights={[200, 88]}
      items={confirmed}
      getKey={(guardian) => guardian.athleteId}
      renderRow={(guardian) => (
        <GuardianRow
          name={guardian.name}
          detail={describeGuardian(guardian)}
          onRemove={() => revokeGuardian(guardian)}
        />
      )}
    >
      {query.data && proposals.length === 0 && (
        <EmptyState
          icon={UserRoundCheck}
          message="Nothing to confirm. When a parent proposes a second guardian, it shows here."
        />
      )}
      {proposals.length > 0 && (
        <Section title="To confirm">
          {proposals.map((proposal) => (
            <ProposalCard key={proposal.id} proposal={proposal} />
          ))}
        </Section>
      )}
      {confirmed.length > 0 && <Section title="Second guardians" />}
    </ListScreen>
  );
}
