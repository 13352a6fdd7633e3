import { formatCount } from '@runclub/domain/text';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useAccount } from '../../backend/session';
import { useFileExport } from '../../backend/use-file-export';
import { Button, type ButtonProps } from '../../ui/button';
import { Card } from '../../ui/card';
import { useDialog } from '../../ui/dialog';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useUnsyncedChanges } from '../attendance/outbox-provider';
import { useSessionEndingCall } from './use-session-ending-call';

interface ActionCardProps extends ButtonProps {
  title: string;
  paragraphs: string[];
}

function ActionCard({ title, paragraphs, ...buttonProps }: ActionCardProps): ReactNode {
  return (
    <Card>
      <Text variant="section" role="heading">
        {title}
      </Text>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} color="muted">
          {paragraph}
        </Text>
      ))}
      <Button {...buttonProps} />
    </Card>
  );
}

function DownloadCard(): ReactNode {
  const download = useFileExport('exportMyData');
  return (
    <ActionCard
      title="Get a copy"
      paragraphs={['One file with what the club holds about you and your children.']}
      label="Download my data"
      icon={Download}
      onPress={() => download.mutate({})}
      isBusy={download.isPending}
    />
  );
}

function SignOutCard(): ReactNode {
  const dialog = useDialog();
  const unsynced = useUnsyncedChanges();
  const signOut = useSessionEndingCall('signOutEverywhere', 'Signed out on all devices');

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: 'Sign out everywhere?',
      message:
        unsynced.count > 0
          ? `You will lose ${formatCount(unsynced.count, 'unsynced roster change')}.`
          : 'You can sign in again with a new code. Your calendar feed gets a new address too.',
      confirmLabel: 'Sign out everywhere',
    });
    if (isConfirmed) signOut.mutate();
  }

  return (
    <ActionCard
      title="Lost a phone?"
      paragraphs={['Sign out on every phone and browser, this one included.']}
      label="Sign out everywhere"
      icon={LogOut}
      onPress={confirmSignOut}
      isBusy={signOut.isPending}
    />
  );
}

function DeleteCard(): ReactNode {
  const dialog = useDialog();
  const { athletes, role } = useAccount();
  const deletion = useSessionEndingCall('deleteAccount', 'Your account is deleted');
  const paragraphs = [
    'This removes your profile, results, posts, photos, comments and messages. It frees your bookings and ends your membership now, without a refund.',
    athletes.some(({ kind }) => kind === 'youth') &&
      'Your children’s profiles and consents go too. A child with a second guardian stays with them.',
    role !== 'member' && 'Your workouts and library items stay with the club, without your name.',
    'The club keeps attendance and payment totals, with nothing that names you.',
  ].filter((paragraph) => paragraph !== false);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: 'Delete your account?',
      message: 'This can’t be undone. To come back, you would ask the club to add you again.',
      confirmLabel: 'Delete my account',
      dismissLabel: 'Keep my account',
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <ActionCard
      title="Leave for good"
      paragraphs={paragraphs}
      label="Delete account"
      variant="danger"
      icon={Trash}
      onPress={confirmDeletion}
      isBusy={deletion.isPending}
    />
  );
}

export function PrivacyScreen(): ReactNode {
  return (
    <Screen>
      <DownloadCard />
      <SignOutCard />
      <DeleteCard />
    </Screen>
  );
}
