import type { TestClub } from '../support/test-club';
import type { AccessRow, AccessRows, CallerKind } from './access-row';

const rowsByFile = import.meta.glob('./*.rows.ts', { eager: true, import: 'default' });

export const accessTable: AccessRows = Object.assign({}, ...Object.values(rowsByFile));

/** Arranges a row's records, and returns its input with a client of the given kind. */
export async function arrangeCall(club: TestClub, row: AccessRow, kind: CallerKind) {
  const member = await club.addUser();
  const input = await row.arrange(club, member);

  if (kind === 'signedOut') return { input, client: club.signedOut };
  if (kind === 'otherFamily') return { input, client: await club.addUser() };
  if (kind === 'coach' || kind === 'admin')
    return { input, client: await club.addUser({ role: kind }) };
  if (kind === 'suspended') await club.suspendUser(member);
  if (kind === 'lapsed') {
    await club.db
      .updateTable('memberships')
      .set({ status: 'expired' })
      .where('member_id', '=', member.id)
      .execute();
  }
  return { input, client: member };
}
