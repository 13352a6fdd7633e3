import { expect } from 'vitest';
import { applyTimeZone } from '../../src/features/practices/apply-time-zone';
import { test } from '../support/fixtures';

test('a practice keeps its wall-clock time when the club’s time zone is corrected', async ({
  club,
}) => {
  const user = await club.addUser();
  await club.addPractice({ date: '2027-03-09', time: '18:00' });

  club.settings.timeZone = 'Europe/London';
  await applyTimeZone(club.getContext());

  expect((await user.call('schedule')).practices).toMatchObject([
    { time: '18:00', startsAt: '2027-03-09T18:00:00.000Z' },
  ]);
});
