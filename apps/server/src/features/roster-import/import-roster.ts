import type { Input } from '@runclub/contract';
import type { ImportCounts } from '@runclub/contract/features/roster-import';
import { pickRowPerAddress } from '@runclub/domain/roster/shared-addresses';
import { iterateBatches } from '../../batches';
import { type CallerContext, runInTransaction } from '../../context';
import { enrollMembers } from '../accounts/enroll-members';
import { recordChange, recordChanges } from '../members/admin-log';
import { forgetErasedEmails } from '../privacy/erased-emails';
import { type ComparedRow, compareRows } from './compare-rows';
import { lockImports, lockUnclaimedMembers, saveMemberNames, saveMemberships } from './store';

async function addMembers(transaction: CallerContext, newRows: ComparedRow[]): Promise<void> {
  await enrollMembers(
    transaction,
    newRows.map(({ row }) => row),
  );
  await forgetErasedEmails(
    transaction,
    newRows.filter(({ isErased }) => isErased).map(({ row }) => row.email),
  );
}

async function updateMembers(
  transaction: CallerContext,
  changedRows: ComparedRow[],
): Promise<void> {
  const { db, caller } = transaction;
  await saveMemberNames(
    db,
    changedRows.map(({ row }) => row),
  );
  await saveMemberships(
    db,
    changedRows.flatMap(({ row, change }) => (change.terms ? { ...row, ...change.terms } : [])),
  );
  await recordChanges(
    transaction,
    changedRows.flatMap(({ memberId, change }) =>
      change.termChanges.map((termChange) => ({
        actorId: caller.id,
        memberId,
        description: `${termChange} by an import`,
      })),
    ),
  );
}

/** Compares the rows with the roster again, because it may have changed since the preview. */
export function importRoster(
  context: CallerContext,
  { rows, includeErased = false }: Input<'importRoster'>,
): Promise<ImportCounts> {
  const uniqueRows = [...pickRowPerAddress(rows).values()];

  return runInTransaction(context, async (transaction) => {
    const { db, caller } = transaction;
    const counts = { addedCount: 0, changedCount: 0, unchangedCount: 0, erasedCount: 0 };
    await lockImports(db);

    for await (const batch of iterateBatches(uniqueRows)) {
      await lockUnclaimedMembers(db, batch);
      const comparedRows = await compareRows(transaction, batch);
      const includedRows = comparedRows.filter(({ isErased }) => includeErased || !isErased);
      const newRows = includedRows.filter(({ change }) => change.outcome === 'new');
      const changedRows = includedRows.filter(({ change }) => change.outcome === 'changed');
      if (newRows.length > 0) await addMembers(transaction, newRows);
      if (changedRows.length > 0) await updateMembers(transaction, changedRows);

      counts.addedCount += newRows.length;
      counts.changedCount += changedRows.length;
      counts.unchangedCount += includedRows.length - newRows.length - changedRows.length;
      counts.erasedCount += batch.length - includedRows.length;
    }

    if (counts.addedCount + counts.changedCount > 0) {
      const description = `Imported a member list: ${counts.addedCount} new, ${counts.changedCount} changed`;
      await recordChange(transaction, { actorId: caller.id, memberId: null, description });
    }
    return counts;
  });
}
