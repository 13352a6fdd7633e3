import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { Workout } from '@runclub/contract/features/workouts';
import { getWeekStart } from '@runclub/domain/calendar';
import Activity from 'lucide-react-native/icons/activity';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { useBackendQuery } from '../../backend/use-backend-query';
import { Button, IconButton } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SelectionMark } from '../../ui/selection-mark';
import { useWeekParam, WeekSwitcher } from './week-switcher';
import { formatMainSet, formatPracticeStart } from './workout-text';

interface CurrentWorkoutProps {
  workout: Workout | null;
  onRemove: () => void;
}

function CurrentWorkout({ workout, onRemove }: CurrentWorkoutProps): ReactNode {
  const navigation = useNavigation();
  const actions = workout && (
    <Row gap="none">
      <IconButton
        icon={Pencil}
        label="Edit workout"
        onPress={() => navigation.navigate('EditWorkout', { workoutId: workout.id })}
      />
      <IconButton icon={X} label="Take it off this practice" onPress={onRemove} />
    </Row>
  );
  return (
    <ListCard>
      <ListRow
        title={workout?.title ?? 'No workout yet'}
        subtitle={workout ? formatMainSet(workout.steps) : 'Choose one below, or build one'}
        trailing={actions}
      />
    </ListCard>
  );
}

export function PracticeWorkoutScreen({
  route,
}: StaticScreenProps<{ practiceId: string; week?: string }>): ReactNode {
  const { practiceId } = route.params;
  const navigation = useNavigation();
  const practiceQuery = useBackendQuery('getPractice', { practiceId });
  const practice = practiceQuery.data;
  const week = useWeekParam(route.params, practice?.date);
  const weekQuery = useBackendQuery(
    'getWeekPlan',
    { weekStart: week.weekStart },
    { enabled: practice !== undefined },
  );
  const assignment = useBackendMutation('assignWorkout', { successMessage: 'Practice updated' });

  if (!practice) return <Screen query={practiceQuery} />;
  const current = practice.workout;
  const practiceWeekStart = getWeekStart(practice.date);

  function openBuilder(sourceId?: string): void {
    navigation.navigate('NewWorkout', {
      week: practiceWeekStart,
      practiceId,
      ...(sourceId && { sourceId }),
    });
  }

  function renderChoice({ id, title, steps, weekStart }: Workout): ReactNode {
    const summary = { title, subtitle: formatMainSet(steps) };
    // A workout belongs to one week, so one from another week is copied into this one.
    if (weekStart !== practiceWeekStart) {
      const trailing = (
        <Text variant="label" color="accent">
          Use a copy
        </Text>
      );
      return <ListRow key={id} {...summary} trailing={trailing} onPress={() => openBuilder(id)} />;
    }
    return (
      <ListRow
        key={id}
        {...summary}
        role="radio"
        aria-checked={id === current?.id}
        trailing={<SelectionMark isSelected={id === current?.id} />}
        onPress={() => assignment.mutate({ practiceId, workoutId: id })}
      />
    );
  }

  const workouts = weekQuery.data?.workouts;
  return (
    <Screen
      query={weekQuery}
      footer={
        <Button label="New workout" variant="primary" icon={Plus} onPress={() => openBuilder()} />
      }
      header={
        <>
          <Column>
            <Text variant="title" role="heading">
              {practice.title}
            </Text>
            <Text color="muted">{formatPracticeStart(practice)}</Text>
          </Column>
          <CurrentWorkout
            workout={current}
            onRemove={() => assignment.mutate({ practiceId, workoutId: null })}
          />
          <Section title="Choose a workout">
            <WeekSwitcher {...week} />
          </Section>
        </>
      }
    >
      {workouts?.length === 0 && (
        <EmptyState
          icon={Activity}
          message="No workouts in this week. Build one, or reuse one from another week."
        />
      )}
      <ListCard>{workouts?.map(renderChoice)}</ListCard>
    </Screen>
  );
}
