import { ApiError, createOfflineError } from '@runclub/contract/errors';
import { Outbox } from '../src/features/attendance/outbox';
import { createOutboxStore } from '../src/features/attendance/outbox-store';
import { createMemoryDevice } from './support/memory-device';

/** A mark for the athlete whose id is `index`, tapped `index` milliseconds after the epoch. */
function createMark(index: number) {
  const at = new Date(index).toISOString();
  return {
    name: 'checkIn',
    input: { practiceId: 'practice', athleteId: index, attended: true, at },
  };
}

function createError(status: number) {
  return new ApiError(status, { code: 'scripted', message: `Status ${status}` });
}

function createOfflineSender() {
  return jest.fn().mockRejectedValue(createOfflineError());
}

async function startOutbox({
  storage = createMemoryDevice().storage,
  accountId = 'coach',
  send = jest.fn(),
} = {}) {
  const onStorageError = jest.fn();
  const store = createOutboxStore(storage, accountId, onStorageError);
  const outbox = new Outbox({ store, send, onRefusal: jest.fn(), onDrained: jest.fn() });
  await outbox.resume();
  const listSentIds = () => send.mock.calls.map(([change]) => change.input.athleteId);
  return { outbox, storage, send, onStorageError, listSentIds };
}

afterEach(() => jest.clearAllTimers());

test('a change is stored before it is sent', async () => {
  const { outbox, storage, send } = await startOutbox();
  send.mockImplementation(() => storage.items.size);

  await outbox.add(createMark(1));

  expect(send).toHaveReturnedWith(1);
});

test('an acknowledged change is removed from storage', async () => {
  const { outbox, storage } = await startOutbox();

  await outbox.add(createMark(1));

  expect(storage.items.size).toBe(0);
});

test('a change waits for the one before it', async () => {
  const { outbox, send, listSentIds } = await startOutbox();
  send.mockRejectedValueOnce(createOfflineError());

  await Promise.all([outbox.add(createMark(1)), outbox.add(createMark(2))]);
  await outbox.resume();

  expect(listSentIds()).toEqual([1, 1, 2]);
});

test('changes behind a request that hangs survive a restart', async () => {
  const { outbox, storage } = await startOutbox({ send: jest.fn(() => new Promise(() => {})) });
  void outbox.add(createMark(1));
  await jest.advanceTimersByTimeAsync(0);
  void outbox.add(createMark(2));
  await jest.advanceTimersByTimeAsync(0);

  const restarted = await startOutbox({ storage });

  expect(restarted.listSentIds()).toEqual([1, 2]);
});

test.each([0, 429, 500, 503])('status %d is retried at growing intervals', async (status) => {
  const { outbox, send } = await startOutbox();
  const startMs = Date.now();
  const attemptSeconds = [];
  send.mockImplementation(() => {
    attemptSeconds.push((Date.now() - startMs) / 1000);
    throw createError(status);
  });

  await outbox.add(createMark(1));
  await jest.advanceTimersByTimeAsync(25_000);

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 23]);
});

test('after status 401 the change is sent at the next sign-in', async () => {
  const { outbox, storage } = await startOutbox({
    send: jest.fn().mockRejectedValue(createError(401)),
  });
  await outbox.add(createMark(1));

  const nextSession = await startOutbox({ storage });

  expect(nextSession.listSentIds()).toEqual([1]);
});

test('another account on the same device sends nothing', async () => {
  const { outbox, storage } = await startOutbox({ send: createOfflineSender() });
  await outbox.add(createMark(1));

  const otherAccount = await startOutbox({ storage, accountId: 'other-coach' });

  expect(otherAccount.listSentIds()).toEqual([]);
});

test('a refusal does not block the next change', async () => {
  const { outbox, send, listSentIds } = await startOutbox();
  send.mockRejectedValueOnce(createError(409));

  await Promise.all([outbox.add(createMark(1)), outbox.add(createMark(2))]);

  expect(listSentIds()).toEqual([1, 2]);
});

test('a refusal is still listed after a restart', async () => {
  const { outbox, storage } = await startOutbox({
    send: jest.fn().mockRejectedValue(createError(409)),
  });
  await outbox.add(createMark(1));

  const restarted = await startOutbox({ storage });

  expect(restarted.outbox.getItems()).toMatchObject([{ refusalMessage: 'Status 409' }]);
});

test('two browser tabs keep each other’s changes', async () => {
  const { outbox, storage } = await startOutbox({ send: createOfflineSender() });
  const otherTab = await startOutbox({ storage, send: createOfflineSender() });
  await Promise.all([outbox.add(createMark(2)), otherTab.outbox.add(createMark(1))]);

  const restarted = await startOutbox({ storage });

  expect(restarted.listSentIds()).toEqual([1, 2]);
});

test('a change that cannot be stored is reported and still sent', async () => {
  const { outbox, storage, onStorageError, listSentIds } = await startOutbox();
  storage.setItem = () => Promise.reject(new Error('QuotaExceededError'));

  await outbox.add(createMark(1));

  expect(onStorageError).toHaveBeenCalledTimes(1);
  expect(listSentIds()).toEqual([1]);
});

test('clearing removes every stored change', async () => {
  const { outbox, storage } = await startOutbox({ send: createOfflineSender() });
  await outbox.add(createMark(1));

  await outbox.clear();

  expect(storage.items.size).toBe(0);
});
