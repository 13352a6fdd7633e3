import { formatCount } from '@runclub/domain/text';
import { useSession } from '../../backend/session';
import { useDialog } from '../../ui/dialog';
import { useUnsyncedChanges } from '../attendance/outbox-provider';

/** Returns a function that asks, warning of unsynced check-ins, and then signs out. */
export function useSignOut(): () => Promise<void> {
  const dialog = useDialog();
  const { signOut } = useSession();
  const unsynced = useUnsyncedChanges();

  return async () => {
    const isConfirmed = await dialog.confirm({
      title: 'Sign out?',
      message:
        unsynced.count > 0
          ? `Not synced yet: ${formatCount(unsynced.count, 'roster change')}. Signing out loses whatever has not synced.`
          : 'This removes the club’s data from this device. You can sign in again with a new code.',
      confirmLabel: 'Sign out',
    });
    if (!isConfirmed) return;
    await unsynced.discard();
    await signOut();
  };
}
