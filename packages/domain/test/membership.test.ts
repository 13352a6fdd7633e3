import { describe, expect, test } from 'vitest';
import { getDueStep, getExpiryDate, type ScheduledMembership } from '../src/membership-schedule';
import { applyEvent } from '../src/membership-state';

const MONTHLY_PAYMENT = { type: 'paymentSucceeded', plan: 'full', periodMonths: 1 } as const;
const PRICE = { plan: 'full', amount: 3000, currency: 'USD', periodMonths: 1 } as const;
const WITHOUT_METHOD = { price: PRICE, hasSavedMethod: false };

function createMembership(fields: Partial<ScheduledMembership> = {}): ScheduledMembership {
  return {
    plan: 'full',
    status: 'active',
    renewsOn: '2027-03-20',
    renewalDay: null,
    pendingChange: null,
    pastDueSince: null,
    remindedFor: null,
    trialGrantedOn: null,
    claimedOn: '2027-01-01',
    trialBookings: [],
    ...fields,
  };
}

describe('a succeeded payment', () => {
  test('keeps the renewal day through a short month', () => {
    const january = createMembership({ renewsOn: '2027-01-31' });
    const february = applyEvent(january, MONTHLY_PAYMENT, '2027-01-31');
    const march = applyEvent(february, MONTHLY_PAYMENT, '2027-02-28');
    expect([february.renewsOn, march.renewsOn]).toEqual(['2027-02-28', '2027-03-31']);
  });

  test('follows the day of a renewal date that an admin set', () => {
    const terms = { plan: 'full', status: 'active', renewsOn: '2027-04-30' } as const;
    const before = createMembership({ renewsOn: '2027-03-31', renewalDay: 31 });
    const edited = applyEvent(before, { type: 'edited', terms }, '2027-03-01');
    expect(applyEvent(edited, MONTHLY_PAYMENT, '2027-04-30').renewsOn).toBe('2027-05-30');
  });

  test.each([
    ['early', 'active', '2027-03-01', '2027-04-20'],
    ['late', 'pastDue', '2027-03-25', '2027-04-20'],
    ['more than a period late', 'pastDue', '2027-06-05', '2027-07-05'],
    ['in a trial', 'trial', '2027-03-01', '2027-04-01'],
    ['to resume', 'paused', '2027-03-01', '2027-04-01'],
    ['to rejoin', 'cancelled', '2027-03-01', '2027-04-01'],
    ['after expiry', 'expired', '2027-03-01', '2027-04-01'],
  ])('made %s (%s, on %s) runs until %s', (_timing, status, today, renewsOn) => {
    const state = applyEvent(createMembership({ status }), MONTHLY_PAYMENT, today);
    expect(state).toMatchObject({ status: 'active', renewsOn });
  });

  test('leaves a pending cancellation pending', () => {
    const before = createMembership({ pendingChange: 'cancel' });
    expect(applyEvent(before, MONTHLY_PAYMENT, '2027-03-20').pendingChange).toBe('cancel');
  });
});

describe('a missed payment', () => {
  test.each([
    ['active', '2027-03-20', 'pastDue'],
    ['active', '2027-03-19', 'active'],
    ['trial', '2027-03-20', 'trial'],
    ['cancelled', '2027-03-20', 'cancelled'],
  ])('turns %s on %s into %s', (status, today, expected) => {
    const state = applyEvent(createMembership({ status }), { type: 'paymentMissed' }, today);
    expect(state.status).toBe(expected);
  });
});

describe('the due step', () => {
  test.each([
    ['2027-03-12', undefined],
    ['2027-03-13', 'reminded'],
    ['2027-03-20', 'paymentMissed'],
    ['2027-09-01', 'paymentMissed'],
  ])('on %s, for a renewal on 20 March, is %s', (today, expected) => {
    expect(getDueStep(createMembership(), WITHOUT_METHOD, today)?.type).toBe(expected);
  });

  test('is a charge if a method is saved', () => {
    const terms = { price: PRICE, hasSavedMethod: true };
    expect(getDueStep(createMembership(), terms, '2027-03-20')?.type).toBe('charge');
  });

  test('is nothing without a price', () => {
    const terms = { price: null, hasSavedMethod: true };
    expect(getDueStep(createMembership(), terms, '2027-09-01')).toBeNull();
  });

  test('is nothing without a renewal date', () => {
    const membership = createMembership({ renewsOn: null });
    expect(getDueStep(membership, WITHOUT_METHOD, '2027-09-01')).toBeNull();
  });
});

describe('the expiry date', () => {
  test('is 30 days after becoming past due, however old the renewal date is', () => {
    const state = applyEvent(createMembership(), { type: 'paymentMissed' }, '2027-09-01');
    expect(getExpiryDate(createMembership(state))).toBe('2027-10-01');
  });

  test.each([
    ['started', { trialBookings: [{ athleteId: 'a', date: '2027-03-08' }] }, '2027-03-15'],
    ['never started', {}, '2027-03-02'],
    ['granted again', { trialGrantedOn: '2027-06-01' }, '2027-07-31'],
    ['unclaimed', { claimedOn: null }, null],
  ])('of a trial that is %s', (_state, fields, expected) => {
    expect(getExpiryDate(createMembership({ status: 'trial', ...fields }))).toBe(expected);
  });
});
