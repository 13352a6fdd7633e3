import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAccount } from '../../backend/session';
import { useBackendQuery } from '../../backend/use-backend-query';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { useIsWideWindow } from '../../ui/theme';
import { MembershipAdminSection } from '../billing/membership-admin-section';
import { SuspensionSection } from '../moderation/suspension-section';
import { MemberIdentity } from './member-identity';
import { RemoveMemberButton } from './remove-member-button';
import { RoleSection } from './role-section';

export function MemberScreen({ route }: StaticScreenProps<{ memberId: string }>): ReactNode {
  const { memberId } = route.params;
  const isWide = useIsWideWindow();
  const isOwnAccount = useAccount().id === memberId;
  const query = useBackendQuery('getMember', { memberId });
  const member = query.data;
  if (!member) return <Screen query={query} skeletonHeights={[64, 136, 240]} />;

  const identity = <MemberIdentity member={member} />;
  const membership = <MembershipAdminSection memberId={memberId} />;
  const access = (
    <>
      <RoleSection member={member} />
      {member.isClaimed && (
        <SuspensionSection
          userId={memberId}
          name={member.name}
          suspensionReason={member.suspensionReason}
        />
      )}
      {!isOwnAccount && (
        <Section title="Removal">
          <RemoveMemberButton member={member} />
        </Section>
      )}
    </>
  );

  if (!isWide) {
    return (
      <Screen query={query}>
        {identity}
        {membership}
        {access}
      </Screen>
    );
  }
  return (
    <Screen query={query} width="wide">
      <Row gap="xxl" align="flex-start">
        <Column fill gap="lg">
          {identity}
          {access}
        </Column>
        <Column fill gap="lg">
          {membership}
        </Column>
      </Row>
    </Screen>
  );
}
