import type { CalendarDate, WallTime } from '@runclub/domain/calendar';
import { MEMBER_FILTERS, type MemberFilter } from '@runclub/domain/member-filters';
import { PLANS } from '@runclub/domain/membership';
import { type Role, ROLES } from '@runclub/domain/permissions';
import { MAX_MEMBER_NAME_LENGTH } from '@runclub/domain/roster/roster';
import { boolean, object, ref } from 'yup';
import { declareOutput, type FeatureContract, NO_OUTPUT } from '../define';
import type { ExportedFile } from '../exported-file';
import { calendarDate, choice, email, id, pageCursor, singleLine, text } from '../fields';
import type { MembershipSummary } from './accounts';

export interface MemberSummary {
  id: string;
  /** On the youth plan this may be a child's name, until the parent has claimed. */
  name: string;
  /** Null until the account is claimed. */
  displayName: string | null;
  email: string;
  role: Role;
  isClaimed: boolean;
  invitedOn: CalendarDate | null;
  suspensionReason: string | null;
  membership: Omit<MembershipSummary, 'id'> | null;
  /** Null unless the member is on a trial whose end is known. */
  trialEndsOn: CalendarDate | null;
}

export interface MemberCounts {
  byFilter: Record<MemberFilter, number>;
  /** The unclaimed members who have had no invitation today. */
  invitableCount: number;
  /** The unclaimed members who have never had one. */
  uninvitedCount: number;
}

export interface MemberDetail extends MemberSummary {
  children: { id: string; name: string; hasOtherGuardian: boolean }[];
}

export interface AdminLogItem {
  id: string;
  date: CalendarDate;
  time: WallTime;
  description: string;
  /** Whether a scheduled job or a payment made the change. */
  isAutomatic: boolean;
  /** Null if the change was automatic, or if the actor's account was deleted. */
  actorName: string | null;
  /** Null for an import or a removal. */
  memberId: string | null;
  memberName: string | null;
}

export type SetupStep = 'club' | 'prices' | 'consent' | 'members' | 'practice';

export const memberFields = {
  email: email(),
  name: singleLine(MAX_MEMBER_NAME_LENGTH, 'Enter a name'),
  plan: choice(PLANS),
  renewsOn: calendarDate().nullable().optional(),
};

export const membersContract = {
  listMembers: {
    access: 'admin',
    input: object({
      search: text(200).optional(),
      filter: choice(MEMBER_FILTERS).optional(),
      /** The previous page's `nextCursor`. */
      cursor: text(2000).optional(),
    }),
    output: declareOutput<{ members: MemberSummary[]; nextCursor: string | null }>(),
  },
  countMembers: {
    access: 'admin',
    input: object({}),
    output: declareOutput<MemberCounts>(),
  },
  getMember: {
    access: 'admin',
    input: object({ memberId: id() }),
    output: declareOutput<MemberDetail>(),
  },
  addMember: {
    access: 'admin',
    input: object({ ...memberFields, sendInvitation: boolean() }),
    output: declareOutput<{ id: string }>(),
  },
  renameMember: {
    access: 'admin',
    input: object({ memberId: id(), name: memberFields.name }),
    output: NO_OUTPUT,
  },
  setMemberRole: {
    access: 'admin',
    input: object({ memberId: id(), role: choice(ROLES) }),
    output: NO_OUTPUT,
    refusals: ['lastAdmin'],
  },
  changeMemberEmail: {
    access: 'admin',
    input: object({
      memberId: id(),
      email: email(),
      repeatedEmail: email().when('email', {
        is: (value: unknown) => email().isValidSync(value),
        then: (schema) => schema.oneOf([ref('email')], 'The two addresses don’t match'),
      }),
    }),
    output: NO_OUTPUT,
  },
  inviteMember: {
    access: 'admin',
    input: object({ memberId: id() }),
    output: NO_OUTPUT,
    refusals: ['alreadyClaimed'],
  },
  inviteUnclaimedMembers: {
    access: 'admin',
    input: object({ includeInvited: boolean() }),
    output: declareOutput<{ invitedCount: number }>(),
  },
  removeMember: {
    access: 'admin',
    input: object({ memberId: id() }),
    output: NO_OUTPUT,
    refusals: ['lastAdmin'],
  },
  exportMembers: {
    access: 'admin',
    input: object({}),
    output: declareOutput<ExportedFile>(),
  },
  listAdminLog: {
    access: 'admin',
    input: object({
      cursor: pageCursor(),
    }),
    output: declareOutput<{ entries: AdminLogItem[]; nextCursor: string | null }>(),
  },
  getSetupChecklist: {
    access: 'admin',
    input: object({}),
    output: declareOutput<{ isVisible: boolean; isDone: Record<SetupStep, boolean> }>(),
  },
  dismissSetupChecklist: {
    access: 'admin',
    input: object({}),
    output: NO_OUTPUT,
  },
} as const satisfies FeatureContract;
