import type { PlanProgress } from '@runclub/contract/features/library';
import type { PlanSession } from '@runclub/domain/training-plan';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useBackendMutation } from '../../backend/use-backend-mutation';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { MIN_ROW_HEIGHT, MIN_TOUCH_SIZE, radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface MarkDoneButtonProps {
  session: PlanSession;
  progress: PlanProgress;
}

/** Shows the new state while the request is in flight. */
export function MarkDoneButton({ session, progress }: MarkDoneButtonProps): ReactNode {
  const { doneSessionIds, sessionCount } = progress;
  const isSavedAsDone = doneSessionIds.includes(session.id);
  const finishesPlan = !isSavedAsDone && doneSessionIds.length === sessionCount - 1;
  const mark = useBackendMutation('markPlanSession', {
    successMessage: finishesPlan ? 'That was the last session. Well done!' : undefined,
  });
  const isDone = mark.isPending ? mark.variables.isDone : isSavedAsDone;
  const label = isDone ? 'Undo' : 'Mark done';

  return (
    <Touchable
      aria-label={`${label}: ${session.title}`}
      disabled={mark.isPending}
      onPress={() =>
        mark.mutate({ sessionId: session.id, athleteId: progress.athleteId, isDone: !isDone })
      }
      style={styles.button}
    >
      <Icon
        source={isDone ? CircleCheck : Circle}
        color={isDone ? 'success' : 'outline'}
        size={28}
      />
      <Text variant="badge" color={isDone ? 'muted' : 'accent'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_ROW_HEIGHT,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: space.xs,
    borderRadius: radius.control,
  },
});
