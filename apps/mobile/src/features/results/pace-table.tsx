import {
  formatPace,
  formatRaceTime,
  getFiveKEquivalent,
  type RaceTime,
  UNIT_SYMBOLS,
  ZONE_EFFORTS,
  ZONE_LABELS,
  ZONES,
} from '@runclub/domain/paces';
import type { ReactNode } from 'react';
import { useAccount } from '../../backend/session';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';

export function PaceTable({ raceTime }: { raceTime: RaceTime }): ReactNode {
  const { paceUnit } = useAccount();
  const fiveKSec = getFiveKEquivalent(raceTime);
  return (
    <Section title={`Paces from ${formatRaceTime(raceTime)}`}>
      <ListCard>
        {ZONES.map((zone) => (
          <ListRow
            key={zone}
            title={ZONE_LABELS[zone]}
            subtitle={ZONE_EFFORTS[zone]}
            trailing={
              <Text variant="section" tabular>
                {formatPace(fiveKSec, zone, paceUnit)}
                <Text variant="detail" color="muted">
                  /{UNIT_SYMBOLS[paceUnit]}
                </Text>
              </Text>
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
