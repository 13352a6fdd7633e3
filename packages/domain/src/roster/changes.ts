/** Decides what importing a row does. The preview and the import share this one rule. */
import type { CalendarDate } from '../calendar';
import { formatDate } from '../date-format';
import { type MembershipStatus, type Plan, PLAN_LABELS } from '../membership';
import type { RosterRow } from './roster';

interface ImportedTerms {
  plan: Plan;
  renewsOn: CalendarDate | null;
}

export interface ExistingMember {
  name: string;
  isClaimed: boolean;
  membership: (ImportedTerms & { status: MembershipStatus }) | null;
}

export type RowOutcome = 'new' | 'changed' | 'unchanged';

export interface RowChange {
  outcome: RowOutcome;
  /** The terms to store, or null if the membership stays as it is. */
  terms: ImportedTerms | null;
  /** How `terms` differ from an existing membership. They name nobody, so they can be logged. */
  termChanges: string[];
  /** What else the admin should know about the row. */
  notes: string[];
}

/** A row without a date keeps the stored one. A trial never renews. */
function getTerms({ plan, renewsOn }: RosterRow, current?: ImportedTerms | null): ImportedTerms {
  return { plan, renewsOn: plan === 'trial' ? null : (renewsOn ?? current?.renewsOn ?? null) };
}

function listTermChanges(current: ImportedTerms | null, next: ImportedTerms): string[] {
  if (!current) return [`Plan set to ${PLAN_LABELS[next.plan]}`];
  const changes: string[] = [];
  if (next.plan !== current.plan) {
    changes.push(`Plan changed from ${PLAN_LABELS[current.plan]} to ${PLAN_LABELS[next.plan]}`);
  }
  if (next.renewsOn !== current.renewsOn) {
    changes.push(
      next.renewsOn ? `Renewal date set to ${formatDate(next.renewsOn)}` : 'Renewal date removed',
    );
  }
  return changes;
}

/** Why an import must leave the member as they are, if it must. */
function findProtectionReason({ isClaimed, membership }: ExistingMember): string | null {
  if (isClaimed) return 'Has claimed an account, so the file’s details are not applied';
  const isCurrent = !membership || membership.status === 'active' || membership.status === 'trial';
  return isCurrent ? null : 'The membership is not active, and an import reactivates nobody';
}

export function decideRowChange(row: RosterRow, existing: ExistingMember | undefined): RowChange {
  const terms = getTerms(row, existing?.membership);
  if (!existing) return { outcome: 'new', terms, termChanges: [], notes: [] };

  const protectionReason = findProtectionReason(existing);
  if (protectionReason) {
    return { outcome: 'unchanged', terms: null, termChanges: [], notes: [protectionReason] };
  }

  const termChanges = listTermChanges(existing.membership, terms);
  const isRenamed = row.name !== existing.name;
  return {
    outcome: isRenamed || termChanges.length > 0 ? 'changed' : 'unchanged',
    terms: termChanges.length > 0 ? terms : null,
    termChanges,
    notes: isRenamed ? [`Name changed from ${existing.name}`] : [],
  };
}

/** Whether storing the change makes a payment due at once. */
export function makesPaymentDue(
  { terms }: RowChange,
  pricedPlans: Plan[],
  today: CalendarDate,
): boolean {
  if (!terms?.renewsOn) return false;
  return terms.renewsOn <= today && pricedPlans.includes(terms.plan);
}
