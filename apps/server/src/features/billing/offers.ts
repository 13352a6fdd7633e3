import type { Offer, PriceList } from '@runclub/contract/features/billing';
import type { CalendarDate } from '@runclub/domain/calendar';
import type { RenewalTerms } from '@runclub/domain/membership-schedule';
import { canBuyPlan, getNextPeriod } from '@runclub/domain/membership-state';
import type { RefusalReason } from '@runclub/domain/refusal-reason';
import type { Membership } from './membership-store';
import { NO_PRICE, PAYMENT_IN_PROGRESS, PAYMENT_UNAVAILABLE } from './refusals';

export function getRenewalTerms(membership: Membership, priceList: PriceList): RenewalTerms {
  return {
    price: priceList.prices.find(({ plan }) => plan === membership.plan) ?? null,
    hasSavedMethod: priceList.acceptsPayments && membership.methodRef !== null,
  };
}

export function listOffers(
  membership: Membership,
  { prices }: PriceList,
  today: CalendarDate,
): Offer[] {
  return prices
    .filter(({ plan }) => canBuyPlan(membership, plan, today))
    .map((price) => {
      const { startsOn, renewsOn } = getNextPeriod(membership, price.periodMonths, today);
      return { ...price, startsOn, renewsOn };
    });
}

export function checkPayable(
  membership: Membership,
  priceList: PriceList,
  today: CalendarDate,
): RefusalReason | null {
  if (!priceList.acceptsPayments) return PAYMENT_UNAVAILABLE;
  if (membership.latestPayment?.status === 'processing') return PAYMENT_IN_PROGRESS;
  return listOffers(membership, priceList, today).length === 0 ? NO_PRICE : null;
}
