import { addDays } from '@runclub/domain/calendar';
import type { Context } from '../../src/context';
import { createPractice } from '../../src/features/practices/create-practice';
import { insertWorkout } from '../factories';
import type { DemoPeople } from './people';
import { type DemoSeries, RECOVERY_RUN, WEEKLY_PROGRAM } from './weekly-program';

const PAST_WEEK_COUNT = 9;
const TOTAL_WEEK_COUNT = 18;

/** From this week on two runners stop coming, so that the report of absent athletes has rows. */
const ABSENCE_START_WEEK = 4;

interface Participant {
  athleteId: string;
  guardianId: string;
}

/** A rotating three quarters of the club, thinning out over the coming weeks. */
function pickParticipants(
  people: DemoPeople,
  series: DemoSeries,
  weekIndex: number,
): Participant[] {
  const runners = weekIndex < ABSENCE_START_WEEK ? people.runners : people.runners.slice(0, -2);
  const adults = [people.member, people.admin, ...runners];
  const everyone =
    series.program === 'youth'
      ? people.children
      : adults.map(({ id, athleteId }) => ({ athleteId, guardianId: id }));
  const weeksAhead = Math.max(0, weekIndex - PAST_WEEK_COUNT);
  return everyone
    .filter((_, index) => (index + weekIndex + series.dayOffset) % 4 !== 0)
    .slice(0, series.capacity)
    .slice(weeksAhead * 6);
}

async function seedSeries(context: Context, people: DemoPeople, series: DemoSeries): Promise<void> {
  const { dayOffset, workouts, ...fields } = series;
  const firstDate = addDays(context.today, dayOffset - PAST_WEEK_COUNT * 7);
  const { practices } = await createPractice(context, {
    ...fields,
    date: firstDate,
    weeks: TOTAL_WEEK_COUNT,
  });

  for (const [weekIndex, practice] of practices.entries()) {
    const date = addDays(firstDate, weekIndex * 7);
    const workout = workouts[weekIndex % workouts.length];
    if (workout) await insertWorkout(context, { ...workout, date, practiceId: practice.id });

    const isPast = date < context.today;
    const bookings = pickParticipants(people, series, weekIndex).map((participant, index) => {
      const attended = isPast && (index + weekIndex) % 9 !== 8;
      return {
        practice_id: practice.id,
        athlete_id: participant.athleteId,
        booked_by: participant.guardianId,
        reservation: 'held' as const,
        attended,
        marked_at: attended ? new Date(practice.startsAt) : null,
        is_overdue: isPast,
        created_at: context.now,
      };
    });
    if (bookings.length > 0) await context.db.insertInto('bookings').values(bookings).execute();
  }
}

export async function seedPractices(context: Context, people: DemoPeople): Promise<void> {
  for (const series of WEEKLY_PROGRAM) await seedSeries(context, people, series);
  for (let weekIndex = 0; weekIndex < TOTAL_WEEK_COUNT; weekIndex++) {
    const date = addDays(context.today, (weekIndex - PAST_WEEK_COUNT) * 7);
    await insertWorkout(context, { ...RECOVERY_RUN, date, isUndated: true });
  }
}
