import { describe, expect } from 'vitest';
import { insertGuardianship } from '../../dev/factories';
import { markNoShowsJob } from '../../src/features/attendance/mark-no-shows-job';
import { arrangeCoachedPractice, getPracticeInstant } from '../support/coached-practice';
import { test } from '../support/fixtures';
import { createTestClient } from '../support/test-client';
import type { TestClub } from '../support/test-club';

async function arrangeSession(club: TestClub, fields = {}) {
  const session = await arrangeCoachedPractice(club, fields);
  return {
    ...session,
    tick: ({ athleteId }, time = '17:00') =>
      session.sendChange('checkIn', time, { athleteId, attended: true }),
    untick: ({ athleteId }, time = '17:00') =>
      session.sendChange('checkIn', time, { athleteId, attended: false }),
  };
}

/** One booked runner, with the clock at 22:10, when every tap of the evening is in the past. */
async function arrangeLateEvening(club: TestClub) {
  const session = await arrangeSession(club);
  const runner = await session.addBookedUser();
  club.clock.set(getPracticeInstant('22:10'));
  return { ...session, runner };
}

function runNoShowJob(club: TestClub) {
  return markNoShowsJob.run(club.getContext());
}

function publishConsentText(club: TestClub) {
  return club.db
    .insertInto('consent_texts')
    .values({ version: 2, body: 'New terms', created_at: club.clock.getNow() })
    .execute();
}

describe('roster', () => {
  test('lists those booked in alphabetical order', async ({ club }) => {
    const { addBookedUser, getRoster } = await arrangeSession(club);
    for (const name of ['Zoë Park', 'Émile Roy', 'ben Okafor']) await addBookedUser({ name });

    const { entries } = await getRoster();

    expect(entries.map(({ name }) => name)).toEqual(['ben Okafor', 'Émile Roy', 'Zoë Park']);
  });

  test('leaves out a cancelled booking', async ({ club }) => {
    const { practiceId, addBookedUser, listStatuses } = await arrangeSession(club);
    const runner = await addBookedUser();

    await runner.call('cancel', { practiceId, athleteId: runner.athleteId });

    expect(await listStatuses()).toEqual([]);
  });

  test('gives the emergency phone and the 5K equivalent', async ({ club }) => {
    const { addBookedUser, getRoster } = await arrangeSession(club);
    await addBookedUser({
      emergencyPhone: '212 555 0142',
      raceTime: { distance: 'half', timeSec: 6300 },
    });

    expect((await getRoster()).entries).toMatchObject([
      { emergencyPhone: '212 555 0142', fiveKSec: expect.closeTo(1370, 0) },
    ]);
  });

  test('keeps the first-time badge after the check-in', async ({ club }) => {
    const { runner, tick, getRoster } = await arrangeLateEvening(club);

    await tick(runner);

    expect((await getRoster()).entries).toMatchObject([{ isFirstTime: true }]);
  });

  test('has no first-time badge for someone who attended before', async ({ club }) => {
    const { runner, getRoster } = await arrangeLateEvening(club);
    const lastWeek = await arrangeSession(club, { date: '2027-03-02' });

    await lastWeek.tick(runner);

    expect((await getRoster()).entries).toMatchObject([{ isFirstTime: false }]);
  });
});

describe('check-in', () => {
  test('a repeated mark does not toggle', async ({ club }) => {
    const { runner, tick, listStatuses } = await arrangeLateEvening(club);

    await tick(runner, '18:02');
    await tick(runner, '18:02');

    expect(await listStatuses()).toEqual(['attended']);
  });

  test('the latest tap wins, whenever it arrives', async ({ club }) => {
    const { runner, tick, untick, listStatuses } = await arrangeLateEvening(club);
    await tick(runner, '18:10');

    await tick(runner, '18:02');
    await untick(runner, '18:03');

    expect(await listStatuses()).toEqual(['attended']);
  });

  test('a tap time in the future counts as now', async ({ club }) => {
    const { runner, tick, untick, listStatuses } = await arrangeLateEvening(club);
    await tick(runner, '23:59');

    club.clock.advance({ minutes: 1 });
    await untick(runner, '22:11');

    expect(await listStatuses()).toEqual(['noShow']);
  });

  test('a tap made before the practice was cancelled stands', async ({ club }) => {
    const { practiceId, coach, runner, tick, listStatuses } = await arrangeLateEvening(club);
    await coach.call('cancelPractice', { practiceId });

    await tick(runner, '18:02');

    expect(await listStatuses()).toEqual(['attended']);
  });

  test('a tap made after the practice was cancelled is refused', async ({ club }) => {
    const { practiceId, coach, runner, tick } = await arrangeLateEvening(club);
    await coach.call('cancelPractice', { practiceId });
    club.clock.advance({ minutes: 1 });

    await expect(tick(runner, '22:11')).rejects.toMatchObject({ code: 'practiceCancelled' });
  });

  test('past practices are listed with their attendance, newest first', async ({ club }) => {
    const { coach, runner, tick } = await arrangeLateEvening(club);
    for (const date of ['2027-02-09', '2027-02-10', '2027-03-10']) await club.addPractice({ date });
    await tick(runner);

    const { practices } = await coach.call('listPastPractices', { before: '2027-03-10' });

    expect(practices).toMatchObject([
      { date: '2027-03-09', attendedCount: 1 },
      { date: '2027-02-10', attendedCount: 0 },
    ]);
  });
});

