import { FUNCTION_NAMES } from '@runclub/contract';
import { describe, expect } from 'vitest';
import { test } from '../support/fixtures';
import { CALLER_KINDS } from './access-row';
import { accessTable, arrangeCall } from './access-table';

test('every function has a row in the access table', () => {
  expect(Object.keys(accessTable).sort()).toEqual(FUNCTION_NAMES.toSorted());
});

describe.each(Object.entries(accessTable))('%s', (name, row) => {
  const deniedKinds = CALLER_KINDS.filter((kind) => !row.allowed.includes(kind));

  test.for(row.allowed)('allows %s', async (kind, { club }) => {
    const { client, input } = await arrangeCall(club, row, kind);
    await expect(client.call(name, input)).resolves.toBeTypeOf('object');
  });

  test.for(deniedKinds)('denies %s', async (kind, { club }) => {
    const { client, input } = await arrangeCall(club, row, kind);
    const denialCode =
      kind === 'signedOut' ? 'unauthenticated' : expect.toBeOneOf(['forbidden', 'notFound']);
    await expect(client.call(name, input)).rejects.toMatchObject({
      code: row.refused?.[kind] ?? denialCode,
    });
  });
});
