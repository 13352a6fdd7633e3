// prettier-ignore
export const CURRENCIES = [
  'USD', 'EUR', 'GBP', 'AUD', 'BRL', 'CAD', 'CHF', 'CZK', 'DKK', 'HKD',
  'INR', 'JPY', 'KES', 'KRW', 'MXN', 'NOK', 'NZD', 'PLN', 'SEK', 'SGD', 'ZAR',
] as const;
export type Currency = (typeof CURRENCIES)[number];

const CURRENCIES_WITHOUT_MINOR_UNIT: Currency[] = ['JPY', 'KRW'];

/** Allows no thousands separator, because `1,200` and `1.200` read differently by country. */
const AMOUNT_PATTERN = /^([1-9]\d{0,5})(?:[.,](\d+))?$/;

export interface Money {
  /** An integer in the currency's minor unit. */
  amount: number;
  currency: Currency;
}

function countDecimals(currency: Currency): number {
  return CURRENCIES_WITHOUT_MINOR_UNIT.includes(currency) ? 0 : 2;
}

/** Reads `12`, `12.5` or `12,50` into the minor unit. Null unless it is an amount of at least 1. */
export function parseAmount(text: string, currency: Currency): number | null {
  const [, whole, fraction = ''] = AMOUNT_PATTERN.exec(text) ?? [];
  const decimalCount = countDecimals(currency);
  if (!whole || fraction.length > decimalCount) return null;
  return Number(whole + fraction.padEnd(decimalCount, '0'));
}

/** `12.50`: the inverse of `parseAmount`. */
export function formatAmount({ amount, currency }: Money): string {
  const decimalCount = countDecimals(currency);
  return (amount / 10 ** decimalCount).toFixed(decimalCount);
}

/** `$12.50` */
export function formatMoney(money: Money): string {
  const { currency } = money;
  return Number(formatAmount(money)).toLocaleString('en-US', { style: 'currency', currency });
}
