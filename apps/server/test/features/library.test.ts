import { contract } from '@runclub/contract';
import { CLIP_LABELS } from '@runclub/domain/library';
import { describe, expect } from 'vitest';
import { test } from '../support/fixtures';
import { addPlan, createRoutineInput, createSessionInput, PLAN_INPUT } from '../support/library';

/** A member who has started the plan of `PLAN_INPUT`. */
async function arrangeStartedPlan(club) {
  const coach = await club.addUser({ role: 'coach' });
  const member = await club.addUser();
  const { id: itemId, weeks } = await addPlan(coach);
  const [easyRun, hills, longRun] = weeks.flatMap(({ sessions }) => sessions);
  await member.call('startPlan', { itemId, athleteId: member.athleteId });
  return { coach, member, itemId, easyRun, hills, longRun };
}

function markSession(user, session, isDone = true) {
  return user.call('markPlanSession', { sessionId: session.id, athleteId: user.athleteId, isDone });
}

async function listProgress(user) {
  return (await user.call('listPlanProgress')).progress;
}

describe('following a plan', () => {
  test('starts on the club’s date, at the first session', async ({ club }) => {
    club.clock.set('2027-03-01T23:30:00-05:00');
    const { member } = await arrangeStartedPlan(club);
    expect(await listProgress(member)).toMatchObject([
      {
        startedOn: '2027-03-01',
        sessionCount: 3,
        nextSession: { title: 'Easy run', weekNumber: 1 },
      },
    ]);
  });

  test('keeps its start date when it is started again', async ({ club }) => {
    const { member, itemId } = await arrangeStartedPlan(club);
    club.clock.advance({ days: 3 });
    await member.call('startPlan', { itemId, athleteId: member.athleteId });
    expect(await listProgress(member)).toMatchObject([{ startedOn: '2027-03-01' }]);
  });

  test('counts a session once when it is marked twice', async ({ club }) => {
    const { member, easyRun } = await arrangeStartedPlan(club);
    await markSession(member, easyRun);
    await markSession(member, easyRun);
    expect(await listProgress(member)).toMatchObject([{ doneSessionIds: [easyRun.id] }]);
  });

  test('lets a mark be undone', async ({ club }) => {
    const { member, easyRun, hills } = await arrangeStartedPlan(club);
    await markSession(member, easyRun);
    await markSession(member, hills);
    await markSession(member, hills, false);
    expect(await listProgress(member)).toMatchObject([{ doneSessionIds: [easyRun.id] }]);
  });

  test('keeps each athlete’s progress apart', async ({ club }) => {
    const { member, itemId, easyRun } = await arrangeStartedPlan(club);
    const athleteId = await club.addChild(member);
    await member.call('startPlan', { itemId, athleteId });
    await markSession(member, easyRun);
    expect(await listProgress(member)).toContainEqual(
      expect.objectContaining({ athleteId, doneSessionIds: [] }),
    );
  });

  test('shows nothing to another family', async ({ club }) => {
    await arrangeStartedPlan(club);
    expect(await listProgress(await club.addUser())).toEqual([]);
  });

  test('is needed before a session can be marked', async ({ club }) => {
    const { coach, easyRun } = await arrangeStartedPlan(club);
    await expect(markSession(coach, easyRun)).rejects.toMatchObject({ code: 'planNotStarted' });
  });

  test('starts from nothing after leaving it', async ({ club }) => {
    const { member, itemId, easyRun } = await arrangeStartedPlan(club);
    await markSession(member, easyRun);
    await member.call('leavePlan', { itemId, athleteId: member.athleteId });
    await member.call('startPlan', { itemId, athleteId: member.athleteId });
    expect(await listProgress(member)).toMatchObject([{ doneSessionIds: [] }]);
  });
});

