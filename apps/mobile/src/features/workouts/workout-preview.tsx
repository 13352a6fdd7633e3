import { formatDuration } from '@runclub/domain/duration';
import { formatRaceTime, type RaceTime } from '@runclub/domain/paces';
import { SAMPLE_FIVE_K_SEC, type WorkoutStep } from '@runclub/domain/workout';
import { type ReactNode, useState } from 'react';
import { Chips } from '../../ui/chips';
import { Section } from '../../ui/section';
import { WorkoutCard } from './workout-card';

const SAMPLE_OPTIONS = [18 * 60, SAMPLE_FIVE_K_SEC, 35 * 60].map((timeSec) => ({
  value: timeSec,
  label: formatDuration(timeSec),
}));

/** The workout as a fast, a typical and a slow runner would see it. */
export function WorkoutPreview({ steps }: { steps: WorkoutStep[] }): ReactNode {
  const [timeSec, setTimeSec] = useState(SAMPLE_FIVE_K_SEC);
  const raceTime: RaceTime = { distance: '5k', timeSec };
  return (
    <Section title="Preview">
      <WorkoutCard
        workout={{ title: `Sample runner: ${formatRaceTime(raceTime)}`, steps }}
        raceTime={raceTime}
      >
        <Chips
          label="Sample runner’s 5K time"
          options={SAMPLE_OPTIONS}
          value={timeSec}
          onChange={setTimeSec}
        />
      </WorkoutCard>
    </Section>
  );
}