describe('no-shows', () => {
  test.for([
    ['21:29:59', 'booked'],
    ['21:30:00', 'noShow'],
  ])('at %s an unchecked booking is %s', async ([time, status], { club }) => {
    const { addBookedUser, listStatuses } = await arrangeSession(club);
    await addBookedUser();
    club.clock.set(getPracticeInstant(time));

    await runNoShowJob(club);

    expect(await listStatuses()).toEqual([status]);
  });

  test('the job catches up after weeks of downtime', async ({ club }) => {
    const { listStatuses } = await arrangeLateEvening(club);
    club.clock.advance({ days: 40 });

    await runNoShowJob(club);

    expect(await listStatuses()).toEqual(['noShow']);
  });

  test('a mark that syncs after the job still wins', async ({ club }) => {
    const { runner, tick, listStatuses } = await arrangeLateEvening(club);
    await runNoShowJob(club);

    await tick(runner, '18:02');

    expect(await listStatuses()).toEqual(['attended']);
  });

  test('unticking before the deadline restores the booking', async ({ club }) => {
    const { addBookedUser, tick, untick, listStatuses } = await arrangeSession(club);
    const runner = await addBookedUser();

    await tick(runner);
    await untick(runner);

    expect(await listStatuses()).toEqual(['booked']);
  });

  test('a mistaken walk-in never becomes a no-show', async ({ club }) => {
    const { tick, untick, listStatuses } = await arrangeSession(club);
    const walkIn = await club.addUser();
    await tick(walkIn);
    await untick(walkIn);

    club.clock.advance({ days: 1 });
    await runNoShowJob(club);

    expect(await listStatuses()).toEqual([]);
  });
});

describe('walk-ins', () => {
  test('may exceed the capacity', async ({ club }) => {
    const { addBookedUser, tick, getRoster } = await arrangeSession(club, { capacity: 1 });
    await addBookedUser({ name: 'Ben' });

    await tick(await club.addUser({ name: 'Cleo' }));

    expect((await getRoster()).entries).toMatchObject([
      { status: 'booked', isWalkIn: false },
      { status: 'attended', isWalkIn: true },
    ]);
  });

  test.for([
    ['trial', 'trial'],
    ['pastDue', 'pastDue'],
    ['expired', 'none'],
  ])('with membership status %s show coverage %s', async ([status, coverage], { club }) => {
    const { tick, getRoster } = await arrangeSession(club);

    await tick(await club.addUser({ status }));

    expect((await getRoster()).entries).toMatchObject([{ status: 'attended', coverage }]);
  });

  test('added by two coaches at once make one booking', async ({ club }) => {
    const { tick, listStatuses } = await arrangeSession(club);
    const walkIn = await club.addUser();

    await Promise.all([tick(walkIn), tick(walkIn)]);

    expect(await listStatuses()).toEqual(['attended']);
  });

  test('stay removed when an earlier tick arrives after the untick', async ({ club }) => {
    const { tick, untick, listStatuses } = await arrangeSession(club);
    const walkIn = await club.addUser();

    await untick(walkIn, '16:59');
    await tick(walkIn, '16:58');

    expect(await listStatuses()).toEqual([]);
  });

  test('start the week of a trial', async ({ club }) => {
    const { tick } = await arrangeSession(club);
    const newcomer = await club.addUser({ plan: 'trial' });
    const practiceId = await club.addPractice({ date: '2027-03-16' });

    await tick(newcomer);

    await expect(
      newcomer.call('book', { practiceId, athleteId: newcomer.athleteId }),
    ).rejects.toThrow('Your trial week ends on Mon 15 Mar 2027');
  });

  test('leave a trial unstarted once unticked', async ({ club }) => {
    const { tick, untick } = await arrangeSession(club);
    const newcomer = await club.addUser({ plan: 'trial' });
    const practiceId = await club.addPractice({ date: '2027-03-16' });

    await tick(newcomer);
    await untick(newcomer);

    await expect(
      newcomer.call('book', { practiceId, athleteId: newcomer.athleteId }),
    ).resolves.toEqual({});
  });

  test('pass their spot to the waitlist once unticked', async ({ club }) => {
    const { practiceId, tick, untick, getRoster } = await arrangeSession(club, {
      date: '2027-03-11',
      capacity: 1,
    });
    const [walkIn, waiting] = [await club.addUser(), await club.addUser()];
    await tick(walkIn);
    await waiting.call('joinWaitlist', { practiceId, athleteId: waiting.athleteId });

    await untick(walkIn);

    expect((await getRoster()).entries).toMatchObject([{ name: waiting.name, status: 'booked' }]);
  });

  test('never cross programs', async ({ club }) => {
    const { tick } = await arrangeSession(club, { program: 'youth' });

    await expect(tick(await club.addUser())).rejects.toMatchObject({ code: 'wrongProgram' });
  });

  test('need consent to the current text', async ({ club }) => {
    const { tick } = await arrangeSession(club, { program: 'youth' });
    const athleteId = await club.addChild(await club.addUser());
    await publishConsentText(club);

    await expect(tick({ athleteId })).rejects.toMatchObject({ code: 'consentRequired' });
  });

  test('who have not claimed keep their attendance once they do', async ({ club }) => {
    const { practiceId, coach, tick } = await arrangeSession(club);
    const { email } = await club.addUnclaimedMember({ name: 'Sam Rivera' });
    const { athletes } = await coach.call('listClubAthletes');
    await tick(athletes.find(({ name }) => name === 'Sam Rivera'));

    await club.signedOut.call('requestCode', { email });
    const { token } = await club.signedOut.call('verifyCode', {
      email,
      code: club.readCode(email),
    });

    const { options } = await createTestClient(club.url, token).call('getPractice', { practiceId });
    expect(options).toMatchObject([{ status: 'attended' }]);
  });

  test('cannot be found after deleting their account', async ({ club }) => {
    const { coach, runner, tick } = await arrangeLateEvening(club);
    await tick(runner);

    await runner.call('deleteAccount');

    const { athletes } = await coach.call('listClubAthletes');
    expect(athletes.map(({ athleteId }) => athleteId)).not.toContain(runner.athleteId);
  });
});

