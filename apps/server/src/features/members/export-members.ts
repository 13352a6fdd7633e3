import type { ExportedFile } from '@runclub/contract/exported-file';
import { MEMBERSHIP_STATUS_LABELS, PLAN_LABELS } from '@runclub/domain/membership';
import { ROLE_LABELS } from '@runclub/domain/permissions';
import type { Context } from '../../context';
import { createCsvFile } from '../../csv';
import { listMembers } from './list-members';

/** The import recognizes the first five titles, so an export can be edited and imported again. */
const HEADER = ['Name', 'Email', 'Plan', 'Status', 'Renewal date', 'Role', 'Claimed', 'Suspended'];

export async function exportMembers(context: Context): Promise<ExportedFile> {
  const { members } = await listMembers(context);
  const rows = members.map(({ name, email, membership, role, isClaimed, suspensionReason }) => [
    name,
    email,
    membership && PLAN_LABELS[membership.plan],
    membership && MEMBERSHIP_STATUS_LABELS[membership.status],
    membership?.renewsOn ?? null,
    ROLE_LABELS[role],
    isClaimed ? 'Yes' : 'No',
    suspensionReason === null ? 'No' : 'Yes',
  ]);
  return createCsvFile(`members-${context.today}.csv`, HEADER, rows);
}
