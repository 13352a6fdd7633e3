import {
  formatRaceTime,
  getFiveKEquivalent,
  type RaceTime,
  ZONE_EFFORTS,
  ZONE_LABELS,
  ZONES,
} from '@runclub/domain/paces';
import type { ReactNode } from 'react';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { PaceText } from '../workouts/pace-text';

export function PaceTable({ raceTime }: { raceTime: RaceTime }): ReactNode {
  const fiveKSec = getFiveKEquivalent(raceTime);
  return (
    <Section title={`Paces from ${formatRaceTime(raceTime)}`}>
      <ListCard>
        {ZONES.map((zone) => (
          <ListRow
            key={zone}
            title={ZONE_LABELS[zone]}
            subtitle={ZONE_EFFORTS[zone]}
            trailing={<PaceText fiveKSec={fiveKSec} zone={zone} variant="row" />}
          />
        ))}
      </ListCard>
    </Section>
  );
}
