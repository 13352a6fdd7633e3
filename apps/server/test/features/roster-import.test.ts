import { sql } from 'kysely';
import { describe, expect, onTestFinished } from 'vitest';
import { findMember, test } from '../support/admin-fixture';
import { encodeFile, readRoster } from '../support/roster-files';
import { createTestClient } from '../support/test-client';
import type { TestClub, TestUser } from '../support/test-club';

const ANA = { email: 'ana@example.com', name: 'Ana Ruiz', plan: 'full' } as const;

function previewLines(admin: TestUser, lines: string[], answers = {}) {
  const csv = ['email,name,plan,renewal date', ...lines].join('\n');
  return admin.call('previewRoster', { ...encodeFile(csv), ...answers });
}

function buildRows(rowCount: number) {
  return Array.from({ length: rowCount }, (_, index) => ({
    ...ANA,
    email: `member${index}@example.com`,
  }));
}

async function claimAccount(club: TestClub, email: string) {
  await club.signedOut.call('requestCode', { email });
  const { token } = await club.signedOut.call('verifyCode', { email, code: club.readCode(email) });
  return createTestClient(club.url, token).call('me');
}

describe('a first import', () => {
  test('the preview writes nothing', async ({ admin }) => {
    await admin.call('previewRoster', readRoster('plain.csv'));
    expect(await findMember(admin, ANA.email)).toBeUndefined();
  });

  test.for([
    ['ana@example.com', 'full', 'active'],
    ['ben@example.com', 'youth', 'active'],
    ['zoe@example.com', 'trial', 'trial'],
  ])('%s claims a %s membership that is %s', async ([email, plan, status], { admin, club }) => {
    const { rows } = await admin.call('previewRoster', readRoster('plain.csv'));
    await admin.call('importRoster', { rows });
    expect(await claimAccount(club, email)).toMatchObject({ membership: { plan, status } });
  });

  test('rows that share an address become the adult’s entry', async ({ admin }) => {
    const child = { email: ' ANA@example.com', name: 'Mia Ruiz', plan: 'youth' } as const;
    await admin.call('importRoster', { rows: [child, ANA] });
    expect(await findMember(admin, ANA.email)).toMatchObject({ name: 'Ana Ruiz' });
  });

  test('an invalid row in a long list is named', async ({ admin }) => {
    const rows = [...buildRows(700), { ...ANA, plan: 'gold' }];
    await expect(admin.call('importRoster', { rows })).rejects.toThrow('rows[700].plan');
  });

  test('a failure in a later batch writes none of the rows', async ({ admin, club }) => {
    await sql`alter table members add constraint no_ana check (email <> 'ana@example.com')`.execute(
      club.db,
    );
    onTestFinished(() => sql`alter table members drop constraint no_ana`.execute(club.db));

    await expect(admin.call('importRoster', { rows: [...buildRows(700), ANA] })).rejects.toThrow();

    expect(await findMember(admin, 'member0@example.com')).toBeUndefined();
  });

  test('two imports at once add each person once', async ({ admin }) => {
    const rows = buildRows(1200);
    const results = await Promise.all([
      admin.call('importRoster', { rows }),
      admin.call('importRoster', { rows: rows.toReversed() }),
    ]);
    expect(results.map(({ addedCount }) => addedCount).sort()).toEqual([0, 1200]);
  });

  test('20,000 rows are imported as the preview gave them', async ({ admin }) => {
    const lines = buildRows(20_000).map((row) => Object.values(row).join(','));
    const { rows } = await previewLines(admin, lines);
    expect(await admin.call('importRoster', { rows })).toMatchObject({ addedCount: 20_000 });
  });

  test('20,001 rows are refused', async ({ admin }) => {
    await expect(admin.call('importRoster', { rows: buildRows(20_001) })).rejects.toThrow('20,000');
  });
});

