import { useBackendMutation } from '../../backend/use-backend-mutation';
import { useDialog } from '../../ui/dialog';

interface RevokedGuardian {
  athleteId: string;
  childName: string;
  name: string;
}

/** Returns a function that asks, and then removes a proposed, invited or accepted second guardian. */
export function useGuardianRevocation(): (guardian: RevokedGuardian) => Promise<void> {
  const dialog = useDialog();
  const revocation = useBackendMutation('revokeGuardian', { successMessage: 'Guardian removed' });

  return async ({ athleteId, childName, name }) => {
    const isConfirmed = await dialog.confirm({
      title: `Remove ${name}?`,
      message: `They won’t be able to see or book for ${childName}.`,
      confirmLabel: 'Remove guardian',
    });
    if (isConfirmed) revocation.mutate({ athleteId });
  };
}