describe('a youth practice', () => {
  async function arrangeBookedChild(club: TestClub) {
    const session = await arrangeSession(club, { program: 'youth', title: 'Junior track' });
    const guardians = [
      await club.addUser({ name: 'Robin Lund' }),
      await club.addUser({ name: 'Alex Lund' }),
    ];
    const athleteId = await club.addChild(guardians[0]);
    await insertGuardianship(club.getContext(), {
      athleteId,
      guardianId: guardians[1].id,
      isPrimary: false,
    });
    await guardians[0].call('book', { practiceId: session.practiceId, athleteId });
    club.clock.set(getPracticeInstant('20:00'));
    return {
      ...session,
      guardians,
      child: { athleteId },
      markCheckOut: (checkedOut: boolean, time: string) =>
        session.sendChange('checkOut', time, { athleteId, checkedOut }),
    };
  }

  async function listNotices(user) {
    return (await user.call('listNotices')).notices;
  }

  test('names each child’s guardians', async ({ club }) => {
    const { getRoster } = await arrangeBookedChild(club);

    expect((await getRoster()).entries).toMatchObject([
      { guardianNames: ['Alex Lund', 'Robin Lund'] },
    ]);
  });

  test('admits a child who was booked before the consent text changed', async ({ club }) => {
    const { child, tick, listStatuses } = await arrangeBookedChild(club);
    await publishConsentText(club);

    await tick(child);

    expect(await listStatuses()).toEqual(['attended']);
  });

  test('tells both guardians when the sign-out was tapped, without the child’s name', async ({
    club,
  }) => {
    const { child, guardians, tick, markCheckOut } = await arrangeBookedChild(club);
    await tick(child);

    await markCheckOut(true, '19:32');

    const notice = { title: 'Your child was signed out', body: 'Junior track, Tue 9 Mar at 19:32' };
    expect(await Promise.all(guardians.map(listNotices))).toMatchObject([[notice], [notice]]);
  });

  test('tells a guardian once about a repeated sign-out', async ({ club }) => {
    const { child, guardians, tick, markCheckOut } = await arrangeBookedChild(club);
    await tick(child);

    await Promise.all([markCheckOut(true, '19:32'), markCheckOut(true, '19:33')]);

    expect(await listNotices(guardians[0])).toHaveLength(1);
  });

  test('tells a guardian when a sign-out is undone', async ({ club }) => {
    const { child, guardians, tick, markCheckOut } = await arrangeBookedChild(club);
    await tick(child);
    await markCheckOut(true, '19:32');

    await markCheckOut(false, '19:33');

    const [latestNotice] = await listNotices(guardians[0]);
    expect(latestNotice.title).toBe('Your child’s sign-out was undone');
  });

  test('ignores a sign-out that a later tap has undone', async ({ club }) => {
    const { child, tick, markCheckOut, getRoster } = await arrangeBookedChild(club);
    await tick(child);

    await markCheckOut(false, '19:33');
    await markCheckOut(true, '19:32');

    expect((await getRoster()).entries).toMatchObject([{ isCheckedOut: false }]);
  });
});
