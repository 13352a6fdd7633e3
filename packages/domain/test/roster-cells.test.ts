import { expect, test } from 'vitest';
import { cleanCell, parseEmailCell, parseStatusCell } from '../src/roster/cells';

test.for([
  ' ANA@Example.com ',
  'mailto:ana@example.com',
  'Ana Ruiz <ana@example.com>',
  'ana@example.com;',
  '"ana@example.com"',
  '\u200eana@example.com',
  'ana＠example.com',
])('reads the address in "%s"', (text) => {
  expect(parseEmailCell(text)).toBe('ana@example.com');
});

test.for([
  'kim@example',
  'kim@example..com',
  'kim at example.com',
  'kim@example.com, ana@example.com',
  'kim@example.com <ana@example.com>',
  'https://example.com/@kim.abara/runs',
])('finds no single address in "%s"', (text) => {
  expect(parseEmailCell(text)).toBeNull();
});

test.for([
  { cell: ' Ana\u00a0\n Ruiz\0', expected: 'Ana Ruiz' },
  { cell: 'Zoe\u0308', expected: 'Zoë' },
  { cell: 'علی\u200cرضا', expected: 'علی\u200cرضا' },
  { cell: '#N/A', expected: '' },
])('cleans a cell to "$expected"', ({ cell, expected }) => {
  expect(cleanCell(cell)).toBe(expected);
});

test.for(['Lapsed', 'EXPIRED', 'Canceled', 'Not active', 'Former member', 'No', 'FALSE'])(
  'reads the status %s as inactive',
  (text) => {
    expect(parseStatusCell(text)).toBe('inactive');
  },
);
