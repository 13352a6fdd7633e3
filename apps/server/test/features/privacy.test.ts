import { readdir } from 'node:fs/promises';
import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { createSession, findCaller } from '../../src/features/accounts/sessions';
import { setEmergencyPhone } from '../../src/features/families/set-emergency-phone';
import { updateAthlete } from '../../src/features/families/update-athlete';
import { ATHLETE_DATA_TABLES } from '../../src/features/privacy/erase-athletes';
import { eraseMember } from '../../src/features/privacy/erase-member';
import { findErasedEmails } from '../../src/features/privacy/erased-emails';
import {
  addPayer,
  completeCheckout,
  openCheckout,
  runRenewals,
  saveCard,
} from '../support/billing';
import {
  addBookedUser,
  addSecondGuardian,
  addWaitingUser,
  bookPractice,
  getBookingOption,
} from '../support/booking-actions';
import { test } from '../support/fixtures';
import {
  addDataSubject,
  listPersonReferences,
  PERSONAL_VALUES,
  searchTables,
} from '../support/personal-data';
import { createTestClient } from '../support/test-client';

async function listMediaFiles({ settings }) {
  const entries = await readdir(settings.mediaDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile());
}

async function getTotals({ db }) {
  const { rows } = await sql`select
    (select count(*) from bookings where status = 'attended') as attendances,
    (select sum(amount) from payments where status = 'succeeded') as revenue,
    (select count(*) from workouts) as workouts,
    (select count(*) from library_items) as "libraryItems"`.execute(db);
  return rows[0];
}

async function downloadData(user) {
  return JSON.parse((await user.call('exportMyData')).content);
}

describe('deleting an account', () => {
  test('leaves nothing of the person or their child in any table', async ({ club }) => {
    const subject = await addDataSubject(club);
    const values = [...PERSONAL_VALUES, subject.id, subject.membershipId];
    expect(await searchTables(club, values)).toContain('_private_jobs');
    await subject.call('deleteAccount');
    expect(await searchTables(club, values)).toEqual([]);
  });

  test('leaves none of their photos in the media directory', async ({ club }) => {
    const subject = await addDataSubject(club);
    expect(await listMediaFiles(club)).not.toEqual([]);
    await subject.call('deleteAccount');
    await club.runQueuedJobs();
    expect(await listMediaFiles(club)).toEqual([]);
  });

  test('keeps attendance, revenue and a coach’s work', async ({ club }) => {
    const subject = await addDataSubject(club);
    const totals = await getTotals(club);
    await subject.call('deleteAccount');
    expect(await getTotals(club)).toEqual({ ...totals, attendances: 2, revenue: 3000 });
  });

  test('keeps only the kind of each athlete', async ({ club }) => {
    const subject = await addDataSubject(club);
    await subject.call('deleteAccount');
    const { rows } = await sql`
      select json_strip_nulls(to_json(athletes)) as athlete from athletes
      where id = any(${[subject.athleteId, subject.childId]}) order by kind`.execute(club.db);
    expect(rows.map(({ athlete }) => athlete)).toEqual([
      { id: subject.athleteId, kind: 'self', name: 'Former member', active: false },
      { id: subject.childId, kind: 'youth', name: 'Former member', active: false },
    ]);
  });

  test('is not undone by edits that were already authenticated', async ({ club }) => {
    const parent = await club.addUser();
    const athleteId = await club.addChild(parent);
    const context = {
      ...club.getContext(),
      caller: await findCaller(club.getContext(), parent.token),
    };
    const input = {
      athleteId,
      name: 'Odile',
      birthDate: '2016-05-04',
      emergencyPhone: '212 555 0111',
    };
    await parent.call('deleteAccount');

    await expect(updateAthlete(context, input)).rejects.toThrow('athlete');
    await setEmergencyPhone(context, input);

    expect(await searchTables(club, [input.emergencyPhone])).toEqual([]);
  });

  test('passes a future spot to the waitlist', async ({ club }) => {
    const practiceId = await club.addPractice({ capacity: 1 });
    const booked = await addBookedUser(club, practiceId);
    const waiting = await addWaitingUser(club, practiceId);
    await booked.call('deleteAccount');
    expect((await getBookingOption(waiting, practiceId)).status).toBe('booked');
  });

  test('is refused for the last admin', async ({ club }) => {
    const admin = await club.addUser({ role: 'admin' });
    await expect(admin.call('deleteAccount')).rejects.toMatchObject({ code: 'lastAdmin' });
  });
});

