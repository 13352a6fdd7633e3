import { useNavigation } from '@react-navigation/native';
import type { ScheduledPractice } from '@runclub/contract/features/practices';
import { formatDay } from '@runclub/domain/date-format';
import { PROGRAM_LABELS } from '@runclub/domain/practice';
import type { ReactNode } from 'react';
import { useAccount } from '../../backend/session';
import { Badge, type BadgeProps } from '../../ui/badge';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { formatBookedChildren, getSpotsTone } from './practice-text';

function formatSpotsLeft({ spotsLeft }: ScheduledPractice): string {
  return spotsLeft === 0 ? 'Full' : `${spotsLeft} left`;
}

function getStatusBadge(practice: ScheduledPractice): BadgeProps {
  if (practice.cancelled) return { label: 'Cancelled', tone: 'danger' };
  if (practice.bookedAthleteIds.length > 0) return { label: 'Booked', tone: 'success' };
  if (practice.isWaitlisted) return { label: 'Waitlist', tone: 'warning' };
  return { label: formatSpotsLeft(practice), tone: getSpotsTone(practice) };
}

interface PracticeRowProps {
  practice: ScheduledPractice;
  /** For a list without day headings. */
  showDay?: boolean;
}

export function PracticeRow({ practice, showDay = false }: PracticeRowProps): ReactNode {
  const navigation = useNavigation();
  const { athletes } = useAccount();
  const prefix = showDay ? formatDay(practice.date) : PROGRAM_LABELS[practice.program];
  const showsOwnStatus = practice.bookedAthleteIds.length > 0 || practice.isWaitlisted;
  const facts = [prefix, practice.locationText, showsOwnStatus && formatSpotsLeft(practice)];
  const lines = [facts.filter(Boolean).join(' · '), formatBookedChildren(practice, athletes)];

  return (
    <ListRow
      title={practice.title}
      titleColor={practice.cancelled ? 'muted' : 'text'}
      subtitle={lines.filter(Boolean).join('\n')}
      leading={
        <Text variant="label" tabular>
          {practice.time}
        </Text>
      }
      trailing={<Badge {...getStatusBadge(practice)} />}
      onPress={() => navigation.navigate('Practice', { practiceId: practice.id })}
    />
  );
}
