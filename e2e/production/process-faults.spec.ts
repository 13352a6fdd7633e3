import { once } from 'node:events';
import { connect } from 'node:net';
import { expect } from '@playwright/test';
import { test } from './fixtures';

function isAcceptingRequests(server) {
  return fetch(`${server.url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

test.describe('SIGKILL', () => {
  const CAPACITY = 50;

  /** Starts a rush of 150 members, and kills the server at the tenth acknowledged booking. */
  async function killDuringRush({ deployment, records }) {
    const server = await deployment.startServer();
    const practiceId = await records.addPractice({ capacity: CAPACITY });
    const users = await records.addUsers(150);
    const acknowledgedIds = [];

    const outcomes = await Promise.allSettled(
      users.map(async (user) => {
        await server.call(user, 'book', { practiceId, athleteId: user.athleteId });
        acknowledgedIds.push(user.athleteId);
        if (acknowledgedIds.length === 10) await server.stop('SIGKILL');
      }),
    );

    expect(outcomes.map(({ reason }) => reason?.code)).toContain('offline');
    return { practiceId, users, acknowledgedIds };
  }

  test('during a rush loses no acknowledged booking', async ({ deployment, records }) => {
    const { practiceId, acknowledgedIds } = await killDuringRush({ deployment, records });

    expect(await records.listBookedAthleteIds(practiceId)).toEqual(
      expect.arrayContaining(acknowledgedIds),
    );
  });

  test('during a rush overbooks nothing when everyone retries', async ({ deployment, records }) => {
    const { practiceId, users } = await killDuringRush({ deployment, records });

    const server = await deployment.startServer();
    await Promise.allSettled(
      users.map((user) => server.call(user, 'book', { practiceId, athleteId: user.athleteId })),
    );

    expect(await records.listBookedAthleteIds(practiceId)).toHaveLength(CAPACITY);
  });

  test('during a job leaves the job to the next server', async ({ deployment, records }) => {
    const { smtp } = deployment;
    const server = await deployment.startServer();
    smtp.pause();
    await records.enqueueMail(await records.addUser());
    await expect.poll(smtp.countWaitingClients).toBe(1);

    await server.stop('SIGKILL');
    smtp.resume();
    await deployment.startServer();

    await expect.poll(() => smtp.mails).toHaveLength(1);
  });
});

test.describe('SIGTERM', () => {
  test('finishes a request in flight', async ({ deployment, records }) => {
    const server = await deployment.startServer();
    const user = await records.addUser();
    const practiceId = await records.addPractice();
    const unlockPractice = await records.lockPractice(practiceId);
    const booking = server.call(user, 'book', { practiceId, athleteId: user.athleteId });
    await expect.poll(records.countBlockedQueries).toBe(1);

    const exitCode = server.stop('SIGTERM');
    await expect.poll(() => isAcceptingRequests(server)).toBe(false);
    await unlockPractice();

    await booking;
    expect(await records.listBookedAthleteIds(practiceId)).toEqual([user.athleteId]);
    expect(await exitCode).toBe(0);
  });

  test('finishes a job in flight', async ({ deployment, records }) => {
    const { smtp } = deployment;
    const server = await deployment.startServer();
    smtp.pause();
    await records.enqueueMail(await records.addUser());
    await expect.poll(smtp.countWaitingClients).toBe(1);

    const exitCode = server.stop('SIGTERM');
    await expect.poll(() => isAcceptingRequests(server)).toBe(false);
    smtp.resume();

    expect(await exitCode).toBe(0);
    expect(smtp.mails).toHaveLength(1);
  });

  test('does not wait for a connection that sends no request', async ({ deployment }) => {
    const server = await deployment.startServer();
    const { hostname, port } = new URL(server.url);
    await once(connect(Number(port), hostname), 'connect');
    // Connections are accepted in order, so this response proves that the first one was accepted.
    await server.call(null, 'getClub');

    expect(await server.stop('SIGTERM')).toBe(0);
  });
});
