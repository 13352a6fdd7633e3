import { decideRowChange, type RowChange } from '@runclub/domain/roster/changes';
import type { RosterRow } from '@runclub/domain/roster/roster';
import type { Context } from '../../context';
import { findErasedEmails } from '../privacy/erased-emails';
import { findMembersByEmail } from './store';

export interface ComparedRow<Row extends RosterRow = RosterRow> {
  row: Row;
  /** Null if the address is not on the roster. */
  memberId: string | null;
  /** Whether the address is off the roster because its account was deleted. */
  isErased: boolean;
  change: RowChange;
}

/** Compares one batch of rows with the roster. */
export async function compareRows<Row extends RosterRow>(
  context: Context,
  rows: Row[],
): Promise<ComparedRow<Row>[]> {
  const emails = rows.map((row) => row.email);
  const members = await findMembersByEmail(context.db, emails);
  const erasedEmails = await findErasedEmails(
    context,
    emails.filter((email) => !members.has(email)),
  );
  return rows.map((row) => {
    const member = members.get(row.email);
    return {
      row,
      memberId: member?.id ?? null,
      isErased: erasedEmails.has(row.email),
      change: decideRowChange(row, member),
    };
  });
}
