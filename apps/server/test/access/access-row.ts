import type { FunctionName, Input } from '@runclub/contract';
import type { TestClub, TestUser } from '../support/test-club';

/**
 * `member` owns the records that the input refers to. `suspended` and `lapsed` are that same owner,
 * after a suspension or with an expired membership. The others are unrelated to the owner.
 */
export const CALLER_KINDS = [
  'signedOut',
  'member',
  'otherFamily',
  'suspended',
  'lapsed',
  'coach',
  'admin',
] as const;
export type CallerKind = (typeof CALLER_KINDS)[number];

export const EVERYONE = [...CALLER_KINDS];
export const SIGNED_IN = CALLER_KINDS.filter((kind) => kind !== 'signedOut');
export const CURRENT_MEMBERS = SIGNED_IN.filter((kind) => kind !== 'lapsed');
export const OWNER: CallerKind[] = ['member', 'suspended', 'lapsed'];
export const COACHES: CallerKind[] = ['coach', 'admin'];
export const ADMINS: CallerKind[] = ['admin'];

export interface AccessRow<Name extends FunctionName = FunctionName> {
  allowed: readonly CallerKind[];
  /** Callers who pass the access check, and the code with which a rule then refuses them. */
  refused?: Partial<Record<CallerKind, string>>;
  /** Creates the records that the call needs, and returns an input with which it succeeds. */
  arrange: (club: TestClub, member: TestUser) => Input<Name> | Promise<Input<Name>>;
}

export type AccessRows = { [Name in FunctionName]?: AccessRow<Name> };
