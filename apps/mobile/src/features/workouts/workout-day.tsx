import type { CalendarDate } from '@runclub/domain/calendar';
import { formatRelativeDay } from '@runclub/domain/date-format';
import type { ReactNode } from 'react';
import { useToday } from '../../backend/use-club-clock';
import { Text } from '../../ui/text';

export function WorkoutDay({ date }: { date: CalendarDate | null }): ReactNode {
  const today = useToday();
  return (
    <Text variant="label" color={date === today ? 'accent' : 'muted'}>
      {date ? formatRelativeDay(date, today) : 'Any day'}
    </Text>
  );
}
