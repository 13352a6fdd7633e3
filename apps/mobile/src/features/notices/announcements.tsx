import type { Announcement } from '@runclub/contract/features/notices';
import { formatDay, formatTimeAgo } from '@runclub/domain/date-format';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useAccount } from '../../backend/session';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { useBackendQuery } from '../../backend/use-backend-query';
import { useClubClock } from '../../backend/use-club-clock';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { useDialog } from '../../ui/dialog';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles, MIN_TOUCH_SIZE, radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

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

function useAnnouncements(): Announcement[] {
  return useBackendQuery('listAnnouncements', {}).data?.announcements ?? [];
}

function renderCard(announcement: Announcement): ReactNode {
  return <AnnouncementCard key={announcement.id} announcement={announcement} />;
}

export function PracticeAnnouncements({ practiceId }: { practiceId: string }): ReactNode {
  return useAnnouncements()
    .filter(({ practice }) => practice?.id === practiceId)
    .map(renderCard);
}

/** One row until it is expanded, so that announcements never push today's paces off the screen. */
export function AnnouncementDigest(): ReactNode {
  const styles = useStyles();
  const [isExpanded, setExpanded] = useState(false);
  const announcements = useAnnouncements();
  const [latest, ...earlier] = announcements;
  if (!latest) return null;
  const preview = latest.practice ? `${latest.practice.title}: ${latest.text}` : latest.text;

  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setExpanded(!isExpanded)}
        style={styles.digest}
      >
        <Icon source={Megaphone} color="accent" size={18} />
        <Column fill>
          <Text variant={isExpanded ? 'label' : 'detail'} numberOfLines={2}>
            {isExpanded ? 'Announcements' : preview}
          </Text>
        </Column>
        {!isExpanded && earlier.length > 0 && (
          <Text variant="label" color="accent">
            +{earlier.length}
          </Text>
        )}
        <Icon source={isExpanded ? ChevronUp : ChevronDown} />
      </Touchable>
      {isExpanded && announcements.map(renderCard)}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  digest: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.accentTint,
  },
}));
