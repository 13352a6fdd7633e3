import { type AccessRows, ADMINS } from './access-row';

export default {
  listMembers: { allowed: ADMINS, arrange: () => ({}) },
  countMembers: { allowed: ADMINS, arrange: () => ({}) },
  getMember: { allowed: ADMINS, arrange: (_, member) => ({ memberId: member.id }) },
  addMember: {
    allowed: ADMINS,
    arrange: () => ({ email: 'ana@example.com', name: 'Ana Ruiz', plan: 'trial' }),
  },
  renameMember: {
    allowed: ADMINS,
    arrange: (_, member) => ({ memberId: member.id, name: 'Ana Ruiz' }),
  },
  setMemberRole: {
    allowed: ADMINS,
    arrange: (_, member) => ({ memberId: member.id, role: 'coach' }),
  },
  changeMemberEmail: {
    allowed: ADMINS,
    arrange: (_, member) => ({
      memberId: member.id,
      email: 'new@example.com',
      repeatedEmail: 'new@example.com',
    }),
  },
  inviteMember: {
    allowed: ADMINS,
    arrange: async (club) => ({ memberId: (await club.addUnclaimedMember()).id }),
  },
  inviteUnclaimedMembers: { allowed: ADMINS, arrange: () => ({}) },
  removeMember: { allowed: ADMINS, arrange: (_, member) => ({ memberId: member.id }) },
  exportMembers: { allowed: ADMINS, arrange: () => ({}) },
  listAdminLog: { allowed: ADMINS, arrange: () => ({}) },
  getSetupChecklist: { allowed: ADMINS, arrange: () => ({}) },
  dismissSetupChecklist: { allowed: ADMINS, arrange: () => ({}) },
} satisfies AccessRows;
