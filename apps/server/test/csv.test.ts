import { expect, test } from 'vitest';
import { createCsvFile } from '../src/csv';

test.for(['=1+1', '+1', '-1', '@SUM(A1)', ' =1', '=1\n2'])('the cell %j stays text', (cell) => {
  expect(createCsvFile('names.csv', ['Name'], [[cell]]).content).toBe(
    `\ufeffName\r\n"'${cell}"\r\n`,
  );
});

test('a negative number stays a number', () => {
  expect(createCsvFile('changes.csv', ['Change'], [[-5]]).content).toBe('\ufeffChange\r\n-5\r\n');
});
