import Papa from 'papaparse';
import { describe, expect } from 'vitest';
import { test } from '../support/fixtures';

const CHILD = { name: 'Mia Lund', birthDate: '2016-05-04', emergencyPhone: '212 555 0100' };

function addAthlete(guardian, fields = {}) {
  return guardian.call('addAthlete', { ...CHILD, consentVersion: '1', ...fields });
}

async function listChildren(guardian) {
  return (await guardian.call('getFamily')).children;
}

async function arrangeFamily(club) {
  const guardian = await club.addUser({ name: 'Robin Lund', plan: 'youth' });
  const athleteId = await club.addChild(guardian);
  const practiceId = await club.addPractice({ program: 'youth' });
  const admin = await club.addUser({ role: 'admin' });
  return { guardian, athleteId, practiceId, admin };
}

describe('addAthlete', () => {
  test('records the consent with its version and time', async ({ club }) => {
    const guardian = await club.addUser();
    const { id } = await addAthlete(guardian);
    const consents = await club.db
      .selectFrom('consents')
      .select(['athlete_id', 'guardian_id', 'text_version', 'accepted_at'])
      .execute();
    expect(consents).toEqual([
      {
        athlete_id: id,
        guardian_id: guardian.id,
        text_version: 1,
        accepted_at: club.clock.getNow(),
      },
    ]);
  });

  test('keeps a name and a phone number as typed, in any script', async ({ club }) => {
    const guardian = await club.addUser();
    const fields = { name: 'ليلى O’Neil-李', emergencyPhone: '+٢٠ ١٠ ١٢٣٤ ٥٦٧٨' };
    await addAthlete(guardian, fields);
    expect(await listChildren(guardian)).toMatchObject([{ ...CHILD, ...fields }]);
  });

  test.for([
    ['consentVersion', undefined],
    ['consentVersion', ''],
    ['birthDate', '2027-03-02'],
    ['birthDate', '2009-03-01'],
    ['emergencyPhone', ''],
    ['emergencyPhone', 'ask me'],
  ])('refuses %s %j', async ([field, value], { club }) => {
    await expect(addAthlete(await club.addUser(), { [field]: value })).rejects.toMatchObject({
      fields: { [field]: expect.any(String) },
    });
  });

  test('saves nothing if the consent text is not the current one', async ({ club }) => {
    const guardian = await club.addUser();
    const adding = addAthlete(guardian, { consentVersion: '2' });
    await expect(adding).rejects.toMatchObject({ code: 'consentOutdated' });
    expect(await listChildren(guardian)).toEqual([]);
  });

  test('returns the same child for overlapping retries', async ({ club }) => {
    const guardian = await club.addUser();
    const outputs = await Promise.all([1, 2, 3].map(() => addAthlete(guardian)));
    expect(new Set(outputs.map(({ id }) => id)).size).toBe(1);
  });
});

describe('the database', () => {
  test('refuses a youth athlete without consent', async ({ club }) => {
    const inserting = club.db
      .insertInto('athletes')
      .values({ kind: 'youth', name: 'Mia', birth_date: '2016-05-04', emergency_phone: '5550100' })
      .execute();
    await expect(inserting).rejects.toThrow('has no consent');
  });

  test('refuses to delete an active child’s last consent', async ({ club }) => {
    await arrangeFamily(club);
    await expect(club.db.deleteFrom('consents').execute()).rejects.toThrow('has no consent');
  });

  test('refuses to reactivate a child whose consent was withdrawn', async ({ club }) => {
    const { guardian, athleteId } = await arrangeFamily(club);
    await guardian.call('withdrawConsent', { athleteId });
    const activating = club.db.updateTable('athletes').set({ active: true }).execute();
    await expect(activating).rejects.toThrow('has no consent');
  });
});

describe('editing', () => {
  test('a child who has turned 18 can still be edited', async ({ club }) => {
    const guardian = await club.addUser();
    const fields = { ...CHILD, birthDate: '2009-01-15' };
    const athleteId = await club.addChild(guardian, fields);
    await guardian.call('updateAthlete', { athleteId, ...fields, name: 'Mia Berg' });
    expect(await listChildren(guardian)).toMatchObject([{ name: 'Mia Berg' }]);
  });

  test('a birth date cannot be changed to an adult’s', async ({ club }) => {
    const { guardian, athleteId } = await arrangeFamily(club);
    const input = { athleteId, ...CHILD, birthDate: '1990-01-01' };
    await expect(guardian.call('updateAthlete', input)).rejects.toThrow('under 18');
  });

  test('an adult cannot change their own roster name as if it were a child’s', async ({ club }) => {
    const user = await club.addUser();
    const updating = user.call('updateAthlete', { athleteId: user.athleteId, ...CHILD });
    await expect(updating).rejects.toMatchObject({ code: 'notFound' });
  });

  test.for([
    ['212 555 0199 (Sam)', '212 555 0199 (Sam)'],
    ['', null],
  ])('an adult’s emergency phone %j is stored as %j', async ([typed, expected], { club }) => {
    const user = await club.addUser({ emergencyPhone: '212 555 0100' });
    await user.call('setEmergencyPhone', { emergencyPhone: typed });
    expect((await user.call('me')).athletes[0].emergencyPhone).toBe(expected);
  });
});

