import { describe, expect } from 'vitest';
import { purgeSignInsJob } from '../../src/features/accounts/purge-sign-ins-job';
import { hashCode } from '../../src/features/accounts/sign-in-attempts';
import { initializeClub } from '../../src/features/club/initialize-club';
import { test } from '../support/fixtures';
import { createTestClient } from '../support/test-client';

const email = 'user@example.com';

async function requestCode(club, address = email) {
  await club.signedOut.call('requestCode', { email: address });
  return club.readCode(address);
}

function verifyCode(club, code, address = email) {
  return club.signedOut.call('verifyCode', { email: address, code });
}

async function signIn(club, address = email) {
  const { token } = await verifyCode(club, await requestCode(club, address), address);
  return createTestClient(club.url, token);
}

function getWrongCode(code) {
  return code === '000000' ? '111111' : '000000';
}

/** Requests a code as a reverse proxy would forward it from `ip`. */
async function requestCodeFrom(club, ip, address = email) {
  const response = await fetch(`${club.url}/api/requestCode`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': ip },
    body: JSON.stringify({ email: address }),
  });
  return { status: response.status, ...(await response.json()).error };
}

async function requestSpacedCodes(club, ip, count) {
  for (let index = 0; index < count; index++) {
    expect(await requestCodeFrom(club, ip)).toEqual({ status: 200 });
    club.clock.advance({ minutes: 10 });
  }
}

describe('claiming', () => {
  test('matches the address whatever its case and surrounding spaces', async ({ club }) => {
    await club.addUnclaimedMember();
    await club.signedOut.call('requestCode', { email: '  USER@Example.com\u200b ' });
    expect(club.mailer.sent).toMatchObject([{ to: email }]);
  });

  test('refuses an unknown address without sending mail', async ({ club }) => {
    await expect(requestCode(club)).rejects.toThrow(
      "This email isn't on the club list — use the email you gave the club or contact a coach.",
    );
    expect(club.mailer.sent).toEqual([]);
  });

  test('creates no user until the code is verified', async ({ club }) => {
    await club.addUnclaimedMember();
    await requestCode(club);
    expect(await club.db.selectFrom('users').select('id').execute()).toEqual([]);
  });

  test('signs a claimed address in to the same account', async ({ club }) => {
    const { id } = await club.addUnclaimedMember();
    await (await signIn(club)).call('updateProfile', { displayName: 'Sam' });
    expect(await (await signIn(club)).call('me')).toMatchObject({
      id,
      displayName: 'Sam',
      hasChosenName: true,
    });
  });

  test('never gives the adult the name on a youth row', async ({ club }) => {
    await club.addUnclaimedMember({ name: 'Ben Okoro', plan: 'youth' });
    expect(JSON.stringify(await (await signIn(club)).call('me'))).not.toContain('Ben Okoro');
  });

  test('keeps the roster name for coaches when a display name is chosen', async ({ club }) => {
    await club.addUnclaimedMember({ name: 'Sam Rivera' });
    const user = await signIn(club);
    await user.call('updateProfile', { displayName: 'Speedy' });
    expect((await user.call('me')).athletes).toMatchObject([{ name: 'Sam Rivera' }]);
  });

  test('makes ADMIN_EMAIL an admin and a coach', async ({ club }) => {
    const admin = await signIn(club, club.settings.adminEmail);
    expect((await admin.call('me')).permissions).toMatchObject({ admin: true, coach: true });
  });

  test('drops a mistyped ADMIN_EMAIL once it is corrected', async ({ club }) => {
    const mistypedEmail = club.settings.adminEmail;
    club.settings.adminEmail = 'corrected@example.com';
    await initializeClub(club.getContext());
    await expect(requestCode(club, mistypedEmail)).rejects.toMatchObject({ code: 'notOnRoster' });
  });

  test('ignores a new ADMIN_EMAIL once an admin has claimed', async ({ club }) => {
    await signIn(club, club.settings.adminEmail);
    club.settings.adminEmail = 'other@example.com';
    await initializeClub(club.getContext());
    await expect(requestCode(club, 'other@example.com')).rejects.toMatchObject({
      code: 'notOnRoster',
    });
  });
});

