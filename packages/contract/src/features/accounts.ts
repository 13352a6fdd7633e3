import type { CalendarDate, Instant } from '@runclub/domain/calendar';
import type { MembershipStatus, Plan } from '@runclub/domain/membership';
import { PACE_UNITS, type PaceUnit, type RaceTime } from '@runclub/domain/paces';
import type { Permissions, Role } from '@runclub/domain/permissions';
import type { AthleteKind } from '@runclub/domain/practice';
import { CODE_LENGTH } from '@runclub/domain/sign-in';
import { object } from 'yup';
import { declareOutput, type FeatureContract, NO_OUTPUT } from '../define';
import { checkedString, choice, email, singleLine } from '../fields';
import type { Club } from './club';

export interface Athlete {
  id: string;
  kind: AthleteKind;
  name: string;
  birthDate: CalendarDate | null;
  emergencyPhone: string | null;
  raceTime: RaceTime | null;
  active: boolean;
}

export interface MembershipSummary {
  id: string;
  plan: Plan;
  status: MembershipStatus;
  renewsOn: CalendarDate | null;
}

export interface Account {
  id: string;
  email: string;
  displayName: string;
  /** False from the claim until the name step is completed. */
  hasChosenName: boolean;
  role: Role;
  permissions: Permissions;
  /** Null unless the account is suspended. */
  suspensionReason: string | null;
  paceUnit: PaceUnit;
  membership: MembershipSummary | null;
  /** The user's own profile first, then their children. */
  athletes: Athlete[];
  /** The version of the club's current consent text. */
  consentVersion: string;
  club: Club;
}

/** Lets the app derive the club's date without a time zone database or a correct device clock. */
export interface ClockReading {
  now: Instant;
  utcOffsetMin: number;
}

const CODE_PATTERN = new RegExp(`^\\d{${CODE_LENGTH}}$`);

/** Stands in for a name until the name step, when the roster has none that is surely the adult's. */
export const UNKNOWN_NAME = 'New member';

export const accountsContract = {
  requestCode: {
    access: 'public',
    input: object({ email: email() }),
    output: NO_OUTPUT,
    refusals: ['notOnRoster', 'undeliverable'],
  },
  verifyCode: {
    access: 'public',
    input: object({
      email: email(),
      code: checkedString((code) => CODE_PATTERN.test(code), 'Enter the six-digit code').transform(
        (code: string) => code.normalize('NFKC').replace(/[\s-]/g, ''),
      ),
    }),
    output: declareOutput<{ token: string }>(),
    refusals: ['wrongCode'],
  },
  me: {
    access: 'account',
    input: object({}),
    output: declareOutput<Account & { clock: ClockReading }>(),
    offlineDays: 90,
  },
  updateProfile: {
    access: 'account',
    input: object({
      displayName: singleLine(60, 'Enter your name').optional(),
      paceUnit: choice(PACE_UNITS).optional(),
    }),
    output: NO_OUTPUT,
  },
  signOut: {
    access: 'account',
    input: object({}),
    output: NO_OUTPUT,
  },
} as const satisfies FeatureContract;
