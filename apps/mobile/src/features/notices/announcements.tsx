import type { Announcement } from '@runclub/contract/features/notices';
import { formatDay, formatTimeAgo } from '@runclub/domain/date-format';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useAccount } from '../../backend/session';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { useBackendQuery } from '../../backend/use-backend-query';
import { useClubClock } from '../../backend/use-club-clock';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { useDialog } from '../../ui/dialog';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

const COLLAPSED_COUNT = 2;

function AnnouncementCard({ announcement }: { announcement: Announcement }): ReactNode {
  const { id, text, authorName, createdAt, practice } = announcement;
  const dialog = useDialog();
  const clock = useClubClock();
  const { permissions } = useAccount();
  const deletion = useBackendMutation('deleteAnnouncement', {
    successMessage: 'Announcement deleted',
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: 'Delete this announcement?',
      message: 'It leaves the app for everyone. Pushes and emails that already went out stay.',
      confirmLabel: 'Delete',
    });
    if (isConfirmed) deletion.mutate({ id });
  }

  return (
    <Card gap="sm">
      <Row gap="md">
        <Icon source={Megaphone} color="accent" size={22} />
        <Column fill>
          <Text variant="label">
            {practice ? `${practice.title}, ${formatDay(practice.date)}` : 'To the whole club'}
          </Text>
          <Text variant="detail" color="muted">
            {authorName} · {formatTimeAgo(new Date(createdAt), clock.getNow())}
          </Text>
        </Column>
        {permissions.coach && (
          <IconButton
            icon={Trash}
            label="Delete announcement"
            color="muted"
            onPress={confirmDeletion}
          />
        )}
      </Row>
      <Text selectable>{text}</Text>
    </Card>
  );
}

/** The current announcements; with `practiceId`, only those about that practice. */
export function Announcements({ practiceId }: { practiceId?: string }): ReactNode {
  const [isExpanded, setExpanded] = useState(false);
  const current = useBackendQuery('listAnnouncements', {}).data?.announcements ?? [];
  const relevant = current.filter(({ practice }) => !practiceId || practice?.id === practiceId);
  const visible = isExpanded ? relevant : relevant.slice(0, COLLAPSED_COUNT);

  return (
    <>
      {visible.map((announcement) => (
        <AnnouncementCard key={announcement.id} announcement={announcement} />
      ))}
      {visible.length < relevant.length && (
        <Button
          label="Show earlier announcements"
          variant="plain"
          onPress={() => setExpanded(true)}
        />
      )}
    </>
  );
}
