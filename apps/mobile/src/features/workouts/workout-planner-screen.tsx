import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { CalendarDate } from '@runclub/domain/calendar';
import { formatCount } from '@runclub/domain/text';
import Activity from 'lucide-react-native/icons/activity';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { useBackendQuery } from '../../backend/use-backend-query';
import { useDevice } from '../../device/device';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { useDialog } from '../../ui/dialog';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { PlannedWorkoutCard } from './planned-workout-card';
import { useWeekParam, WeekSwitcher } from './week-switcher';
import { formatPracticeStart } from './workout-text';

function CopyWeekButton({
  weekStart,
  hasWorkouts,
}: {
  weekStart: CalendarDate;
  hasWorkouts: boolean;
}): ReactNode {
  const dialog = useDialog();
  const { showToast } = useDevice();
  const copy = useBackendMutation('copyPreviousWeek');

  function showResult({ copiedCount }: { copiedCount: number }): void {
    const message =
      copiedCount > 0
        ? `${formatCount(copiedCount, 'workout')} copied`
        : 'Last week’s workouts are already here';
    showToast({ kind: 'success', message });
  }

  function confirmAddition(): Promise<boolean> {
    return dialog.confirm({
      title: 'Add last week’s workouts?',
      message: 'This week already has workouts. They stay as they are.',
      confirmLabel: 'Add them',
      variant: 'primary',
    });
  }

  async function copyWeek(): Promise<void> {
    if (hasWorkouts && !(await confirmAddition())) return;
    copy.mutate({ weekStart }, { onSuccess: showResult });
  }

  return <Button label="Copy last week" icon={Copy} isBusy={copy.isPending} onPress={copyWeek} />;
}

export function WorkoutPlannerScreen({
  route,
}: StaticScreenProps<{ week?: string } | undefined>): ReactNode {
  const navigation = useNavigation();
  const week = useWeekParam(route.params);
  const { weekStart } = week;
  const query = useBackendQuery('getWeekPlan', { weekStart });
  const { workouts = [], practices = [], previousWeekWorkoutCount = 0 } = query.data ?? {};
  const unplannedPractices = practices.filter(({ workoutId }) => workoutId === null);

  return (
    <Screen
      query={query}
      skeletonHeights={[200, 200]}
      header={<WeekSwitcher {...week} />}
      footer={
        <Button
          label="New workout"
          variant="primary"
          icon={Plus}
          onPress={() => navigation.navigate('NewWorkout', { week: weekStart })}
        />
      }
    >
      {query.data && workouts.length === 0 && (
        <EmptyState icon={Activity} message="No workouts for this week yet." />
      )}
      {workouts.map((workout) => (
        <PlannedWorkoutCard
          key={workout.id}
          workout={workout}
          practices={practices.filter(({ workoutId }) => workoutId === workout.id)}
        />
      ))}
      {previousWeekWorkoutCount > 0 && (
        <CopyWeekButton weekStart={weekStart} hasWorkouts={workouts.length > 0} />
      )}
      {unplannedPractices.length > 0 && (
        <Section title="Still without a workout">
          <ListCard>
            {unplannedPractices.map((practice) => (
              <ListRow
                key={practice.id}
                title={practice.title}
                subtitle={formatPracticeStart(practice)}
                onPress={() => navigation.navigate('PracticeWorkout', { practiceId: practice.id })}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}
