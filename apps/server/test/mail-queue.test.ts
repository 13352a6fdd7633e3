import { expect } from 'vitest';
import { enqueueJobs, removeMemberJobs } from '../src/jobs/job';
import { sendMailJob } from '../src/jobs/send-mail-job';
import { UndeliverableMailError } from '../src/ports';
import { test } from './support/fixtures';

function enqueueMails(db, users) {
  return enqueueJobs(
    db,
    sendMailJob,
    users.map(({ id }) => ({ memberId: id, subject: 'Hello', text: 'Hello' })),
  );
}

async function deliverMails(club) {
  await club.runQueuedJobs();
  return club.mailer.sent.map((mail) => mail.to);
}

async function failFirstDelivery(club, error) {
  const user = await club.addUser();
  await enqueueMails(club.db, [user]);
  club.mailer.failure = error;
  await club.runQueuedJobs();
  club.mailer.failure = null;
  return user;
}

test('a mail goes out after an outage', async ({ club }) => {
  const user = await failFirstDelivery(club, new Error('ECONNREFUSED'));
  expect(await deliverMails(club)).toEqual([user.email]);
});

test('an undeliverable mail is not retried', async ({ club }) => {
  await failFirstDelivery(club, new UndeliverableMailError('550'));
  expect(await deliverMails(club)).toEqual([]);
});

test('a transaction that rolls back queues nothing', async ({ club }) => {
  const user = await club.addUser();
  const transaction = await club.db.startTransaction().execute();
  await enqueueMails(transaction, [user]);
  await transaction.rollback().execute();
  expect(await deliverMails(club)).toEqual([]);
});

test('removing a member’s jobs leaves those of others', async ({ club }) => {
  const [removed, kept] = [await club.addUser(), await club.addUser()];
  await enqueueMails(club.db, [removed, kept]);
  await removeMemberJobs(club.db, removed.id);
  expect(await deliverMails(club)).toEqual([kept.email]);
});
