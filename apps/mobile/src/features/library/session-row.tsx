import { useNavigation } from '@react-navigation/native';
import type { PlanProgress } from '@runclub/contract/features/library';
import type { RaceTime } from '@runclub/domain/paces';
import type { PlanSession } from '@runclub/domain/training-plan';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { MarkDoneButton } from './mark-done-button';
import { SessionDetails } from './session-details';

interface SessionRowProps {
  session: PlanSession;
  raceTime: RaceTime | null;
  /** Undefined until the athlete starts the plan. */
  progress: PlanProgress | undefined;
}

export function SessionRow({ session, raceTime, progress }: SessionRowProps): ReactNode {
  const navigation = useNavigation();
  const { title, routineId } = session;
  const summary = (
    <>
      <Text variant="row">{title}</Text>
      <SessionDetails session={session} raceTime={raceTime} />
    </>
  );

  return (
    <Row style={styles.row}>
      {routineId ? (
        <Touchable
          style={styles.summary}
          onPress={() => navigation.navigate('Routine', { itemId: routineId })}
        >
          {summary}
          <Text variant="label" color="accent">
            Open routine
          </Text>
        </Touchable>
      ) : (
        <View style={styles.summary}>{summary}</View>
      )}
      {progress && <MarkDoneButton session={session} progress={progress} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  summary: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
