import { addDays, parseCalendarDate, serializeCalendarDate } from '@runclub/domain/calendar';
import type { PaymentKind, Price } from '@runclub/domain/payment';
import { subMonths } from 'date-fns/subMonths';
import type { Updateable } from 'kysely';
import { convertToInstant } from '../../src/club-time';
import type { Context } from '../../src/context';
import type { Tables } from '../../src/db/database';
import { LOCAL_CARDS } from '../local-payments';
import type { DemoPeople } from './people';

const FULL_PRICE: Price = { plan: 'full', amount: 7500, currency: 'USD', periodMonths: 3 };
const YOUTH_PRICE: Price = { plan: 'youth', amount: 4500, currency: 'USD', periodMonths: 3 };

const PAID_PERIOD_COUNT = 3;

interface Payer {
  memberId: string;
  price: Price;
  kind: PaymentKind;
  daysToRenewal: number;
  columns?: Updateable<Tables['memberships']>;
}

/** Sets the renewal date, and adds the payments that lead up to it. */
async function seedPayer({ db, today, settings }: Context, payer: Payer): Promise<void> {
  const { memberId, price, kind } = payer;
  const renewsOn = addDays(today, payer.daysToRenewal);
  const savedMethod = kind === 'renewal' && {
    customer_ref: `local-customer-${memberId}`,
    method_ref: LOCAL_CARDS.working.methodRef,
    method_label: LOCAL_CARDS.working.label,
  };
  const membership = await db
    .updateTable('memberships')
    .set({ renews_on: renewsOn, ...savedMethod, ...payer.columns })
    .where('member_id', '=', memberId)
    .returning('id')
    .executeTakeFirstOrThrow();

  const subtractPeriods = (count: number): string =>
    serializeCalendarDate(subMonths(parseCalendarDate(renewsOn), count * price.periodMonths));
  const payments = Array.from({ length: PAID_PERIOD_COUNT }, (_, index) => {
    const startsOn = subtractPeriods(PAID_PERIOD_COUNT - index);
    return {
      membership_id: membership.id,
      kind,
      status: 'succeeded' as const,
      plan: price.plan,
      amount: price.amount,
      currency: price.currency,
      period_months: price.periodMonths,
      period_start: startsOn,
      period_end: subtractPeriods(PAID_PERIOD_COUNT - index - 1),
      created_at: convertToInstant({ date: startsOn, time: '09:00' }, settings.timeZone),
    };
  });
  await db.insertInto('payments').values(payments).execute();
}

export async function seedBilling(context: Context, people: DemoPeople): Promise<void> {
  const { db, today } = context;
  for (const { plan, amount, periodMonths } of [FULL_PRICE, YOUTH_PRICE]) {
    await db.insertInto('prices').values({ plan, amount, period_months: periodMonths }).execute();
  }

  const exceptionsByIndex: Record<number, Partial<Payer>> = {
    6: { daysToRenewal: -9, columns: { status: 'pastDue', past_due_since: addDays(today, -9) } },
    13: { columns: { pending_change: 'pause' } },
    18: { daysToRenewal: -2, columns: { status: 'pastDue', past_due_since: addDays(today, -2) } },
  };
  const payers: Payer[] = [
    { memberId: people.member.id, price: FULL_PRICE, kind: 'renewal', daysToRenewal: 40 },
    { memberId: people.parent.id, price: YOUTH_PRICE, kind: 'bank', daysToRenewal: 75 },
    ...people.runners.map((runner, index): Payer => ({
      memberId: runner.id,
      price: FULL_PRICE,
      kind: index % 3 === 0 ? 'cash' : 'renewal',
      daysToRenewal: 12 + index * 3,
      ...exceptionsByIndex[index],
    })),
  ];
  for (const payer of payers) await seedPayer(context, payer);
}
