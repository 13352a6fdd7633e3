import {
  getFiveKEquivalent,
  type RaceTime,
  ZONE_EFFORTS,
  ZONE_LABELS,
} from '@runclub/domain/paces';
import type { PlanSession } from '@runclub/domain/training-plan';
import type { ReactNode } from 'react';
import { Text } from '../../ui/text';
import { PaceText } from '../workouts/pace-text';

interface SessionDetailsProps {
  session: PlanSession;
  raceTime: RaceTime | null;
}

/** The lines below a session's title: the athlete's pace with its effort words, and the notes. */
export function SessionDetails({
  session: { zone, notes },
  raceTime,
}: SessionDetailsProps): ReactNode {
  return (
    <>
      {zone && raceTime && (
        <PaceText fiveKSec={getFiveKEquivalent(raceTime)} zone={zone} variant="label" />
      )}
      {zone && (
        <Text variant="detail" color="muted">
          {ZONE_LABELS[zone]} · {ZONE_EFFORTS[zone]}
        </Text>
      )}
      {notes ? (
        <Text variant="detail" color="muted">
          {notes}
        </Text>
      ) : null}
    </>
  );
}
