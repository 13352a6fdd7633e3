import type { ExportedFile } from '@runclub/contract/exported-file';
import type { MemberSummary } from '@runclub/contract/features/members';
import { MEMBERSHIP_STATUS_LABELS, PLAN_LABELS } from '@runclub/domain/membership';
import { ROLE_LABELS } from '@runclub/domain/permissions';
import { BATCH_SIZE } from '../../batches';
import type { Context } from '../../context';
import { createCsvFile } from '../../csv';
import { loadMemberPage } from './list-members';

/** The import recognizes the first five titles, so an export can be edited and imported again. */
const HEADER = ['Name', 'Email', 'Plan', 'Status', 'Renewal date', 'Role', 'Claimed', 'Suspended'];

function formatRow(member: MemberSummary): (string | null)[] {
  const { name, email, membership, role, isClaimed, suspensionReason } = member;
  return [
    name,
    email,
    membership && PLAN_LABELS[membership.plan],
    membership && MEMBERSHIP_STATUS_LABELS[membership.status],
    membership?.renewsOn ?? null,
    ROLE_LABELS[role],
    isClaimed ? 'Yes' : 'No',
    suspensionReason === null ? 'No' : 'Yes',
  ];
}

/** Reads page by page, so that other requests are served in between. */
export async function exportMembers(context: Context): Promise<ExportedFile> {
  let page = await loadMemberPage(context, {}, BATCH_SIZE);
  const rows = page.members.map(formatRow);
  while (page.nextCursor) {
    page = await loadMemberPage(context, { cursor: page.nextCursor }, BATCH_SIZE);
    rows.push(...page.members.map(formatRow));
  }
  return createCsvFile(`members-${context.today}.csv`, HEADER, rows);
}