describe('a child with a second guardian', () => {
  async function addFamily(club) {
    const first = await club.addUser();
    const childId = await club.addChild(first, { name: 'Odile Lund' });
    return { first, childId, second: await addSecondGuardian(club, childId) };
  }

  test('passes to that guardian', async ({ club }) => {
    const { first, second } = await addFamily(club);
    await first.call('deleteAccount');
    expect(await downloadData(second)).toMatchObject({
      athletes: expect.arrayContaining([
        expect.objectContaining({ name: 'Odile Lund', active: true }),
      ]),
      guardianships: [{ is_primary: true }],
    });
  });

  test('loses the bookings that no membership covers any more', async ({ club }) => {
    const { first, second, childId } = await addFamily(club);
    const practiceId = await club.addPractice({ program: 'youth' });
    await bookPractice(first, practiceId, childId);
    await first.call('deleteAccount');
    expect((await getBookingOption(second, practiceId)).status).toBe('cancelled');
  });

  test('is erased if both guardians leave at once', async ({ club }) => {
    const { first, second } = await addFamily(club);
    await Promise.all([first.call('deleteAccount'), second.call('deleteAccount')]);
    expect(await searchTables(club, ['Odile'])).toEqual([]);
  });
});

describe('billing of a deleted account', () => {
  test('closes an open checkout', async ({ club }) => {
    const payer = await addPayer(club);
    const paymentId = await openCheckout(payer);
    await payer.call('deleteAccount');
    await club.runQueuedJobs();
    expect(await club.payments.getCheckout(paymentId)).toEqual({ status: 'refused' });
  });

  test('drops a renewal that had not reached the provider', async ({ club }) => {
    const payer = await addPayer(club, { renewsOn: '2027-03-01' });
    await saveCard(club, payer);
    club.payments.failure = new Error('ECONNREFUSED');
    await runRenewals(club);
    await payer.call('deleteAccount');

    club.payments.failure = null;
    await runRenewals(club);

    expect(club.payments.charges.size).toBe(0);
  });

  test('removes the card that a late payment saved', async ({ club }) => {
    const payer = await addPayer(club);
    const paymentId = await openCheckout(payer);
    await payer.call('deleteAccount');
    await completeCheckout(club, paymentId);
    await club.runQueuedJobs();
    expect(club.payments.deletedCustomerRefs.size).toBe(1);
  });
});

test('an erased address is recognized afterwards, also if it was never claimed', async ({
  club,
}) => {
  const { id, email } = await club.addUnclaimedMember();
  await eraseMember(club.getContext(), id);
  const erased = await findErasedEmails(club.getContext(), [email, 'other@example.com']);
  expect([...erased]).toEqual([email]);
});

describe('a new table that references a person', () => {
  test('cascades, unless it is listed here as one whose rows the club keeps', async ({ club }) => {
    const keptReferences = (await listPersonReferences(club))
      .filter(({ target, cascades }) => target !== 'athletes' && !cascades)
      .map(({ table, column }) => `${table}.${column}`);
    expect(keptReferences.sort()).toEqual([
      'admin_log.actor_id',
      'athletes.member_id',
      'bookings.booked_by',
      'bookings.trial_membership_id',
      'library_items.author_id',
      'payments.membership_id',
      'photos.owner_id',
      'waitlist_entries.joined_by',
      'workouts.author_id',
    ]);
  });

  test('is in ATHLETE_DATA_TABLES if it references an athlete', async ({ club }) => {
    const tables = (await listPersonReferences(club))
      .filter(({ target }) => target === 'athletes')
      .map(({ table }) => table);
    expect(new Set(tables)).toEqual(new Set(['bookings', ...ATHLETE_DATA_TABLES]));
  });

  test('has rows in the data download of addDataSubject', async ({ club }) => {
    const data = await downloadData(await addDataSubject(club));
    const tables = (await listPersonReferences(club)).map(({ table }) => table);
    expect(tables.filter((table) => !data[table]?.length)).toEqual([]);
  });
});

describe('the data download', () => {
  test('links to the user’s photos', async ({ club }) => {
    const { photos } = await downloadData(await addDataSubject(club));
    expect((await (await fetch(photos[0].url)).blob()).type).toBe('image/jpeg');
  });

  test('holds nothing of another family', async ({ club }) => {
    const user = await club.addUser();
    const subject = await addDataSubject(club);
    const { content } = await user.call('exportMyData');
    const values = [...PERSONAL_VALUES, subject.id, subject.athleteId, subject.childId];
    expect(values.filter((value) => content.includes(value))).toEqual([]);
  });
});

test('signing out everywhere revokes the user’s other sessions', async ({ club }) => {
  const user = await club.addUser();
  const otherDevice = createTestClient(club.url, await createSession(club.getContext(), user.id));
  await user.call('signOutEverywhere');
  await expect(otherDevice.call('me')).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('signing out everywhere disables the calendar feed', async ({ club }) => {
  const user = await club.addUser();
  const { url } = await user.call('getCalendarFeed');
  await user.call('signOutEverywhere');
  expect((await fetch(url)).status).toBe(404);
});
