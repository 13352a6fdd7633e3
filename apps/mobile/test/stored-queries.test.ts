import { QueryClient } from '@tanstack/react-query';
import { restoreQueries, storeQueries } from '../src/backend/stored-queries';
import { createMemoryDevice } from './support/memory-device';

const TOKEN = 'token-of-the-first-session';
const SCHEDULE_KEY = ['schedule', {}];
const SCHEDULE = { practices: [{ title: 'Track night' }] };

function createQueryClient() {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
}

/** A device that has stored the schedule. */
function arrangeStoredSchedule() {
  const { storage } = createMemoryDevice();
  const queryClient = createQueryClient();
  storeQueries(queryClient, storage, TOKEN);
  queryClient.setQueryData(SCHEDULE_KEY, SCHEDULE);
  return { storage, queryClient };
}

async function restoreSchedule(storage, token: string | null) {
  const queryClient = createQueryClient();
  await restoreQueries(queryClient, storage, token);
  return queryClient.getQueryState(SCHEDULE_KEY);
}

test('a stored query is restored as stale', async () => {
  const { storage } = arrangeStoredSchedule();
  expect(await restoreSchedule(storage, TOKEN)).toMatchObject({
    data: SCHEDULE,
    isInvalidated: true,
  });
});

test('a change to one query rewrites no other', () => {
  const { storage, queryClient } = arrangeStoredSchedule();
  const setItem = jest.spyOn(storage, 'setItem');
  queryClient.setQueryData(['home', {}], { unreadChats: 1 });
  expect(setItem.mock.calls).toEqual([[expect.stringContaining('home'), expect.any(String)]]);
});

test('a function without offlineDays is not stored', () => {
  const { storage, queryClient } = arrangeStoredSchedule();
  queryClient.setQueryData(['wall', {}], { posts: [] });
  expect([...storage.items.keys()]).toEqual([expect.stringContaining('schedule')]);
});

test('a query whose data is cleared leaves the storage', () => {
  const { storage, queryClient } = arrangeStoredSchedule();
  queryClient.getQueryCache().find({ queryKey: SCHEDULE_KEY }).setState({ data: undefined });
  expect(storage.items.size).toBe(0);
});

test.each(['token-of-another-user', null])(
  'starting with the token %s deletes the stored queries',
  async (token) => {
    const { storage } = arrangeStoredSchedule();
    expect(await restoreSchedule(storage, token)).toBeUndefined();
    expect(storage.items.size).toBe(0);
  },
);

test('a damaged entry does not affect the others', async () => {
  const { storage, queryClient } = arrangeStoredSchedule();
  queryClient.setQueryData(['home', {}], { unreadChats: 1 });
  storage.items.set([...storage.items.keys()].at(-1), '{"queryKey":');
  expect((await restoreSchedule(storage, TOKEN)).data).toEqual(SCHEDULE);
});
