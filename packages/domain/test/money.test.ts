import { expect, test } from 'vitest';
import { formatAmount, formatMoney, parseAmount } from '../src/money';

test.each([
  ['30', 'USD', 3000],
  ['19.99', 'USD', 1999],
  ['12,5', 'EUR', 1250],
  ['3000', 'JPY', 3000],
])('%s %s parses to %i in the minor unit', (text, currency, expected) => {
  expect(parseAmount(text, currency)).toBe(expected);
});

test.each(['', '0', '0.50', '-5', '1,200', '1.200,50', '1e3', '$30', '1000000'])(
  '"%s" is not an amount',
  (text) => {
    expect(parseAmount(text, 'USD')).toBeNull();
  },
);

test('a currency without a minor unit takes no decimals', () => {
  expect(parseAmount('30.50', 'JPY')).toBeNull();
});

test('an amount formats to the text that parses to it', () => {
  expect(formatAmount({ amount: 120050, currency: 'USD' })).toBe('1200.50');
});

test.each([
  [120050, 'USD', '$1,200.50'],
  [3000, 'JPY', '¥3,000'],
])('%i %s is shown as %s', (amount, currency, expected) => {
  expect(formatMoney({ amount, currency })).toBe(expected);
});
