import type { Input } from '@runclub/contract';
import type { PriceImpact, PriceList } from '@runclub/contract/features/billing';
import { PAID_PLANS, type Plan } from '@runclub/domain/membership';
import { parseAmount } from '@runclub/domain/money';
import type { Price } from '@runclub/domain/payment';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { matchAny } from '../../db/expressions';

/** The plans on which a renewal can fall due. */
export async function listPricedPlans(db: Database): Promise<Plan[]> {
  const prices = await db.selectFrom('prices').select('plan').execute();
  return prices.map(({ plan }) => plan);
}

export async function getPrices({ db, ports }: Context): Promise<PriceList> {
  const club = await db
    .selectFrom('club')
    .select((eb) => [
      'currency',
      jsonArrayFrom(
        eb
          .selectFrom('prices')
          .select(['plan', 'amount', 'club.currency', 'period_months as periodMonths'])
          .orderBy('plan'),
      ).as('prices'),
    ])
    .executeTakeFirstOrThrow();
  return { ...club, acceptsPayments: ports.payments !== null };
}

function parsePrices(input: Input<'setPrices'>): Price[] {
  const { currency } = input;
  return PAID_PLANS.flatMap((plan) => {
    const amount = parseAmount(input[plan].amount, currency);
    return amount ? [{ plan, amount, currency, periodMonths: input[plan].periodMonths }] : [];
  });
}

export async function previewPrices(
  { db, ports, today }: Context,
  input: Input<'previewPrices'>,
): Promise<PriceImpact> {
  const { dueCount, savedMethodCount } = await db
    .selectFrom('memberships')
    .select(({ fn }) => [
      fn.countAll<number>().as('dueCount'),
      fn.count<number>('method_ref').as('savedMethodCount'),
    ])
    .where('plan', '=', matchAny(parsePrices(input).map(({ plan }) => plan)))
    .where('status', '=', 'active')
    .where('renews_on', '<=', today)
    .where('pending_change', 'is', null)
    .executeTakeFirstOrThrow();
  return { dueCount, chargeCount: ports.payments ? savedMethodCount : 0 };
}

/** Replaces the currency and all prices, and returns the new prices. */
export async function savePrices({ db }: Context, input: Input<'setPrices'>): Promise<Price[]> {
  const prices = parsePrices(input);
  // Also locks the club's row, which serializes two admins.
  await db.updateTable('club').set({ currency: input.currency }).execute();
  await db.deleteFrom('prices').execute();
  for (const { plan, amount, periodMonths } of prices) {
    await db.insertInto('prices').values({ plan, amount, period_months: periodMonths }).execute();
  }
  return prices;
}
