import { describe, expect, test } from 'vitest';
import { checkYouthBirthDate } from '../src/family';
import { parsePhoneNumber } from '../src/phone';

describe('checkYouthBirthDate', () => {
  test.for([
    ['2009-03-02', '2027-03-01'],
    ['2008-02-29', '2026-02-28'],
    ['2027-03-01', '2027-03-01'],
  ])('accepts %s on %s', ([birthDate, today]) => {
    expect(checkYouthBirthDate(birthDate, today)).toBeNull();
  });

  test('refuses from the 18th birthday', () => {
    expect(checkYouthBirthDate('2009-03-01', '2027-03-01')).toContain('under 18');
  });

  test('refuses a future date', () => {
    expect(checkYouthBirthDate('2027-03-02', '2027-03-01')).toContain('future');
  });
});

describe('parsePhoneNumber', () => {
  test.for([
    ['(212) 555-0100', '2125550100'],
    ['212.555.0100', '2125550100'],
    ['212–555–0100 ext. 12', '2125550100'],
    ['Mom: 212 555 0100', '2125550100'],
    ['+44 (0)20 7946 0958', '+442079460958'],
    ['030/1234567', '0301234567'],
    ['\u202a+1 212\u00a0555\u20110100\u202c', '+12125550100'],
    ['０９０ー１２３４ー５６７８', '09012345678'],
    ['٠١٠ ١٢٣٤ ٥٦٧٨', '01012345678'],
    ['९८७६५ ४३२१०', '9876543210'],
  ])('reads %j as %s', ([text, expected]) => {
    expect(parsePhoneNumber(text)).toBe(expected);
  });

  test.for(['', 'call me', '12345', '-------', '1'.repeat(18), '12a34b56c78'])(
    'finds no number in %j',
    (text) => {
      expect(parsePhoneNumber(text)).toBeNull();
    },
  );
});