describe('withdrawing consent', () => {
  test('makes the child inactive', async ({ club }) => {
    const { guardian, athleteId } = await arrangeFamily(club);
    await guardian.call('withdrawConsent', { athleteId });
    expect((await guardian.call('me')).athletes[1]).toMatchObject({ id: athleteId, active: false });
  });

  test('frees future bookings', async ({ club }) => {
    const { guardian, athleteId, practiceId } = await arrangeFamily(club);
    await guardian.call('book', { practiceId, athleteId });
    await guardian.call('withdrawConsent', { athleteId });
    expect((await guardian.call('getPractice', { practiceId })).spotsLeft).toBe(20);
  });

  test('hides the child’s history from coaches', async ({ club }) => {
    const { guardian, athleteId, admin } = await arrangeFamily(club);
    await guardian.call('withdrawConsent', { athleteId });
    const reading = admin.call('athleteHistory', { athleteId });
    await expect(reading).rejects.toMatchObject({ code: 'notFound' });
  });

  test('is undone by giving consent again', async ({ club }) => {
    const { guardian, athleteId, practiceId } = await arrangeFamily(club);
    await guardian.call('withdrawConsent', { athleteId });
    await guardian.call('giveConsent', { athleteId, consentVersion: '1' });
    await expect(guardian.call('book', { practiceId, athleteId })).resolves.toEqual({});
  });
});

describe('a new consent text', () => {
  async function arrangeNewText(club) {
    const family = await arrangeFamily(club);
    await family.admin.call('publishConsentText', { body: 'Photos may be taken.' });
    return family;
  }

  test('is shown to the guardian, whose consent is outdated', async ({ club }) => {
    const { guardian } = await arrangeNewText(club);
    expect(await guardian.call('getFamily')).toMatchObject({
      consentText: { version: '2', body: 'Photos may be taken.' },
      children: [{ consent: { status: 'outdated', version: '1', acceptedOn: '2027-03-01' } }],
    });
  });

  test('must be accepted before the next booking', async ({ club }) => {
    const { guardian, athleteId, practiceId } = await arrangeNewText(club);
    const bookChild = () => guardian.call('book', { practiceId, athleteId });
    await expect(bookChild()).rejects.toMatchObject({ code: 'consentRequired' });
    await guardian.call('giveConsent', { athleteId, consentVersion: '2' });
    await expect(bookChild()).resolves.toEqual({});
  });

  test('keeps the earlier versions', async ({ club }) => {
    const { admin } = await arrangeNewText(club);
    expect((await admin.call('listConsentTexts')).texts).toMatchObject([
      { version: '2', childCount: 0 },
      { version: '1', childCount: 1 },
    ]);
  });

  test('makes no version if it is unchanged', async ({ club }) => {
    const { admin } = await arrangeNewText(club);
    const output = await admin.call('publishConsentText', { body: 'Photos may be taken.' });
    expect(output).toEqual({ version: '2' });
  });

  test('gets its own version when another is published at once', async ({ club }) => {
    const admin = await club.addUser({ role: 'admin' });
    const outputs = await Promise.all(
      ['One', 'Two'].map((body) => admin.call('publishConsentText', { body })),
    );
    expect(outputs.map(({ version }) => version).sort()).toEqual(['2', '3']);
  });
});

test('the consent export shows when each consent was given and withdrawn', async ({ club }) => {
  const { guardian, athleteId, admin } = await arrangeFamily(club);
  club.clock.advance({ days: 1 });
  await guardian.call('withdrawConsent', { athleteId });

  const { content } = await admin.call('exportConsents');

  expect(Papa.parse(content, { header: true, skipEmptyLines: true }).data).toMatchObject([
    {
      Athlete: 'Mia Lund',
      Guardian: 'Robin Lund',
      Version: '1',
      'Accepted at': '2027-03-01T14:00:00.000Z',
      'Withdrawn at': '2027-03-02T14:00:00.000Z',
    },
  ]);
});

test('a deleted child leaves attendance without a name', async ({ club }) => {
  const { guardian, athleteId, practiceId, admin } = await arrangeFamily(club);
  club.clock.set('2027-03-09T23:00:00Z');
  await admin.call('checkIn', {
    practiceId,
    athleteId,
    attended: true,
    at: '2027-03-09T23:00:00Z',
  });

  await guardian.call('deleteAthlete', { athleteId });

  const report = await admin.call('getAttendanceReport', { from: '2027-03-09', to: '2027-03-09' });
  expect(report.athletes).toMatchObject([{ name: 'Former member', attendedCount: 1 }]);
});
