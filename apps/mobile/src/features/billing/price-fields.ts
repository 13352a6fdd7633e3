import type { PaidPlan } from '@runclub/domain/membership';
import { formatAmount } from '@runclub/domain/money';
import type { Price } from '@runclub/domain/payment';
import { formatCount } from '@runclub/domain/text';
import type { Option } from '../../ui/option';

export const PERIOD_OPTIONS: Option<number>[] = [1, 3, 6, 12].map((monthCount) => ({
  value: monthCount,
  label: formatCount(monthCount, 'month'),
}));

/** A plan's price as form values. The amount is empty if the plan has no price. */
export function getPriceValues(
  prices: Price[],
  plan: PaidPlan,
): { amount: string; periodMonths: number } {
  const price = prices.find((candidate) => candidate.plan === plan);
  return { amount: price ? formatAmount(price) : '', periodMonths: price?.periodMonths ?? 1 };
}
