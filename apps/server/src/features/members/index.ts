import type { membersContract } from '@runclub/contract/features/members';
import type { Handlers } from '../../http/handler';
import { addMember } from './add-member';
import { changeMemberEmail } from './change-member-email';
import { countMembers } from './count-members';
import { dismissSetupChecklist } from './dismiss-setup-checklist';
import { exportMembers } from './export-members';
import { getMember } from './get-member';
import { getSetupChecklist } from './get-setup-checklist';
import { inviteMember } from './invite-member';
import { inviteUnclaimedMembers } from './invite-unclaimed-members';
import { listAdminLog } from './list-admin-log';
import { listMembers } from './list-members';
import { removeMember } from './remove-member';
import { renameMember } from './rename-member';
import { setMemberRole } from './set-member-role';

export const memberHandlers: Handlers<typeof membersContract> = {
  listMembers,
  countMembers,
  getMember,
  addMember,
  renameMember,
  setMemberRole,
  changeMemberEmail,
  inviteMember,
  inviteUnclaimedMembers,
  removeMember,
  exportMembers,
  listAdminLog,
  getSetupChecklist,
  dismissSetupChecklist,
};
