import { describe, expect, test } from 'vitest';
import { detectDateOrder, parseDateReadings } from '../src/roster/dates';

describe('parseDateReadings', () => {
  test.for([
    '2027-03-04',
    '2027/3/4',
    '2027.03.04',
    '20270304',
    '2027-03-04T00:00:00.000Z',
    '2027/03/04 9:14:03 PM EST',
    '2027年3月4日',
    '4 Mar 2027',
    '04-Mar-27',
    '4th of March 2027',
    'Mar. 4, 2027',
    'Thursday, March 4, 2027',
    '46450',
  ])('reads %s as 4 March 2027 in either order', (text) => {
    expect(parseDateReadings(text)).toEqual({ monthFirst: '2027-03-04', dayFirst: '2027-03-04' });
  });

  test.for(['03/04/2027', '3/4/27', '03.04.2027', '3-4-2027 0:00'])(
    'reads %s both ways',
    (text) => {
      expect(parseDateReadings(text)).toEqual({ monthFirst: '2027-03-04', dayFirst: '2027-04-03' });
    },
  );

  test.for(['', 'soon', 'March 2027', '4 March', '2027', '2027-02-30', '31/31/2027'])(
    'finds no date in "%s"',
    (text) => {
      expect(parseDateReadings(text)).toEqual({ monthFirst: null, dayFirst: null });
    },
  );
});

describe('detectDateOrder', () => {
  test.for([
    { texts: ['04/02/2027', '03/15/2027', ''], expected: 'monthFirst' },
    { texts: ['04/02/2027', '15/03/2027'], expected: 'dayFirst' },
    { texts: ['04/02/2027', '15 Mar 2027', '2027-03-15'], expected: null },
    { texts: ['04/02/2027', '03/15/2027', '15/03/2027'], expected: null },
  ])('gives $expected for $texts', ({ texts, expected }) => {
    expect(detectDateOrder(texts.map(parseDateReadings))).toBe(expected);
  });
});
