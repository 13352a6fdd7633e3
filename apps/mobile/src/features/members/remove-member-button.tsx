import { StackActions, useNavigation } from '@react-navigation/native';
import type { MemberDetail } from '@runclub/contract/features/members';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useApi } from '../../backend/session';
import { useErrorToast } from '../../backend/use-error-toast';
import { useDevice } from '../../device/device';
import { Button } from '../../ui/button';
import { useDialog } from '../../ui/dialog';

function describeRemoval({ isClaimed, children }: MemberDetail): string {
  const erasedChildren = children.filter((child) => !child.hasOtherGuardian);
  const transferredChildren = children.filter((child) => child.hasOtherGuardian);
  return [
    'This deletes, for good:',
    '• Their entry on the club list',
    '• Their membership, which stops billing',
    '• Their results and future bookings',
    ...(isClaimed
      ? ['• Their account and chat messages', '• Their posts, photos and comments']
      : []),
    ...erasedChildren.map(({ name }) => `• ${name}’s profile, results and consents`),
    '',
    ...transferredChildren.map(({ name }) => `${name} passes to the other guardian.`),
    'Attendance and payment totals stay, without their name.',
  ].join('\n');
}

export function RemoveMemberButton({ member }: { member: MemberDetail }): ReactNode {
  const navigation = useNavigation();
  const dialog = useDialog();
  const api = useApi();
  const queryClient = useQueryClient();
  const { showToast } = useDevice();
  const showError = useErrorToast();
  // useBackendMutation would first refetch this screen, whose member no longer exists.
  const removal = useMutation({
    mutationFn: () => api.call('removeMember', { memberId: member.id }),
    async onSuccess() {
      showToast({ kind: 'success', message: 'Member removed' });
      await queryClient.invalidateQueries({ refetchType: 'none' });
      navigation.dispatch(StackActions.popTo('Members', {}, { merge: true }));
    },
    onError: showError,
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: `Remove ${member.name}?`,
      message: describeRemoval(member),
      confirmLabel: 'Remove for good',
      dismissLabel: 'Keep them',
    });
    if (isConfirmed) removal.mutate();
  }

  return (
    <Button
      label="Remove from the club"
      icon={UserRoundX}
      variant="danger"
      isBusy={removal.isPending}
      onPress={confirmRemoval}
    />
  );
}
