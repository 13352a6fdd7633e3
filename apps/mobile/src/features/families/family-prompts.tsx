import { useNavigation } from '@react-navigation/native';
import type { Family } from '@runclub/contract/features/families';
import type { ReactNode } from 'react';
import { useAccount } from '../../backend/session';
import { useBackendQuery } from '../../backend/use-backend-query';
import { Banner } from '../../ui/banner';

/** The invitations and the consents that await the user's answer. */
export function FamilyBanners({ family }: { family: Family }): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      {family.invitations.map(({ id, childName, firstGuardianName }) => (
        <Banner
          key={id}
          tone="accent"
          message={`${firstGuardianName} invites you to be a guardian of ${childName}.`}
          action={{
            label: 'Answer',
            onPress: () => navigation.navigate('GuardianInvitation', { invitationId: id }),
          }}
        />
      ))}
      {family.children
        .filter((child) => child.consent.status === 'outdated')
        .map(({ id, name }) => (
          <Banner
            key={id}
            tone="warning"
            message={`Accept the new consent text before you next book for ${name}.`}
            action={{
              label: 'Review',
              onPress: () => navigation.navigate('ChildConsent', { athleteId: id }),
            }}
          />
        ))}
    </>
  );
}

export function FamilyPrompts(): ReactNode {
  const navigation = useNavigation();
  const { membership } = useAccount();
  const family = useBackendQuery('getFamily', {}).data;
  if (!family) return null;

  const isEmpty = family.children.length === 0 && family.invitations.length === 0;
  return isEmpty && membership?.plan === 'youth' ? (
    <Banner
      tone="accent"
      message="Add your child to book youth practices."
      action={{ label: 'Add child', onPress: () => navigation.navigate('AddChild') }}
    />
  ) : (
    <FamilyBanners family={family} />
  );
}
