import { expect } from 'vitest';
import { seedEmptyDemoDatabase } from '../dev/demo-database';
import { DEMO_EMAILS } from '../dev/demo/people';
import { createSession } from '../src/features/accounts/sessions';
import { test } from './support/fixtures';
import { createTestClient } from './support/test-client';

async function signInDemoMember(club) {
  const { id } = await club.db
    .selectFrom('members')
    .select('id')
    .where('email', '=', DEMO_EMAILS.member)
    .executeTakeFirstOrThrow();
  return createTestClient(club.url, await createSession(club.getContext(), id));
}

test.for([
  ['Monday at midnight', '2027-03-01T00:00:00-05:00'],
  ['Tuesday evening of a leap day', '2028-02-29T18:30:00-05:00'],
  ['Wednesday noon on a 31st', '2027-03-31T12:00:00-04:00'],
  ['Thursday morning', '2027-07-15T06:15:00-04:00'],
  ['Friday in the last minute of the year', '2027-12-31T23:59:00-05:00'],
  ['Saturday night before the clocks go back', '2027-11-06T22:00:00-04:00'],
  ['Sunday as the clocks go forward', '2027-03-14T03:00:00-04:00'],
])('a demo seeded on %s gives the member booked practices', async ([, instant], { club }) => {
  club.clock.set(instant);

  await seedEmptyDemoDatabase(club.getContext());

  const member = await signInDemoMember(club);
  expect((await member.call('home')).bookedPractices).not.toEqual([]);
});

test('a restart keeps what was entered in the demo', async ({ club }) => {
  await seedEmptyDemoDatabase(club.getContext());
  const member = await signInDemoMember(club);
  await member.call('updateProfile', { displayName: 'Renamed' });

  await seedEmptyDemoDatabase(club.getContext());

  expect(await member.call('me')).toMatchObject({ displayName: 'Renamed' });
});
