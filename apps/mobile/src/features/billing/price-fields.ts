import type { PaidPlan } from '@runclub/domain/membership';
import { formatAmount } from '@runclub/domain/money';
import type { Price } from '@runclub/domain/payment';
import type { Option } from '../../ui/option';

export const PERIOD_OPTIONS: Option<number>[] = [
  { value: 1, label: 'Month' },
  { value: 3, label: 'Quarter' },
  { value: 6, label: 'Half year' },
  { value: 12, label: 'Year' },
];

/** A plan's price as form values. The amount is empty if the plan has no price. */
export function getPriceValues(
  prices: Price[],
  plan: PaidPlan,
): { amount: string; periodMonths: number } {
  const price = prices.find((candidate) => candidate.plan === plan);
  return { amount: price ? formatAmount(price) : '', periodMonths: price?.periodMonths ?? 1 };
}
