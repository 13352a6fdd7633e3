import { expect } from '@playwright/test';
import { addDays } from '@runclub/domain/calendar';
import { sql } from 'kysely';
import { test } from './fixtures';

const CHILD = { name: 'Mia Lund', emergencyPhone: '212 555 0100' };

async function readWholeLog(server) {
  await server.stop('SIGTERM');
  return server.getOutput();
}

test('signing in logs nothing', async ({ deployment }) => {
  const server = await deployment.startServer();
  const email = deployment.variables.ADMIN_EMAIL;

  await server.call(null, 'requestCode', { email });
  const attempt = { email, code: deployment.smtp.readCode(email) };
  await server.call(await server.call(null, 'verifyCode', attempt), 'me');
  await expect(server.call(null, 'verifyCode', attempt)).rejects.toThrow('no longer works');

  expect(await readWholeLog(server)).toMatch(/^Listening on .*\n$/);
});

test('a mail outage is logged without the address', async ({ deployment }) => {
  const server = await deployment.startServer();
  const email = deployment.variables.ADMIN_EMAIL;
  await deployment.smtp.stop();

  await expect(server.call(null, 'requestCode', { email })).rejects.toMatchObject({ status: 503 });

  const log = await readWholeLog(server);
  expect(log).toContain('SMTP delivery failed');
  expect(log).not.toContain(email);
});

test('a failed request is logged without its token or its signed URL', async ({
  deployment,
  databaseProxy,
  records,
}) => {
  const server = await deployment.startServer({ DATABASE_URL: databaseProxy.url });
  const user = await records.addUser();
  const feed = await server.call(user, 'getCalendarFeed');
  databaseProxy.disconnect();

  await expect(server.call(user, 'me')).rejects.toMatchObject({ status: 503 });
  expect((await fetch(feed.url)).status).toBe(503);

  const log = await readWholeLog(server);
  const [signature] = /[\w-]{40,}/.exec(feed.url);
  expect(log).toContain('"route":"/api/me"');
  expect(log).not.toContain(user.token);
  expect(log).not.toContain(signature);
});

test('a failed insert is logged without the child’s details', async ({ deployment, records }) => {
  const server = await deployment.startServer();
  const user = await records.addUser();
  const child = { ...CHILD, birthDate: addDays(deployment.getContext().today, -3650) };
  // PostgreSQL quotes the whole row in the error for a violated constraint.
  await sql`alter table athletes add constraint injected_fault check (kind = 'self')`.execute(
    deployment.db,
  );

  await expect(
    server.call(user, 'addAthlete', { ...child, consentVersion: '1' }),
  ).rejects.toMatchObject({ status: 500 });

  const log = await readWholeLog(server);
  expect(log).toContain('injected_fault');
  expect(Object.values(child).filter((detail) => log.includes(detail))).toEqual([]);
});
