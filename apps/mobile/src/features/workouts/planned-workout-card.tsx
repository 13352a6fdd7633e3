import { useNavigation } from '@react-navigation/native';
import type { PlannedPractice, Workout } from '@runclub/contract/features/workouts';
import { PROGRAM_LABELS } from '@runclub/domain/practice';
import { formatCount } from '@runclub/domain/text';
import { SAMPLE_FIVE_K_SEC } from '@runclub/domain/workout';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { Badge } from '../../ui/badge';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { useDialog } from '../../ui/dialog';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { WorkoutDay } from './workout-day';
import { WorkoutProfile } from './workout-profile';
import { formatMainSet } from './workout-text';

interface PlannedWorkoutCardProps {
  workout: Workout;
  /** The practices that have this workout. */
  practices: PlannedPractice[];
}

export function PlannedWorkoutCard({ workout, practices }: PlannedWorkoutCardProps): ReactNode {
  const navigation = useNavigation();
  const dialog = useDialog();
  const deletion = useBackendMutation('deleteWorkout', { successMessage: 'Workout deleted' });
  const { id: workoutId, title } = workout;

  function openEditor(): void {
    navigation.navigate('EditWorkout', { workoutId });
  }

  function openDuplicate(): void {
    navigation.navigate('NewWorkout', { week: workout.weekStart, sourceId: workoutId });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: `Delete ${title}?`,
      message:
        practices.length > 0
          ? `${formatCount(practices.length, 'practice')} will have no workout. This can’t be undone.`
          : 'This can’t be undone.',
      confirmLabel: 'Delete workout',
    });
    if (isConfirmed) deletion.mutate({ workoutId });
  }

  return (
    <Card gap="sm">
      <Touchable onPress={openEditor} style={styles.summary}>
        <Column>
          <WorkoutDay date={workout.date} />
          <Text variant="section">{title}</Text>
          <Text variant="detail" color="muted">
            {formatMainSet(workout.steps)}
          </Text>
        </Column>
        <WorkoutProfile steps={workout.steps} fiveKSec={SAMPLE_FIVE_K_SEC} />
      </Touchable>
      <Row gap="none" style={styles.actions}>
        <Row fill wrap gap="xs">
          {practices.length === 0 && (
            <Badge label={workout.program ? PROGRAM_LABELS[workout.program] : 'For everyone'} />
          )}
          {practices.map((practice) => (
            <Badge key={practice.id} tone="accent" label={practice.title} />
          ))}
        </Row>
        <IconButton icon={Pencil} label={`Edit ${title}`} color="muted" onPress={openEditor} />
        <IconButton
          icon={Copy}
          label={`Duplicate ${title}`}
          color="muted"
          onPress={openDuplicate}
        />
        <IconButton
          icon={Trash}
          label={`Delete ${title}`}
          color="muted"
          onPress={confirmDeletion}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.md },
  actions: { marginRight: -space.md, marginBottom: -space.sm },
});
