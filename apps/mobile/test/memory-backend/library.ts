import type { Routine, TrainingPlan } from '@runclub/contract/features/library';
import { countSessions, findNextSession } from '@runclub/domain/training-plan';
import { createId, type MemoryFunctions, type Store } from './store';

const ROUTINE = {
  category: 'strength',
  title: 'Leg day',
  body: '',
  exercises: [
    {
      name: 'Squat',
      sets: 3,
      reps: 12,
      repUnit: 'reps',
      isPerSide: false,
      notes: '',
      videoId: 'squat',
    },
  ],
};

const PLAN = {
  title: 'Spring base',
  body: '',
  weeks: ['Short run', 'Long run'].map((title) => ({
    sessions: [{ title, notes: '', zone: 'easy', routineId: null }],
  })),
};

/** The library is empty until `addStarterSet` adds one routine and one plan. */
export function createLibraryFunctions(store: Store): MemoryFunctions {
  const items = new Map<string, Routine | TrainingPlan>();
  let startedPlans = [];
  let lastIdIndex = 5500;
  let hasStarterSet = false;

  function saveItem({ itemId: id = createId(++lastIdIndex), ...fields }) {
    items.set(id, { ...fields, id, isArchived: false });
    return { id };
  }

  function saveTrainingPlan(plan) {
    const weeks = plan.weeks.map(({ sessions }) => ({
      sessions: sessions.map((session) => ({
        ...session,
        id: session.id ?? createId(++lastIdIndex),
      })),
    }));
    return saveItem({ ...plan, weeks });
  }

  function describeProgress(started) {
    const { title, weeks } = items.get(started.itemId);
    return {
      ...started,
      planTitle: title,
      sessionCount: countSessions(weeks),
      nextSession: findNextSession(weeks, started.doneSessionIds),
    };
  }

  return {
    saveRoutine: saveItem,
    saveTrainingPlan,
    listLibrary: () => ({
      routines: [...items.values()].filter((item) => 'exercises' in item),
      plans: [...items.values()].filter((item) => 'weeks' in item),
      hasStarterSet,
    }),
    getVideoPath: ({ videoId }) => ({ path: `/media/videos/${videoId}.mp4` }),
    listPlanProgress: () => ({ progress: startedPlans.map(describeProgress) }),
    startPlan(input) {
      startedPlans.push({ ...input, startedOn: store.now.slice(0, 10), doneSessionIds: [] });
    },
    leavePlan({ itemId, athleteId }) {
      startedPlans = startedPlans.filter(
        (started) => started.itemId !== itemId || started.athleteId !== athleteId,
      );
    },
    markPlanSession({ sessionId, athleteId, isDone }) {
      const started = startedPlans.find((candidate) => candidate.athleteId === athleteId);
      started.doneSessionIds = started.doneSessionIds.filter((id) => id !== sessionId);
      if (isDone) started.doneSessionIds.push(sessionId);
    },
    archiveLibraryItem({ itemId, isArchived }) {
      items.get(itemId).isArchived = isArchived;
    },
    addStarterSet() {
      saveItem(ROUTINE);
      saveTrainingPlan(PLAN);
      hasStarterSet = true;
    },
  };
}
