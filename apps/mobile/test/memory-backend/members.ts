import type { AdminLogItem, MemberDetail } from '@runclub/contract/features/members';
import { getInitialStatus } from '@runclub/domain/membership';
import { matchesSearch } from '@runclub/domain/text';
import { createId, type MemoryFunctions, type Store } from './store';

export const PARENT_ID = createId(1001);

function createMember(fields: Partial<MemberDetail>): MemberDetail {
  return {
    id: createId(1000),
    name: '',
    displayName: null,
    email: '',
    role: 'member',
    isClaimed: false,
    invitedOn: null,
    suspensionReason: null,
    membership: { plan: 'full', status: 'active', renewsOn: null },
    trialEndsOn: null,
    children: [],
    ...fields,
  };
}

export function createMemberFunctions({ account, now }: Store): MemoryFunctions {
  const today = now.slice(0, 10);
  const { id, displayName, email, role } = account;
  let members = [
    createMember({ id, name: displayName, email, role, isClaimed: true }),
    createMember({
      id: PARENT_ID,
      name: 'Pat Lund',
      email: 'pat@example.com',
      isClaimed: true,
      children: [{ id: createId(1002), name: 'Mia Lund', hasOtherGuardian: false }],
    }),
    createMember({ id: createId(1003), name: 'Zoë O’Neil', email: 'zoe@example.com' }),
  ];
  const logEntry: AdminLogItem = {
    id: '1',
    date: today,
    time: '08:30',
    description: 'Role changed from Coach to Member',
    isAutomatic: false,
    actorName: displayName,
    memberId: PARENT_ID,
    memberName: 'Pat Lund',
  };
  let isSetupDismissed = false;

  const getMember = ({ memberId }) => members.find((member) => member.id === memberId);
  const updateMember = ({ memberId, ...fields }) =>
    void Object.assign(getMember({ memberId }), fields);

  return {
    listMembers: ({ search = '', filter }) => ({
      members: members.filter(
        ({ name, isClaimed }) =>
          matchesSearch(name, search) && !(filter === 'unclaimed' && isClaimed),
      ),
      nextCursor: null,
    }),
    countMembers() {
      const unclaimed = members.filter((member) => !member.isClaimed);
      const uninvitedCount = unclaimed.filter((member) => !member.invitedOn).length;
      return {
        byFilter: {
          all: members.length,
          unclaimed: unclaimed.length,
          trialEnding: 0,
          pastDue: 0,
          coaches: 1,
        },
        invitableCount: uninvitedCount,
        uninvitedCount,
      };
    },
    getMember,
    addMember({ name, email, plan, sendInvitation }) {
      const membership = { plan, status: getInitialStatus(plan), renewsOn: null };
      const member = createMember({
        name,
        email,
        membership,
        invitedOn: sendInvitation ? today : null,
      });
      members.push(member);
      return { id: member.id };
    },
    renameMember: updateMember,
    setMemberRole: updateMember,
    changeMemberEmail: ({ memberId, email }) => updateMember({ memberId, email }),
    inviteMember: ({ memberId }) => updateMember({ memberId, invitedOn: today }),
    inviteUnclaimedMembers() {
      const recipients = members.filter((member) => !member.isClaimed);
      for (const member of recipients) member.invitedOn = today;
      return { invitedCount: recipients.length };
    },
    removeMember({ memberId }) {
      members = members.filter((member) => member.id !== memberId);
    },
    exportMembers: () => ({
      name: `members-${today}.csv`,
      mimeType: 'text/csv',
      encoding: 'utf8',
      content: members.map((member) => member.name).join('\n'),
    }),
    listAdminLog: () => ({ entries: [logEntry], nextCursor: null }),
    getSetupChecklist() {
      const club = account.club.contactEmail !== null;
      return {
        isVisible: !club && !isSetupDismissed,
        isDone: { club, prices: false, consent: false, members: true, practice: true },
      };
    },
    dismissSetupChecklist() {
      isSetupDismissed = true;
    },
  };
}
