import { expect, test } from 'vitest';
import { matchesSearch } from '../src/text';

test.for([
  ['oneil zoe', 'Zoë O’Neil'],
  ['lukasz', 'Łukasz Nowak'],
  ['soren', 'Søren Dahl'],
  ['søren', 'Søren Dahl'],
  ['strauss', 'Lena Strauß'],
  ['dorde', 'Đorđe Ilić'],
])('a search for "%s" finds %s', ([query, name]) => {
  expect(matchesSearch(name, query)).toBe(true);
});

test('a search needs every word', () => {
  expect(matchesSearch('Søren Dahl', 'soren berg')).toBe(false);
});