describe('a code', () => {
  test.beforeEach(({ club }) => club.addUnclaimedMember());

  test('is not stored in clear text', async ({ club }) => {
    const code = await requestCode(club);
    const stored = await club.db.selectFrom('sign_in_codes').select('code_hash').executeTakeFirst();
    expect(stored.code_hash).not.toContain(code);
  });

  test('can start with zeros and be typed with a space', async ({ club }) => {
    await requestCode(club);
    await club.db
      .updateTable('sign_in_codes')
      .set({ code_hash: hashCode(club.settings, email, '004217') })
      .execute();
    await expect(verifyCode(club, '004 217')).resolves.toHaveProperty('token');
  });

  test('works once, also when sent twice at once', async ({ club }) => {
    const code = await requestCode(club);
    const results = await Promise.allSettled([verifyCode(club, code), verifyCode(club, code)]);
    expect(results.map((result) => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('expires after ten minutes', async ({ club }) => {
    const code = await requestCode(club);
    club.clock.advance({ minutes: 10 });
    await expect(verifyCode(club, code)).rejects.toThrow('That code no longer works');
  });

  test('stays valid when another is requested', async ({ club }) => {
    const firstCode = await requestCode(club);
    await requestCode(club);
    await expect(verifyCode(club, firstCode)).resolves.toHaveProperty('token');
  });

  test('survives four wrong guesses', async ({ club }) => {
    const code = await requestCode(club);
    await Promise.allSettled(Array.from({ length: 4 }, () => verifyCode(club, getWrongCode(code))));
    await expect(verifyCode(club, code)).resolves.toHaveProperty('token');
  });

  test('is void after five wrong guesses sent at once', async ({ club }) => {
    const code = await requestCode(club);
    await Promise.allSettled(Array.from({ length: 5 }, () => verifyCode(club, getWrongCode(code))));
    await expect(verifyCode(club, code)).rejects.toMatchObject({ code: 'wrongCode' });
  });
});

describe('rate limits', () => {
  test.beforeEach(({ club }) => club.addUnclaimedMember());

  test('an address gets three codes a minute', async ({ club }) => {
    const responses = await Promise.all(
      [1, 2, 3, 4].map((host) => requestCodeFrom(club, `203.0.113.${host}`)),
    );
    expect(responses.filter(({ status }) => status !== 200)).toEqual([
      { status: 429, code: 'rateLimited', message: 'Too many attempts, wait a minute' },
    ]);
  });

  test('one network gets twelve codes a day for an address, and is told the real wait', async ({
    club,
  }) => {
    await requestSpacedCodes(club, '203.0.113.1', 12);
    expect(await requestCodeFrom(club, '203.0.113.1')).toMatchObject({
      message: 'Too many attempts, wait 22 hours',
    });
  });

  test('one network cannot lock an address out', async ({ club }) => {
    await requestSpacedCodes(club, '203.0.113.1', 12);
    expect(await requestCodeFrom(club, '203.0.113.2')).toEqual({ status: 200 });
  });

  test('the addresses of an IPv6 /64 are one network', async ({ club }) => {
    await requestSpacedCodes(club, '2001:db8::1', 12);
    expect(await requestCodeFrom(club, '2001:db8::2')).toMatchObject({ status: 429 });
  });

  test('a client cannot choose its network by prefixing X-Forwarded-For', async ({ club }) => {
    await requestSpacedCodes(club, '203.0.113.1', 12);
    expect(await requestCodeFrom(club, '198.51.100.7, 203.0.113.1')).toMatchObject({ status: 429 });
  });

  test('an address gets 36 codes a day', async ({ club }) => {
    for (const host of [1, 2, 3]) await requestSpacedCodes(club, `203.0.113.${host}`, 12);
    expect(await requestCodeFrom(club, '203.0.113.4')).toMatchObject({ status: 429 });
  });

  test('sixty members on one network all sign in', async ({ club }) => {
    const addresses = Array.from({ length: 60 }, (_, index) => `wifi${index}@example.com`);
    for (const address of addresses) await club.addUnclaimedMember({ email: address });
    await expect(
      Promise.all(addresses.map((address) => signIn(club, address))),
    ).resolves.toHaveLength(60);
  });

  test('a network that tries many unknown addresses is stopped', async ({ club }) => {
    for (let index = 0; index < 90; index++)
      await requestCodeFrom(club, '203.0.113.1', `unknown${index}@example.com`);
    expect(await requestCodeFrom(club, '203.0.113.1')).toMatchObject({ status: 429 });
  });

  test('a mail outage does not use up the limit', async ({ club }) => {
    club.mailer.failure = new Error('ECONNREFUSED');
    for (let index = 0; index < 4; index++) {
      await expect(requestCode(club)).rejects.toMatchObject({ status: 503 });
    }
  });
});

describe('a session', () => {
  test('lasts 90 days from its last use', async ({ club }) => {
    const user = await club.addUser();
    club.clock.advance({ days: 89 });
    await user.call('me');
    club.clock.advance({ days: 89 });
    await expect(user.call('me')).resolves.toMatchObject({ id: user.id });
  });

  test('expires after 90 unused days', async ({ club }) => {
    const user = await club.addUser();
    club.clock.advance({ days: 90, minutes: 1 });
    await expect(user.call('me')).rejects.toMatchObject({ status: 401 });
  });

  test('is revoked by signing out', async ({ club }) => {
    const user = await club.addUser();
    await user.call('signOut');
    await expect(user.call('me')).rejects.toMatchObject({ status: 401 });
  });

  test('needs a valid signature', async ({ club }) => {
    const [header, payload] = (await club.addUser()).token.split('.');
    const otherSignature = (await club.addUser()).token.split('.')[2];
    const client = createTestClient(club.url, `${header}.${payload}.${otherSignature}`);
    await expect(client.call('me')).rejects.toMatchObject({ status: 401 });
  });

  test('loses coach powers as soon as the coach is suspended', async ({ club }) => {
    const coach = await club.addUser({ role: 'coach' });
    await club.suspendUser(coach);
    await expect(coach.call('listLaterPractices')).rejects.toMatchObject({ status: 403 });
  });

  test('is purged once expired, while live ones stay', async ({ club }) => {
    await club.addUser();
    club.clock.advance({ days: 91 });
    const activeUser = await club.addUser();
    await purgeSignInsJob.run(club.getContext());
    expect(await club.db.selectFrom('sessions').select('user_id').execute()).toEqual([
      { user_id: activeUser.id },
    ]);
  });
});
