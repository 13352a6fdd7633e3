import { contract } from '@runclub/contract';
import { describe, expect } from 'vitest';
import { test } from '../support/fixtures';
import { accessTable, arrangeCall } from './access-table';

const WRONG_TYPE_VALUES = {
  string: '7',
  number: 7,
  boolean: true,
  array: [[]],
  object: { constructor: 1 },
};

const EXTREME_VALUES = {
  string: [
    '',
    ' ',
    'a\0b',
    '\ud800',
    "'; --",
    'x'.repeat(20_000),
    '2027-02-30',
    '0000-01-01',
    '00000000-0000-0000-0000-000000000000',
  ],
  number: [0, -1, 1.5, 2 ** 31, 1e300],
  boolean: [],
  array: [[], [null], [{}]],
  object: [{}],
};

/** Every field of `schema` at any depth, with a function that replaces it in the valid `value`. */
function listFields(schema, value, path = '', rebuild = (input) => input) {
  const children = Object.entries(schema.fields ?? {}).map(([key, field]) => [
    field,
    value?.[key],
    path ? `${path}.${key}` : key,
    (replacement) => rebuild({ ...value, [key]: replacement }),
  ]);
  if (schema.innerType && value?.length > 0) {
    children.push([
      schema.innerType,
      value[0],
      `${path}[0]`,
      (item) => rebuild([item, ...value.slice(1)]),
    ]);
  }
  const descendants = value == null ? [] : children.flatMap((child) => listFields(...child));
  return path ? [{ path, type: schema.type, replace: rebuild }, ...descendants] : descendants;
}

const rowsWithInput = Object.entries(accessTable).filter(
  ([name]) => Object.keys(contract[name].input.fields).length > 0,
);

describe.each(rowsWithInput)('%s', (name, row) => {
  test('names a field that has the wrong type', async ({ club }) => {
    const { client, input } = await arrangeCall(club, row, row.allowed[0]);

    for (const { path, type, replace } of listFields(contract[name].input, input)) {
      const wrongValues = Object.entries(WRONG_TYPE_VALUES).filter(
        ([valueType]) => valueType !== type,
      );
      for (const [valueType, value] of wrongValues) {
        await expect(
          client.call(name, replace(value)),
          `${path} as ${valueType}`,
        ).rejects.toMatchObject({
          status: 400,
          message: expect.stringContaining(path),
        });
      }
    }
  });

  test('survives a missing or extreme value in any field', async ({ club }) => {
    const { client, input } = await arrangeCall(club, row, row.allowed[0]);

    for (const { path, type, replace } of listFields(contract[name].input, input)) {
      for (const value of [undefined, null, ...EXTREME_VALUES[type]]) {
        const status = await client.call(name, replace(value)).then(
          () => 200,
          (error) => error.status ?? error.message,
        );
        expect(status, `${path} = ${JSON.stringify(value)?.slice(0, 40)}`).toBeOneOf([
          200, 400, 401, 403, 404, 409, 413, 429,
        ]);
      }
    }
  });
});
