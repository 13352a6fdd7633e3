import { describe, expect } from 'vitest';
import { test } from '../support/fixtures';
import { addPlan, createRoutineInput, PLAN_INPUT } from '../support/library';
import { PRACTICE_FIELDS } from '../support/test-club';

/** Each adds a record, and returns the input that edits it and a function that loads it. */
const RECORDS = {
  async updatePractice(club, coach) {
    const practiceId = await club.addPractice();
    const load = () => coach.call('getPractice', { practiceId });
    return { load, input: { ...PRACTICE_FIELDS, practiceId } };
  },
  async saveWorkout(club, coach) {
    const workoutId = await club.addWorkout();
    const load = () => coach.call('getWorkout', { workoutId });
    const { weekStart, date, steps } = await load();
    return { load, input: { workoutId, weekStart, date, steps, practiceIds: [] } };
  },
  async saveRoutine(_club, coach) {
    const { id } = await coach.call('saveRoutine', createRoutineInput());
    const load = async () => (await coach.call('listLibrary')).routines[0];
    return { load, input: { ...createRoutineInput(), itemId: id } };
  },
  async saveTrainingPlan(_club, coach) {
    const { id } = await addPlan(coach);
    const load = async () => (await coach.call('listLibrary')).plans[0];
    return { load, input: { ...PLAN_INPUT, itemId: id } };
  },
};

describe.each(Object.entries(RECORDS))('%s', (name, addRecord) => {
  /** Someone else saves the title `Theirs` after `revision` was loaded. */
  async function arrangeOtherEdit(club) {
    const coach = await club.addUser({ role: 'coach' });
    const { load, input } = await addRecord(club, coach);
    const { revision } = await load();
    const save = (fields) => coach.call(name, { ...input, ...fields });
    await save({ title: 'Theirs', revision });
    return { load, save, revision };
  }

  test('refuses an edit of an older revision', async ({ club }) => {
    const { load, save, revision } = await arrangeOtherEdit(club);
    await expect(save({ title: 'Mine', revision })).rejects.toMatchObject({ code: 'editConflict' });
    expect((await load()).title).toBe('Theirs');
  });

  test('accepts an edit without a revision', async ({ club }) => {
    const { load, save } = await arrangeOtherEdit(club);
    await save({ title: 'Mine' });
    expect((await load()).title).toBe('Mine');
  });
});

describe('a workout edit that began before assignWorkout', () => {
  async function arrangeOpenEdit(club) {
    const coach = await club.addUser({ role: 'coach' });
    const assignedId = await club.addPractice();
    const workoutId = await club.addWorkout({ practiceId: assignedId });
    const loaded = await coach.call('getWorkout', { workoutId });
    const save = () => coach.call('saveWorkout', { ...loaded, workoutId });
    return { coach, assignedId, workoutId, save };
  }

  test('is refused if the workout gained a practice', async ({ club }) => {
    const { coach, workoutId, save } = await arrangeOpenEdit(club);
    await coach.call('assignWorkout', { practiceId: await club.addPractice(), workoutId });
    await expect(save()).rejects.toMatchObject({ code: 'editConflict' });
  });

  test('is refused if the workout lost a practice', async ({ club }) => {
    const { coach, assignedId, save } = await arrangeOpenEdit(club);
    await coach.call('assignWorkout', { practiceId: assignedId, workoutId: null });
    await expect(save()).rejects.toMatchObject({ code: 'editConflict' });
  });
});
