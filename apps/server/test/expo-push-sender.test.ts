import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { ACCESS_TOKEN, startExpoPushServer } from './support/expo-push-server';

// The SDK reads its address once, at import, so no other test file may import the adapter.
const expo = await startExpoPushServer();
vi.stubEnv('EXPO_BASE_URL', expo.url);
const { createExpoPushSender } = await import('../integrations/expo-push-sender');
vi.unstubAllEnvs();

const VARIABLES = { EXPO_ACCESS_TOKEN: ACCESS_TOKEN };
const TOKEN = 'ExponentPushToken[phone]';
const MESSAGE = {
  to: TOKEN,
  title: 'Practice cancelled',
  body: 'Thu 6:00 PM track session',
  data: { noticeId: 'notice', path: '/practices/practice', practiceId: 'practice' },
  expiresAt: new Date('2027-03-04T23:00:00Z'),
};

const sender = createExpoPushSender(VARIABLES);

beforeEach(expo.resetState);
afterAll(expo.stop);

test('push is off without an access token', () => {
  expect(createExpoPushSender({})).toBeNull();
});

test('a message is sent with its expiration in epoch seconds', async () => {
  await sender.send([MESSAGE]);
  const { to, title, body, data } = MESSAGE;
  expect(expo.state.batches).toMatchObject([[{ to, title, body, data, expiration: 1804201200 }]]);
});

test('a failed request defers only its own 100 messages', async () => {
  expo.state.faults = [503];
  const tickets = await sender.send(Array(150).fill(MESSAGE));
  expect(tickets.map((ticket) => ticket.status)).toEqual([
    ...Array(100).fill('deferred'),
    ...Array(50).fill('accepted'),
  ]);
});

test('a long text is shortened to fit the size limit', async () => {
  const tickets = await sender.send([{ ...MESSAGE, body: '🏃'.repeat(2000) }]);
  expect(tickets).toEqual([{ status: 'accepted', receiptId: TOKEN }]);
});

test.for([
  ['DeviceNotRegistered', 'unregistered'],
  ['MessageRateExceeded', 'deferred'],
  ['InvalidCredentials', 'rejected'],
])('a ticket with %s is %s, and omits the token', async ([reason, status]) => {
  expo.state.ticketErrors[TOKEN] = reason;
  expect(await sender.send([MESSAGE])).toEqual([{ status, reason }]);
});

test.for([
  [500, 'deferred'],
  ['disconnect', 'deferred'],
  [401, 'rejected'],
])('the fault %s leaves a message %s', async ([fault, status]) => {
  expo.state.faults = [fault];
  expect(await sender.send([MESSAGE])).toMatchObject([{ status }]);
});

test('a rate-limited request is repeated', async () => {
  expo.state.faults = [429];
  expect(await sender.send([MESSAGE])).toMatchObject([{ status: 'accepted' }]);
});

test('a request without a response times out', async () => {
  expo.state.faults = ['hang'];
  const tickets = await createExpoPushSender(VARIABLES, 50).send([MESSAGE]);
  expect(tickets).toMatchObject([{ status: 'deferred' }]);
});

test('receipts give each final outcome that is ready', async () => {
  expo.state.receipts = { first: null, second: 'DeviceNotRegistered' };
  const receipts = await sender.getReceipts(['first', 'second', 'third']);
  expect(Object.fromEntries(receipts)).toEqual({
    first: { status: 'delivered' },
    second: { status: 'unregistered', reason: 'DeviceNotRegistered' },
  });
});

test('fetching receipts rejects during an outage', async () => {
  expo.state.faults = [503];
  await expect(sender.getReceipts(['first'])).rejects.toMatchObject({ statusCode: 503 });
});
