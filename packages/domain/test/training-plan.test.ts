import { describe, expect, test } from 'vitest';
import { duplicateWeek, findAdjacentPosition, moveSession } from '../src/plan-editing';
import { findNextSession, MAX_WEEK_SESSIONS } from '../src/training-plan';

/** Each string is a week, and each of its letters is a session's id. */
function createWeeks(...weeks: string[]) {
  return weeks.map((ids) => ({ sessions: [...ids].map((id) => ({ id })) }));
}

const weeks = createWeeks('ab', 'cd');

describe('the next session', () => {
  test('is the first one of a plan that was just started', () => {
    expect(findNextSession(weeks, [])).toEqual({ id: 'a', weekNumber: 1 });
  });

  test('follows the last one done, past a skipped one', () => {
    expect(findNextSession(weeks, ['b'])).toEqual({ id: 'c', weekNumber: 2 });
  });

  test('is a skipped one once the last is done', () => {
    expect(findNextSession(weeks, ['a', 'c', 'd']).id).toBe('b');
  });

  test('counts a rest week', () => {
    expect(findNextSession(createWeeks('a', '', 'b'), ['a']).weekNumber).toBe(3);
  });

  test('is null when all are done', () => {
    expect(findNextSession(weeks, ['a', 'b', 'c', 'd'])).toBeNull();
  });
});

describe('moving a session', () => {
  test.for([
    ['within its week', { weekIndex: 0, sessionIndex: 0 }, 1, ['ba', 'cd']],
    ['to the start of the next week', { weekIndex: 0, sessionIndex: 1 }, 1, ['a', 'bcd']],
    ['to the end of the previous week', { weekIndex: 1, sessionIndex: 0 }, -1, ['abc', 'd']],
  ])('%s', ([, from, direction, expected]) => {
    const to = findAdjacentPosition(weeks, from, direction);
    expect(moveSession(weeks, from, to)).toEqual(createWeeks(...expected));
  });

  test('stops at the start of the plan', () => {
    expect(findAdjacentPosition(weeks, { weekIndex: 0, sessionIndex: 0 }, -1)).toBeNull();
  });

  test('stops at a full week', () => {
    const fullWeeks = createWeeks('a', 'x'.repeat(MAX_WEEK_SESSIONS));
    expect(findAdjacentPosition(fullWeeks, { weekIndex: 0, sessionIndex: 0 }, 1)).toBeNull();
  });
});

test('a duplicated week follows its original, without session ids', () => {
  expect(duplicateWeek(weeks, 0)).toEqual([weeks[0], { sessions: [{}, {}] }, weeks[1]]);
});
