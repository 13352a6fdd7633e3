import { addDays } from '@runclub/domain/calendar';
import { type Distance, getFiveKEquivalent, type RaceTime } from '@runclub/domain/paces';
import type { Context } from '../../src/context';
import { selectAthletes } from '../../src/features/athletes/store';
import type { DemoPeople } from './people';

/** `slowdown` is how much slower than today an average improver was, as a fraction. */
const EARLIER_RACES: { daysAgo: number; distance: Distance; slowdown: number }[] = [
  { daysAgo: 320, distance: '5k', slowdown: 0.11 },
  { daysAgo: 262, distance: '10k', slowdown: 0.085 },
  { daysAgo: 214, distance: '5k', slowdown: 0.06 },
  { daysAgo: 150, distance: 'half', slowdown: 0.072 },
  { daysAgo: 98, distance: '5k', slowdown: 0.04 },
  { daysAgo: 49, distance: 'mile', slowdown: 0.018 },
];

/** Scales `slowdown` for each athlete in turn. A negative one has lost form. */
const IMPROVEMENT_RATES = [1, 0.6, 1.3, -0.4, 0.8];

const YOUTH_DISTANCES: Distance[] = ['mile', '5k'];

function predictTime(raceTime: RaceTime, distance: Distance): number {
  return getFiveKEquivalent(raceTime) / getFiveKEquivalent({ distance, timeSec: 1 });
}

/** A year of races for each athlete, ending in the one that sets their paces. */
export async function seedResults({ db, today }: Context, people: DemoPeople): Promise<void> {
  const runners = [
    people.member,
    people.admin,
    people.coach,
    ...people.runners,
    ...people.children,
  ];
  const athleteIds = runners.map((runner) => runner.athleteId);
  const athletes = await selectAthletes(db, athleteIds).execute();

  const results = athletes.flatMap(({ id, kind, raceTime }) => {
    if (!raceTime) return [];
    const index = athleteIds.indexOf(id);
    const rate = IMPROVEMENT_RATES[index % IMPROVEMENT_RATES.length] ?? 1;
    const races = [
      ...EARLIER_RACES.slice(index % 4),
      { daysAgo: 3 + (index % 5) * 7, distance: raceTime.distance, slowdown: 0 },
    ];
    return races
      .filter(({ distance }) => kind === 'self' || YOUTH_DISTANCES.includes(distance))
      .map(({ daysAgo, distance, slowdown }) => ({
        athlete_id: id,
        distance,
        time_sec: Math.round(predictTime(raceTime, distance) * (1 + slowdown * rate)),
        date: addDays(today, -daysAgo),
        source: distance === 'mile' ? ('coach' as const) : ('self' as const),
      }));
  });
  await db.insertInto('results').values(results).execute();
}