describe('importing again', () => {
  test('the preview tells new, changed and unchanged rows apart', async ({ admin }) => {
    await admin.call('importRoster', { rows: [ANA, { ...ANA, email: 'ben@example.com' }] });

    const { rows } = await previewLines(admin, [
      'ana@example.com,Ana Ruiz,full',
      'ben@example.com,Ben Okoro,youth',
      'zoe@example.com,Zoë,trial',
    ]);

    expect(rows).toMatchObject([
      { outcome: 'unchanged', notes: [] },
      {
        outcome: 'changed',
        notes: ['Plan changed from Full to Youth', 'Name changed from Ana Ruiz'],
      },
      { outcome: 'new' },
    ]);
  });

  test('an unclaimed member takes the file’s details', async ({ admin, club }) => {
    await club.addUnclaimedMember({ email: ANA.email, name: 'Anna', plan: 'trial' });
    await admin.call('importRoster', { rows: [{ ...ANA, renewsOn: '2027-06-01' }] });
    expect(await claimAccount(club, ANA.email)).toMatchObject({
      displayName: 'Ana Ruiz',
      membership: { plan: 'full', status: 'active', renewsOn: '2027-06-01' },
    });
  });

  test('a changed membership is logged', async ({ admin, club }) => {
    await club.addUnclaimedMember({ ...ANA, plan: 'trial' });
    await admin.call('importRoster', { rows: [ANA] });
    expect((await admin.call('listAdminLog')).entries).toMatchObject([
      { description: 'Imported a member list: 0 new, 1 changed' },
      { description: 'Plan changed from Trial to Full by an import', memberName: 'Ana Ruiz' },
    ]);
  });

  test('a row without a date keeps the renewal date', async ({ admin, club }) => {
    await club.addUnclaimedMember({ ...ANA, plan: 'youth', renewsOn: '2027-06-01' });
    await admin.call('importRoster', { rows: [ANA] });
    expect((await findMember(admin, ANA.email)).membership.renewsOn).toBe('2027-06-01');
  });

  test('a member who has claimed is not changed', async ({ admin, club }) => {
    await club.addUser({ ...ANA, plan: 'trial' });
    const before = await findMember(admin, ANA.email);
    await admin.call('importRoster', { rows: [{ ...ANA, name: 'Mia', renewsOn: '2027-06-01' }] });
    expect(await findMember(admin, ANA.email)).toEqual(before);
  });

  test.for(['pastDue', 'paused', 'cancelled', 'expired'] as const)(
    'an unclaimed member who is %s is not reactivated',
    async (status, { admin, club }) => {
      const { id } = await club.addUnclaimedMember({ ...ANA, plan: 'youth' });
      await club.db
        .updateTable('memberships')
        .set({ status })
        .where('member_id', '=', id)
        .execute();
      await admin.call('importRoster', { rows: [ANA] });
      expect((await findMember(admin, ANA.email)).membership.status).toBe(status);
    },
  );

  test('a member who is missing from the file stays', async ({ admin, club }) => {
    const { id, email } = await club.addUnclaimedMember();
    await admin.call('importRoster', { rows: [ANA] });
    expect(await findMember(admin, email)).toMatchObject({ id });
  });

  test('a row corrected to youth does not lend its name to the parent', async ({ admin, club }) => {
    await admin.call('importRoster', { rows: [ANA] });
    await admin.call('importRoster', { rows: [{ ...ANA, plan: 'youth' }] });
    expect(JSON.stringify(await claimAccount(club, ANA.email))).not.toContain('Ana Ruiz');
  });

  test('an address that has no membership gets one', async ({ admin, club }) => {
    await club.addUnclaimedMember({ ...ANA, plan: null });
    await admin.call('importRoster', { rows: [ANA] });
    expect(await findMember(admin, ANA.email)).toMatchObject({ membership: { status: 'active' } });
  });

  test('the club’s own export changes nobody', async ({ admin, club }) => {
    await club.addUnclaimedMember({ name: 'Zoë "Zo" O’Neil, Jr.', renewsOn: '2027-04-02' });
    const { content } = await admin.call('exportMembers');
    const { rows } = await admin.call('previewRoster', encodeFile(content));
    expect(rows.map(({ outcome }) => outcome)).toEqual(['unchanged', 'unchanged', 'unchanged']);
  });
});

describe('someone who deleted their account', () => {
  test.beforeEach(async ({ club }) => {
    await (await club.addUser(ANA)).call('deleteAccount');
  });

  test('is left out of the preview', async ({ admin }) => {
    expect(await previewLines(admin, ['ana@example.com,Ana Ruiz,full'])).toMatchObject({
      rows: [],
      problems: [{ line: 2, message: expect.stringContaining('deleted their account') }],
      erasedCount: 1,
    });
  });

  test('is left out of an import that was previewed earlier', async ({ admin }) => {
    await admin.call('importRoster', { rows: [ANA] });
    expect(await findMember(admin, ANA.email)).toBeUndefined();
  });

  test('is added when the admin says so', async ({ admin }) => {
    const answers = { includeErased: true };
    const { rows } = await previewLines(admin, ['ana@example.com,Ana Ruiz,full'], answers);
    await admin.call('importRoster', { rows, ...answers });
    expect(await findMember(admin, ANA.email)).toMatchObject({ isClaimed: false });
  });
});

describe('renewal dates that have passed', () => {
  const lines = [
    'ana@example.com,Ana,full,2027-01-15',
    'ben@example.com,Ben,full,2027-03-01',
    'kim@example.com,Kim,full,2027-03-02',
    'pat@example.com,Mia,youth,2027-01-15',
  ];

  test('make nobody due while no plan has a price', async ({ admin }) => {
    expect(await previewLines(admin, lines)).toMatchObject({ dueCount: 0 });
  });

  test('are counted on the plans that have a price', async ({ admin, club }) => {
    await club.db
      .insertInto('prices')
      .values({ plan: 'full', amount: 2500, period_months: 1 })
      .execute();
    expect(await previewLines(admin, lines)).toMatchObject({ dueCount: 2 });
  });
});
