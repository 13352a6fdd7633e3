/** The membership state machine. Every change to a membership is one of its events. */
import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isLastDayOfMonth } from 'date-fns/isLastDayOfMonth';
import { setDate } from 'date-fns/setDate';
import { type CalendarDate, parseCalendarDate, serializeCalendarDate } from './calendar';
import type { MembershipChange, MembershipStatus, PaidPlan, Plan } from './membership';

export interface MembershipTerms {
  plan: Plan;
  status: MembershipStatus;
  /** The first day that is not paid for. */
  renewsOn: CalendarDate | null;
}

export interface MembershipState extends MembershipTerms {
  /** The day of the month that renewals return to after a shorter month. */
  renewalDay: number | null;
  pendingChange: MembershipChange | null;
  pastDueSince: CalendarDate | null;
  /** The renewal date that the latest reminder was about. */
  remindedFor: CalendarDate | null;
  /** Set when an admin grants a trial to someone who is already on the roster. */
  trialGrantedOn: CalendarDate | null;
}

/** The fields that a payment can change, and that undoing it restores. */
export type StateBeforePayment = Omit<MembershipState, 'pendingChange' | 'remindedFor'>;

export type MembershipEvent =
  | { type: 'paymentSucceeded'; plan: PaidPlan; periodMonths: number }
  | { type: 'paymentMissed' }
  | { type: 'paymentUndone'; previousState: StateBeforePayment }
  | { type: 'priceRemoved' }
  | { type: 'changeScheduled'; change: MembershipChange }
  | { type: 'changeUndone' }
  | { type: 'changeApplied'; change: MembershipChange }
  | { type: 'reminded' }
  | { type: 'expired' }
  | { type: 'edited'; terms: MembershipTerms };

export interface Period {
  startsOn: CalendarDate;
  renewsOn: CalendarDate;
}

export const STATUS_AFTER_CHANGE: Record<MembershipChange, MembershipStatus> = {
  pause: 'paused',
  cancel: 'cancelled',
};

export const CHANGES_BY_STATUS: Record<MembershipStatus, MembershipChange[]> = {
  trial: ['cancel'],
  active: ['pause', 'cancel'],
  pastDue: ['pause', 'cancel'],
  paused: ['cancel'],
  cancelled: [],
  expired: [],
};

export function hasRenewalAhead(
  { status, renewsOn }: MembershipTerms,
  today: CalendarDate,
): boolean {
  return status === 'active' && renewsOn !== null && renewsOn > today;
}

export function hasReachedRenewal(
  { status, renewsOn }: MembershipTerms,
  today: CalendarDate,
): boolean {
  return status === 'active' && renewsOn !== null && renewsOn <= today;
}

/** Time that is already paid for keeps its plan, so paying early cannot switch plans. */
export function canBuyPlan(terms: MembershipTerms, plan: PaidPlan, today: CalendarDate): boolean {
  return plan === terms.plan || !hasRenewalAhead(terms, today);
}

/** `renewalDay` applies only if a short month may have moved `startsOn` away from it. */
function createPeriod(
  startsOn: CalendarDate,
  periodMonths: number,
  renewalDay: number | null,
): Period & { renewalDay: number } {
  const start = parseCalendarDate(startsOn);
  const day = isLastDayOfMonth(start)
    ? Math.max(start.getDate(), renewalDay ?? 0)
    : start.getDate();
  const endMonth = addMonths(start, periodMonths);
  const end = setDate(endMonth, Math.min(day, getDaysInMonth(endMonth)));
  return { startsOn, renewsOn: serializeCalendarDate(end), renewalDay: day };
}

/**
 * The period that a payment buys today. A running membership continues from its renewal date,
 * unless that period would already be over. Any other starts today.
 */
export function getNextPeriod(
  { status, renewsOn, renewalDay }: MembershipState,
  periodMonths: number,
  today: CalendarDate,
): Period & { renewalDay: number } {
  if (renewsOn !== null && (status === 'active' || status === 'pastDue')) {
    const continued = createPeriod(renewsOn, periodMonths, renewalDay);
    if (continued.renewsOn > today) return continued;
  }
  return createPeriod(today, periodMonths, null);
}

/** Resets whatever belonged to the previous status. */
function enterStatus(
  state: MembershipState,
  status: MembershipStatus,
  today: CalendarDate,
): MembershipState {
  if (status === state.status) return state;
  return {
    ...state,
    status,
    pendingChange: null,
    pastDueSince: status === 'pastDue' ? today : null,
    trialGrantedOn: status === 'trial' ? today : null,
  };
}

export function applyEvent(
  state: MembershipState,
  event: MembershipEvent,
  today: CalendarDate,
): MembershipState {
  switch (event.type) {
    case 'paymentSucceeded': {
      const { renewsOn, renewalDay } = getNextPeriod(state, event.periodMonths, today);
      const activeState = enterStatus(state, 'active', today);
      // A payment that settles late must not undo a cancellation. It only postpones it.
      const { pendingChange } = state;
      return { ...activeState, plan: event.plan, renewsOn, renewalDay, pendingChange };
    }
    case 'paymentMissed':
      return hasReachedRenewal(state, today) && !state.pendingChange
        ? enterStatus(state, 'pastDue', today)
        : state;
    case 'paymentUndone': {
      const possibleChanges = CHANGES_BY_STATUS[event.previousState.status];
      const pendingChange =
        possibleChanges.find((change) => change === state.pendingChange) ?? null;
      return { ...state, ...event.previousState, pendingChange };
    }
    case 'priceRemoved':
      return state.status === 'pastDue' ? enterStatus(state, 'active', today) : state;
    case 'changeScheduled':
      return { ...state, pendingChange: event.change };
    case 'changeUndone':
      return { ...state, pendingChange: null };
    case 'changeApplied':
      return { ...enterStatus(state, STATUS_AFTER_CHANGE[event.change], today), renewsOn: null };
    case 'reminded':
      return { ...state, remindedFor: state.renewsOn };
    case 'expired':
      return { ...enterStatus(state, 'expired', today), renewsOn: null };
    case 'edited': {
      const renewalDay = event.terms.renewsOn === state.renewsOn ? state.renewalDay : null;
      return { ...enterStatus(state, event.terms.status, today), ...event.terms, renewalDay };
    }
  }
}
