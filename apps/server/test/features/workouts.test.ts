import { describe, expect } from 'vitest';
import { test } from '../support/fixtures';

const weekStart = '2027-03-08';
const MISSING_ID = '00000000-0000-4000-8000-000000000000';
const STEP = { type: 'run', reps: 6, distanceM: 400, durationSec: null, zone: 'interval' };
const WORKOUT = { title: '400s', weekStart, date: '2027-03-09', steps: [STEP], practiceIds: [] };

async function listTitles(user) {
  const { workouts } = await user.call('listWeekWorkouts', { weekStart });
  return workouts.map(({ title }) => title);
}

async function getPracticeWorkout(user, practiceId) {
  return (await user.call('getPractice', { practiceId })).workout;
}

describe('the week’s workouts', () => {
  async function addWorkoutsOfEachProgram(club) {
    const date = '2027-03-09';
    const youthPracticeId = await club.addPractice({ program: 'youth' });
    await club.addWorkout({ title: 'Adults', date, practiceId: await club.addPractice() });
    await club.addWorkout({ title: 'Juniors', date, practiceId: youthPracticeId });
    await club.addWorkout({ title: 'Anyone', date, isUndated: true });
  }

  test('leave out youth workouts for an adult without children', async ({ club }) => {
    await addWorkoutsOfEachProgram(club);
    expect(await listTitles(await club.addUser())).toEqual(['Adults', 'Anyone']);
  });

  test('leave out adult workouts for a parent on the youth plan', async ({ club }) => {
    await addWorkoutsOfEachProgram(club);
    const parent = await club.addUser({ plan: 'youth' });
    await club.addChild(parent);
    expect(await listTitles(parent)).toEqual(['Juniors', 'Anyone']);
  });

  test('name each workout’s program for a parent who runs', async ({ club }) => {
    await addWorkoutsOfEachProgram(club);
    const parent = await club.addUser();
    await club.addChild(parent);
    const { workouts } = await parent.call('listWeekWorkouts', { weekStart });
    expect(workouts.map(({ program }) => program)).toEqual(['adult', 'youth', null]);
  });

  test('include a workout that both programs share', async ({ club }) => {
    const coach = await club.addUser({ role: 'coach' });
    const practiceIds = [await club.addPractice(), await club.addPractice({ program: 'youth' })];
    await coach.call('saveWorkout', { ...WORKOUT, practiceIds });
    const { workouts } = await coach.call('listWeekWorkouts', { weekStart });
    expect(workouts).toMatchObject([{ title: '400s', program: null }]);
  });

  test('are all in a coach’s week plan', async ({ club }) => {
    await addWorkoutsOfEachProgram(club);
    const coach = await club.addUser({ role: 'coach' });
    expect((await coach.call('getWeekPlan', { weekStart })).workouts).toHaveLength(3);
  });
});

describe('saving a workout', () => {
  test('puts 1 January in the week of 28 December', async ({ club }) => {
    const coach = await club.addUser({ role: 'coach' });
    const { id } = await coach.call('saveWorkout', { ...WORKOUT, date: '2027-01-01' });
    expect((await coach.call('getWorkout', { workoutId: id })).weekStart).toBe('2026-12-28');
  });

  test('replaces its practices', async ({ club }) => {
    const coach = await club.addUser({ role: 'coach' });
    const workoutId = await club.addWorkout({ practiceId: await club.addPractice() });
    const practiceIds = [await club.addPractice()];

    await coach.call('saveWorkout', { ...WORKOUT, workoutId, practiceIds });

    expect(await coach.call('getWorkout', { workoutId })).toMatchObject({
      ...WORKOUT,
      practiceIds,
    });
  });

  test('limits it to a program without giving it a practice', async ({ club }) => {
    const coach = await club.addUser({ role: 'coach' });
    await coach.call('saveWorkout', { ...WORKOUT, program: 'youth' });
    expect(await listTitles(await club.addUser())).toEqual([]);
  });

  test('keeps the youth workout that it replaces from adults', async ({ club }) => {
    const coach = await club.addUser({ role: 'coach' });
    const practiceIds = [await club.addPractice({ program: 'youth' })];
    await coach.call('saveWorkout', { ...WORKOUT, practiceIds });
    await coach.call('saveWorkout', { ...WORKOUT, practiceIds, title: 'Relays' });
    expect(await listTitles(await club.addUser())).toEqual([]);
  });

  test('writes nothing when a practice does not exist', async ({ club }) => {
    const coach = await club.addUser({ role: 'coach' });
    await expect(
      coach.call('saveWorkout', { ...WORKOUT, practiceIds: [MISSING_ID] }),
    ).rejects.toMatchObject({ code: 'notFound' });
    expect(await listTitles(coach)).toEqual([]);
  });

  test('is refused after another coach deleted it', async ({ club }) => {
    const coach = await club.addUser({ role: 'coach' });
    await expect(
      coach.call('saveWorkout', { ...WORKOUT, workoutId: MISSING_ID }),
    ).rejects.toMatchObject({ code: 'notFound' });
  });

  test.for([
    { distanceM: 400, durationSec: 90 },
    { distanceM: null, durationSec: null },
  ])('refuses a step of $distanceM m and $durationSec s', async (length, { club }) => {
    const coach = await club.addUser({ role: 'coach' });
    await expect(
      coach.call('saveWorkout', { ...WORKOUT, steps: [{ ...STEP, ...length }] }),
    ).rejects.toMatchObject({
      fields: { 'steps[0]': 'Give the step either a distance or a duration' },
    });
  });
});

