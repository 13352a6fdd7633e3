import type { Input } from '@runclub/contract';
import type { Zone } from '@runclub/domain/paces';
import { STARTER_ROUTINES } from './starter-routines';

/** A session that has a starter routine's title links to that routine. */
interface StarterSession {
  title: string;
  notes: string;
  zone: Zone | null;
}

interface StarterPlan {
  title: string;
  body: string;
  weeks: StarterSession[][];
}

const STRENGTH = { title: STARTER_ROUTINES.foundation.title, notes: '', zone: null };
const CORE = { title: STARTER_ROUTINES.core.title, notes: '', zone: null };
const MOBILITY = { title: STARTER_ROUTINES.hips.title, notes: '', zone: null };

function createRunWalk(roundCount: number, runMin: number, walkMin: number): StarterSession {
  return {
    title: `${roundCount} × ${runMin} min run`,
    notes: `Walk 5 min first, and ${walkMin} min after each run.`,
    zone: 'easy',
  };
}

function createEasyRun(durationMin: number): StarterSession {
  return { title: `Easy run, ${durationMin} min`, notes: '', zone: 'easy' };
}

function createLongRun(durationMin: number): StarterSession {
  const notes = durationMin > 75 ? 'Take a drink and something to eat.' : '';
  return { title: `Long run, ${durationMin} min`, notes, zone: 'easy' };
}

function createRepeats(repCount: number, durationMin: number, zone: Zone): StarterSession {
  return {
    title: `${repCount} × ${durationMin} min ${zone}`,
    notes: 'Jog 10 min before and after, and 2 min between.',
    zone,
  };
}

function createRace(distance: string): StarterSession {
  return {
    title: `Race day: ${distance}`,
    notes: 'Start slower than you want to, and try nothing new today.',
    zone: null,
  };
}

const FIRST_5K: StarterPlan = {
  title: 'Your first 5K',
  body: 'From walking to running 5K, for anyone who can walk briskly for half an hour. Leave a day between runs, and repeat a week whenever it felt hard. If you have a health condition, ask your doctor first.',
  weeks: [
    [createRunWalk(6, 1, 2), createRunWalk(7, 1, 2), createRunWalk(8, 1, 2)],
    [createRunWalk(4, 2, 2), createRunWalk(5, 2, 2), createRunWalk(5, 2, 2)],
    [createRunWalk(4, 3, 2), createRunWalk(6, 2, 1), createRunWalk(4, 3, 2)],
    [createRunWalk(3, 5, 2), createRunWalk(5, 3, 1), createRunWalk(3, 5, 2)],
    [createRunWalk(3, 6, 2), createRunWalk(2, 8, 2), createRunWalk(2, 9, 2)],
    [createRunWalk(2, 10, 2), createRunWalk(3, 7, 1), createRunWalk(2, 12, 2)],
    [createEasyRun(20), createRunWalk(2, 12, 1), createEasyRun(25)],
    [createEasyRun(25), createEasyRun(22), createEasyRun(30)],
    [createEasyRun(25), createEasyRun(15), createRace('5K')],
  ],
};

const TEN_K: StarterPlan = {
  title: 'Step up to 10K',
  body: 'For runners who can already run 5K without stopping. Each week has an easy run, a faster one and a long one. The fourth week is lighter, and a club practice can replace the faster run.',
  weeks: [
    [createEasyRun(25), createRepeats(2, 4, 'tempo'), STRENGTH, createLongRun(40)],
    [createEasyRun(30), createRepeats(4, 2, 'interval'), CORE, createLongRun(45)],
    [createEasyRun(30), createRepeats(3, 5, 'tempo'), STRENGTH, createLongRun(50)],
    [createEasyRun(25), createEasyRun(30), MOBILITY, createLongRun(40)],
    [createEasyRun(35), createRepeats(4, 3, 'interval'), STRENGTH, createLongRun(55)],
    [createEasyRun(35), createRepeats(3, 6, 'threshold'), CORE, createLongRun(65)],
    [createEasyRun(35), createRepeats(2, 10, 'threshold'), STRENGTH, createLongRun(55)],
    [createRepeats(3, 2, 'threshold'), createEasyRun(20), MOBILITY, createRace('10K')],
  ],
};

const HALF_MARATHON: StarterPlan = {
  title: 'Half marathon',
  body: 'For runners who are comfortable with an hour on their feet. The long run matters most, so keep it easy. Every fourth week is lighter, and the last two ease off so that you start fresh.',
  weeks: [
    [createEasyRun(35), createRepeats(2, 6, 'tempo'), STRENGTH, createLongRun(60)],
    [createEasyRun(35), createRepeats(4, 3, 'threshold'), CORE, createLongRun(70)],
    [createEasyRun(40), createRepeats(2, 8, 'tempo'), STRENGTH, createLongRun(80)],
    [createEasyRun(30), createEasyRun(35), MOBILITY, createLongRun(60)],
    [createEasyRun(40), createRepeats(4, 5, 'threshold'), STRENGTH, createLongRun(85)],
    [createEasyRun(40), createRepeats(2, 12, 'tempo'), CORE, createLongRun(95)],
    [createEasyRun(45), createRepeats(4, 6, 'threshold'), STRENGTH, createLongRun(105)],
    [createEasyRun(35), createEasyRun(40), MOBILITY, createLongRun(75)],
    [createEasyRun(45), createRepeats(3, 10, 'tempo'), STRENGTH, createLongRun(110)],
    [createEasyRun(45), createRepeats(2, 15, 'tempo'), CORE, createLongRun(120)],
    [createEasyRun(35), createRepeats(2, 10, 'tempo'), CORE, createLongRun(70)],
    [createRepeats(2, 5, 'tempo'), createEasyRun(25), MOBILITY, createRace('half marathon')],
  ],
};

export function createStarterPlans(
  routineIdsByTitle: Map<string, string>,
): Input<'saveTrainingPlan'>[] {
  return [FIRST_5K, TEN_K, HALF_MARATHON].map((plan) => ({
    ...plan,
    weeks: plan.weeks.map((sessions) => ({
      sessions: sessions.map((session) => ({
        ...session,
        routineId: routineIdsByTitle.get(session.title) ?? null,
      })),
    })),
  }));
}