describe('editing a plan', () => {
  test('keeps a tick on a session that is renamed and moved', async ({ club }) => {
    const { coach, member, itemId, easyRun, hills, longRun } = await arrangeStartedPlan(club);
    await markSession(member, easyRun);

    const { weeks } = await addPlan(coach, {
      itemId,
      weeks: [
        { sessions: [createSessionInput('Walk'), hills] },
        { sessions: [longRun, { ...easyRun, title: 'Recovery run' }] },
      ],
    });

    const renamed = weeks[1].sessions.find(({ title }) => title === 'Recovery run');
    expect(await listProgress(member)).toMatchObject([{ doneSessionIds: [renamed.id] }]);
  });

  test('drops the tick of a removed session', async ({ club }) => {
    const { coach, member, itemId, easyRun, hills } = await arrangeStartedPlan(club);
    await markSession(member, easyRun);
    await addPlan(coach, { itemId, weeks: [{ sessions: [hills] }] });
    expect(await listProgress(member)).toMatchObject([{ doneSessionIds: [], sessionCount: 1 }]);
  });

  test('treats a repeated session id as a new session', async ({ club }) => {
    const { coach, itemId, hills } = await arrangeStartedPlan(club);
    const { weeks } = await addPlan(coach, { itemId, weeks: [{ sessions: [hills, hills] }] });
    expect(weeks[0].sessions.map(({ id }) => id === hills.id)).toEqual([true, false]);
  });

  test('never takes a session from another plan', async ({ club }) => {
    const { coach, member, easyRun } = await arrangeStartedPlan(club);
    await addPlan(coach, { weeks: [{ sessions: [{ ...easyRun, title: 'Changed' }] }] });
    expect(await listProgress(member)).toMatchObject([{ nextSession: easyRun }]);
  });

  test('keeps a rest week', async ({ club }) => {
    const coach = await club.addUser({ role: 'coach' });
    const { weeks } = await addPlan(coach, { weeks: [...PLAN_INPUT.weeks, { sessions: [] }] });
    expect(weeks.map(({ sessions }) => sessions.length)).toEqual([2, 1, 0]);
  });

  test('refuses a plan without sessions', async ({ club }) => {
    const coach = await club.addUser({ role: 'coach' });
    await expect(addPlan(coach, { weeks: [{ sessions: [] }] })).rejects.toMatchObject({
      fields: { weeks: 'Add at least one session' },
    });
  });

  test('refuses to turn it into a routine', async ({ club }) => {
    const { coach, itemId } = await arrangeStartedPlan(club);
    await expect(
      coach.call('saveRoutine', { ...createRoutineInput(), itemId }),
    ).rejects.toMatchObject({
      code: 'notFound',
    });
  });
});

describe('an archived plan', () => {
  async function arrangeArchivedPlan(club) {
    const { coach, member, itemId } = await arrangeStartedPlan(club);
    await coach.call('archiveLibraryItem', { itemId, isArchived: true });
    return { coach, member, itemId };
  }

  test('is hidden from a member who does not follow it', async ({ club }) => {
    await arrangeArchivedPlan(club);
    const newcomer = await club.addUser();
    expect((await newcomer.call('listLibrary')).plans).toEqual([]);
  });

  test.for(['member', 'coach'])('stays with the %s', async (userName, { club }) => {
    const user = (await arrangeArchivedPlan(club))[userName];
    expect((await user.call('listLibrary')).plans).toMatchObject([{ isArchived: true }]);
  });

  test('cannot be started', async ({ club }) => {
    const { coach, itemId } = await arrangeArchivedPlan(club);
    await expect(
      coach.call('startPlan', { itemId, athleteId: coach.athleteId }),
    ).rejects.toMatchObject({
      code: 'notFound',
    });
  });
});

test('an archived routine reaches members only while a plan uses it', async ({ club }) => {
  const coach = await club.addUser({ role: 'coach' });
  const used = await coach.call('saveRoutine', createRoutineInput());
  const unused = await coach.call('saveRoutine', createRoutineInput());
  await addPlan(coach, { weeks: [{ sessions: [createSessionInput('Legs', used.id)] }] });

  await coach.call('archiveLibraryItem', { itemId: used.id, isArchived: true });
  await coach.call('archiveLibraryItem', { itemId: unused.id, isArchived: true });

  const member = await club.addUser();
  expect((await member.call('listLibrary')).routines).toMatchObject([used]);
});

describe('the starter set', () => {
  async function addStarterSet(club) {
    const coach = await club.addUser({ role: 'coach' });
    await Promise.all([coach.call('addStarterSet'), coach.call('addStarterSet')]);
    return coach.call('listLibrary');
  }

  test('adds its ten items once, however often it is asked for', async ({ club }) => {
    const { routines, plans } = await addStarterSet(club);
    expect({
      strength: routines.filter(({ category }) => category === 'strength').length,
      mobility: routines.filter(({ category }) => category === 'mobility').length,
      plans: plans.length,
    }).toEqual({ strength: 4, mobility: 3, plans: 3 });
  });

  test('uses every clip', async ({ club }) => {
    const { routines } = await addStarterSet(club);
    const videoIds = routines.flatMap(({ exercises }) => exercises.map(({ videoId }) => videoId));
    expect(videoIds).toEqual(expect.arrayContaining(Object.keys(CLIP_LABELS)));
  });

  test('passes the editors’ validation', async ({ club }) => {
    const { routines, plans } = await addStarterSet(club);
    const invalidItems = [
      ...routines.filter((routine) => !contract.saveRoutine.input.isValidSync(routine)),
      ...plans.filter((plan) => !contract.saveTrainingPlan.input.isValidSync(plan)),
    ];
    expect(invalidItems).toEqual([]);
  });
});
