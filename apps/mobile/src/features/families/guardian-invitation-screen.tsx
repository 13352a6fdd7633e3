import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ConsentText, ReceivedInvitation } from '@runclub/contract/features/families';
import type { ReactNode } from 'react';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { useBackendQuery } from '../../backend/use-backend-query';
import { TextField } from '../../forms/fields';
import { useBackendForm } from '../../forms/use-backend-form';
import { useDialog } from '../../ui/dialog';
import { Text } from '../../ui/text';
import { AthleteHeading } from '../athletes/athlete-heading';
import { ConsentForm } from './consent-form';
import { FamilyFallback } from './family-fallback';

interface InvitationFormProps {
  invitation: ReceivedInvitation;
  consentText: ConsentText;
}

function InvitationForm({ invitation, consentText }: InvitationFormProps): ReactNode {
  const navigation = useNavigation();
  const dialog = useDialog();
  const { id: invitationId, childName, firstGuardianName } = invitation;
  const decline = useBackendMutation('declineGuardianship', {
    successMessage: 'Invitation declined',
  });
  const form = useBackendForm('acceptGuardianship', {
    defaultValues: { invitationId, consentVersion: '', emergencyPhone: '' },
    successMessage: 'You’re now a guardian',
    onSuccess: () => navigation.dispatch(StackActions.popTo('Family')),
  });

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: 'Decline this invitation?',
      message: `${firstGuardianName} is told that you declined.`,
      confirmLabel: 'Decline',
    });
    if (isConfirmed) decline.mutate({ invitationId });
  }

  return (
    <ConsentForm
      form={form}
      consentText={consentText}
      submitLabel="Accept"
      secondaryAction={{ label: 'Decline', onPress: confirmDecline, isBusy: decline.isPending }}
    >
      <AthleteHeading name={childName} detail={`Invitation from ${firstGuardianName}`} />
      <Text>
        As a second guardian you can book their practices and see their records. You don’t need a
        membership of your own.
      </Text>
      <TextField
        control={form.control}
        name="emergencyPhone"
        label="Your phone"
        hint={`It becomes the emergency phone if ${firstGuardianName} leaves the club.`}
        inputMode="tel"
        autoComplete="tel"
      />
    </ConsentForm>
  );
}

export function GuardianInvitationScreen({
  route,
}: StaticScreenProps<{ invitationId: string }>): ReactNode {
  const query = useBackendQuery('getFamily', {});
  const family = query.data;
  const invitation = family?.invitations.find(({ id }) => id === route.params.invitationId);
  return family && invitation ? (
    <InvitationForm invitation={invitation} consentText={family.consentText} />
  ) : (
    <FamilyFallback query={query} message="This invitation is no longer open." />
  );
}
