import { addDays, type CalendarDate, getWeekStart } from '@runclub/domain/calendar';
import { formatRelativeDay, formatWeek } from '@runclub/domain/date-format';
import Activity from 'lucide-react-native/icons/activity';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { useBackendQuery } from '../../backend/use-backend-query';
import { useToday } from '../../backend/use-club-clock';
import { IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { AthleteSwitcher, useAthleteSelection } from '../athletes/athlete-switcher';
import { WorkoutCard } from './workout-card';

function WeekSwitcher({
  weekStart,
  onChange,
}: {
  weekStart: CalendarDate;
  onChange: (weekStart: CalendarDate) => void;
}): ReactNode {
  return (
    <Row justify="space-between">
      <IconButton
        icon={ChevronLeft}
        label="Previous week"
        onPress={() => onChange(addDays(weekStart, -7))}
      />
      <Text variant="row">{formatWeek(weekStart)}</Text>
      <IconButton
        icon={ChevronRight}
        label="Next week"
        onPress={() => onChange(addDays(weekStart, 7))}
      />
    </Row>
  );
}

export function WeekWorkouts(): ReactNode {
  const today = useToday();
  const [weekStart, setWeekStart] = useState(getWeekStart(today));
  const selection = useAthleteSelection();
  const query = useBackendQuery('listWeekWorkouts', { weekStart });

  return (
    <Screen
      query={query}
      header={<WeekSwitcher weekStart={weekStart} onChange={setWeekStart} />}
      skeletonHeights={[280, 280]}
    >
      <AthleteSwitcher selection={selection} />
      {query.data?.workouts.length === 0 && (
        <EmptyState icon={Activity} message="No workouts for this week yet." />
      )}
      {query.data?.workouts.map((workout) => (
        <Column key={workout.id} gap="sm">
          <Text variant="label" color={workout.date === today ? 'accent' : 'muted'}>
            {workout.date ? formatRelativeDay(workout.date, today) : 'Any day'}
          </Text>
          <WorkoutCard workout={workout} raceTime={selection.athlete?.raceTime ?? null} />
        </Column>
      ))}
    </Screen>
  );
}
