import { contract, FUNCTION_NAMES } from '@runclub/contract';
import { describe, expect } from 'vitest';
import { accessTable, arrangeCall } from '../access/access-table';
import { test } from '../support/fixtures';
import { PRACTICE_FIELDS } from '../support/test-club';

const DEDUPLICATED_NAMES = FUNCTION_NAMES.filter((name) => contract[name].isDeduplicated);

async function countPractices(user) {
  return (await user.call('schedule')).practices.length;
}

test.for(DEDUPLICATED_NAMES)(
  'simultaneous %s calls with one requestId get one output',
  async (name, { club }) => {
    const row = accessTable[name];
    const { client, input } = await arrangeCall(club, row, row.allowed[0]);
    const send = () => client.call(name, { ...input, requestId: 'first' });

    const [output, repeatedOutput] = await Promise.all([send(), send()]);

    expect(repeatedOutput).toEqual(output);
    expect(await club.db.selectFrom('completed_requests').select('output').execute()).toEqual([
      { output },
    ]);
  },
);

describe('a requestId', () => {
  const input = { ...PRACTICE_FIELDS, requestId: 'first' };

  test('that is repeated creates one series', async ({ club }) => {
    const coach = await club.addUser({ role: 'coach' });
    await coach.call('createPractice', { ...input, weeks: 2 });
    await coach.call('createPractice', { ...input, weeks: 2 });
    expect(await countPractices(coach)).toBe(2);
  });

  test('does not affect another user’s call', async ({ club }) => {
    const coach = await club.addUser({ role: 'coach' });
    await coach.call('createPractice', input);
    await (await club.addUser({ role: 'coach' })).call('createPractice', input);
    expect(await countPractices(coach)).toBe(2);
  });

  test('of a refused call can be used again', async ({ club }) => {
    const coach = await club.addUser({ role: 'coach' });
    const edit = { ...input, practiceId: await club.addPractice(), title: 'Hills' };
    await expect(coach.call('updatePractice', { ...edit, revision: 7 })).rejects.toThrow();

    await coach.call('updatePractice', edit);

    expect((await coach.call('schedule')).practices).toMatchObject([{ title: 'Hills' }]);
  });
});
