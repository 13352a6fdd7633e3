import { useNavigation } from '@react-navigation/native';
import type { ScheduledPractice } from '@runclub/contract/features/practices';
import { formatDay } from '@runclub/domain/date-format';
import { PROGRAM_LABELS } from '@runclub/domain/practice';
import { memo, type ReactNode } from 'react';
import { useAccount } from '../../backend/session';
import { Badge } from '../../ui/badge';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { formatBookedChildren, getSpotsTone } from './practice-text';

function PracticeStatus({ practice }: { practice: ScheduledPractice }): ReactNode {
  if (practice.cancelled) return <Badge tone="danger" label="Cancelled" />;

  const spots = practice.spotsLeft === 0 ? 'Full' : `${practice.spotsLeft} left`;
  const isBooked = practice.bookedAthleteIds.length > 0;
  if (!isBooked && !practice.isWaitlisted)
    return <Badge tone={getSpotsTone(practice)} label={spots} />;

  return (
    <Column gap="xs" align="center">
      <Badge tone={isBooked ? 'success' : 'warning'} label={isBooked ? 'Booked' : 'Waitlist'} />
      <Text variant="badge" color="muted">
        {spots}
      </Text>
    </Column>
  );
}

interface PracticeRowProps {
  practice: ScheduledPractice;
  /** For a list without day headings. */
  showDay?: boolean;
}

export const PracticeRow = memo(function PracticeRow({
  practice,
  showDay = false,
}: PracticeRowProps): ReactNode {
  const navigation = useNavigation();
  const { athletes } = useAccount();
  const prefix = showDay ? formatDay(practice.date) : PROGRAM_LABELS[practice.program];
  const lines = [`${prefix} · ${practice.locationText}`, formatBookedChildren(practice, athletes)];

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
      trailing={<PracticeStatus practice={practice} />}
      onPress={() => navigation.navigate('Practice', { practiceId: practice.id })}
    />
  );
});
