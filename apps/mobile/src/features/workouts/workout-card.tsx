import type { Workout } from '@runclub/contract/features/workouts';
import { formatDuration } from '@runclub/domain/duration';
import {
  formatTimeRange,
  getFiveKEquivalent,
  getTargetTime,
  type RaceTime,
  ZONE_EFFORTS,
  ZONE_LABELS,
} from '@runclub/domain/paces';
import {
  formatDistance,
  formatStep,
  formatStepLength,
  getWorkoutTotals,
  groupSteps,
  SAMPLE_FIVE_K_SEC,
  type WorkoutBlock,
} from '@runclub/domain/workout';
import type { PropsWithChildren, ReactNode } from 'react';
import { useAccount } from '../../backend/session';
import { Card, Divider } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { PaceText } from './pace-text';
import { WorkoutProfile } from './workout-profile';

/** `1:58 a rep · 90 s rest` */
function describeReps({ step, rest }: WorkoutBlock, fiveKSec: number | null): string {
  const parts: string[] = [];
  if (fiveKSec !== null && step.distanceM !== null) {
    const time = formatTimeRange(getTargetTime(fiveKSec, step.zone, step.distanceM));
    parts.push(step.reps > 1 ? `${time} a rep` : `${time} in all`);
  }
  if (rest) parts.push(`${formatStepLength(rest)} rest`);
  return parts.join(' · ');
}

interface BlockRowProps {
  block: WorkoutBlock;
  fiveKSec: number | null;
}

function BlockRow({ block, fiveKSec }: BlockRowProps): ReactNode {
  const { step } = block;
  if (step.type === 'rest') return <Text color="muted">{formatStep(step)}</Text>;
  const isMainSet = step.type === 'run';
  const reps = describeReps(block, fiveKSec);

  return (
    <Column>
      <Row justify="space-between" align="baseline" gap="xs" wrap>
        <Text variant={isMainSet ? 'row' : 'label'}>{formatStep(step)}</Text>
        {fiveKSec !== null && (
          <PaceText fiveKSec={fiveKSec} zone={step.zone} variant={isMainSet ? 'title' : 'label'} />
        )}
      </Row>
      {reps ? <Text variant="detail">{reps}</Text> : null}
      <Text variant="detail" color="muted">
        {ZONE_LABELS[step.zone]} · {ZONE_EFFORTS[step.zone]}
      </Text>
    </Column>
  );
}

interface WorkoutCardProps extends PropsWithChildren {
  workout: Pick<Workout, 'title' | 'steps'>;
  /** Without one, the card shows effort words alone. */
  raceTime: RaceTime | null;
}

export function WorkoutCard({ workout, raceTime, children }: WorkoutCardProps): ReactNode {
  const { paceUnit } = useAccount();
  const fiveKSec = raceTime && getFiveKEquivalent(raceTime);
  const totals = fiveKSec === null ? null : getWorkoutTotals(workout.steps, fiveKSec);

  return (
    <Card>
      <Column>
        <Text variant="row" role="heading">
          {workout.title}
        </Text>
        {totals && (
          <Text variant="detail" color="muted">
            {formatDistance(totals.distanceM, paceUnit)} · {formatDuration(totals.durationSec)}
          </Text>
        )}
      </Column>
      <WorkoutProfile steps={workout.steps} fiveKSec={fiveKSec ?? SAMPLE_FIVE_K_SEC} />
      {groupSteps(workout.steps).map((block, index) => (
        <Column key={index} gap="md">
          {index > 0 && <Divider />}
          <BlockRow block={block} fiveKSec={fiveKSec} />
        </Column>
      ))}
      {children}
    </Card>
  );
}
