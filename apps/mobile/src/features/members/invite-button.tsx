import type { MemberCounts } from '@runclub/contract/features/members';
import { formatCount } from '@runclub/domain/text';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { Button, type ButtonProps } from '../../ui/button';
import { useDialog } from '../../ui/dialog';

interface InviteButtonProps extends Pick<ButtonProps, 'variant'> {
  counts: MemberCounts;
}

function formatPeople(count: number): string {
  return formatCount(count, 'person', 'people');
}

/** Renders nothing once everyone has claimed or was invited today. */
export function InviteButton({ counts, variant }: InviteButtonProps): ReactNode {
  const dialog = useDialog();
  const invitation = useBackendMutation('inviteUnclaimedMembers', {
    successMessage: 'Invitations are on their way',
  });
  const { invitableCount, uninvitedCount } = counts;

  async function confirmInvitations(): Promise<void> {
    const everyone = {
      value: true,
      label: `Email ${formatPeople(invitableCount)}`,
      variant: 'primary' as const,
    };
    const uninvited = {
      value: false,
      label: `Only the ${formatPeople(uninvitedCount)} never invited`,
    };
    const hasBothKinds = uninvitedCount > 0 && uninvitedCount < invitableCount;
    const includeInvited = await dialog.choose({
      title: 'Invite the unclaimed?',
      message:
        'Each gets an email with the app’s address and how to claim their account. Nobody gets more than one a day.',
      choices: hasBothKinds ? [everyone, uninvited] : [everyone],
    });
    if (includeInvited !== null) invitation.mutate({ includeInvited });
  }

  if (invitableCount === 0) return null;
  return (
    <Button
      label="Invite the unclaimed"
      icon={Send}
      variant={variant}
      isBusy={invitation.isPending}
      onPress={confirmInvitations}
    />
  );
}