test('an assigned workout shows on the practice', async ({ club }) => {
  const coach = await club.addUser({ role: 'coach' });
  const practiceId = await club.addPractice();
  const workoutId = await club.addWorkout();
  await coach.call('assignWorkout', { practiceId, workoutId });
  expect(await getPracticeWorkout(coach, practiceId)).toMatchObject({ id: workoutId });
});

test('deleting a workout keeps its practice', async ({ club }) => {
  const coach = await club.addUser({ role: 'coach' });
  const practiceId = await club.addPractice();
  await coach.call('deleteWorkout', { workoutId: await club.addWorkout({ practiceId }) });
  expect(await getPracticeWorkout(coach, practiceId)).toBeNull();
});

describe('copying the previous week', () => {
  async function arrangeSeries(club) {
    const date = '2027-03-02';
    const practiceId = await club.addPractice({ date, weeks: 2 });
    await club.addWorkout({ title: 'Track', date, practiceId });
    const coach = await club.addUser({ role: 'coach' });
    const { practices } = await coach.call('getWeekPlan', { weekStart });
    return { coach, nextPracticeId: practices[0].id };
  }

  test('keeps each workout’s weekday', async ({ club }) => {
    const { coach } = await arrangeSeries(club);
    await club.addWorkout({ title: 'Easy', isUndated: true });

    await coach.call('copyPreviousWeek', { weekStart });

    expect((await coach.call('getWeekPlan', { weekStart })).workouts).toMatchObject([
      { title: 'Track', date: '2027-03-09' },
      { title: 'Easy', date: null },
    ]);
  });

  test('assigns a copy to the next practice of the series', async ({ club }) => {
    const { coach, nextPracticeId } = await arrangeSeries(club);
    await coach.call('copyPreviousWeek', { weekStart });
    expect(await getPracticeWorkout(coach, nextPracticeId)).toMatchObject({
      title: 'Track',
      weekStart,
    });
  });

  test('keeps the workout that a practice already has', async ({ club }) => {
    const { coach, nextPracticeId } = await arrangeSeries(club);
    await coach.call('saveWorkout', { ...WORKOUT, practiceIds: [nextPracticeId] });
    await coach.call('copyPreviousWeek', { weekStart });
    expect(await getPracticeWorkout(coach, nextPracticeId)).toMatchObject({ title: '400s' });
  });

  test('keeps a youth workout from adults when no practice takes the copy', async ({ club }) => {
    const date = '2027-03-02';
    await club.addWorkout({ date, practiceId: await club.addPractice({ date, program: 'youth' }) });
    const coach = await club.addUser({ role: 'coach' });

    expect(await coach.call('copyPreviousWeek', { weekStart })).toEqual({ copiedCount: 1 });
    expect(await listTitles(await club.addUser())).toEqual([]);
  });

  test('copies once when it is called twice at once', async ({ club }) => {
    const { coach } = await arrangeSeries(club);
    await Promise.all([
      coach.call('copyPreviousWeek', { weekStart }),
      coach.call('copyPreviousWeek', { weekStart }),
    ]);
    expect(await listTitles(coach)).toEqual(['Track']);
  });
});
