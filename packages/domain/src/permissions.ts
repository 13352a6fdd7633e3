import type { MembershipStatus } from './membership';

/** Each role includes the ones before it. Being a guardian follows from having a child. */
export const ROLES = ['member', 'coach', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const ROLE_LABELS: Record<Role, string> = {
  member: 'Member',
  coach: 'Coach',
  admin: 'Admin',
};

export interface Permissions {
  /** Profile, family, history, schedule and membership. Never withdrawn. */
  account: boolean;
  /** Attempt a booking. Whether a membership covers it is decided per athlete. */
  book: boolean;
  /** Workouts and the library. */
  train: boolean;
  readWall: boolean;
  writeWall: boolean;
  readChat: boolean;
  writeChat: boolean;
  coach: boolean;
  admin: boolean;
}

export type Permission = keyof Permissions;

export interface PermissionFacts {
  role: Role;
  isSuspended: boolean;
  isGuardian: boolean;
  /** Null for a second guardian who has no membership of their own. */
  membershipStatus: MembershipStatus | null;
}

export function getPermissions(facts: PermissionFacts): Permissions {
  const { role, isSuspended, isGuardian, membershipStatus: status } = facts;
  const isCoach = role !== 'member' && !isSuspended;
  const isCurrentMember = status === 'trial' || status === 'active' || status === 'pastDue';
  const readChat = isCoach || isCurrentMember;
  const readWall = readChat || status === 'paused';
  return {
    account: true,
    book: !isSuspended,
    train: isCoach || isCurrentMember || (status === null && isGuardian),
    readWall,
    writeWall: readWall && !isSuspended,
    readChat,
    writeChat: readChat && !isSuspended,
    coach: isCoach,
    admin: isCoach && role === 'admin',
  };
}
