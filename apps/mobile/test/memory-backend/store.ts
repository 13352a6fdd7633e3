import type { FunctionName, Input, Output } from '@runclub/contract';
import type { Account } from '@runclub/contract/features/accounts';
import type { ScheduledPractice } from '@runclub/contract/features/practices';
import type { Workout } from '@runclub/contract/features/workouts';
import { getPermissions, type Role } from '@runclub/domain/permissions';

export type MemoryFunctions = {
  [Name in FunctionName]?: (input: Input<Name>) => Output<Name> | void;
};

/** The data that several features share. A feature keeps the rest beside its own functions. */
export interface Store {
  now: string;
  account: Account;
  practices: ScheduledPractice[];
  workouts: Workout[];
}

/** A valid id that is the same on every run. */
export function createId(index: number) {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export function createStore(role: Role): Store {
  return {
    now: '2027-03-09T14:00:00.000Z',
    account: {
      id: createId(1),
      email: 'ana@example.com',
      displayName: 'Ana Ruiz',
      hasChosenName: true,
      role,
      permissions: getPermissions({
        role,
        isSuspended: false,
        isGuardian: false,
        membershipStatus: 'active',
      }),
      suspensionReason: null,
      paceUnit: 'km',
      membership: { id: createId(2), plan: 'full', status: 'active', renewsOn: null },
      athletes: [
        {
          id: createId(3),
          kind: 'self',
          name: 'Ana Ruiz',
          birthDate: null,
          emergencyPhone: null,
          raceTime: null,
          active: true,
        },
      ],
      consentVersion: '1',
      club: {
        name: 'Riverside Runners',
        contactEmail: 'hello@example.com',
        timeZone: 'America/New_York',
      },
    },
    practices: [
      {
        id: createId(4),
        title: 'Track night',
        program: 'adult',
        startsAt: '2027-03-09T23:00:00.000Z',
        date: '2027-03-09',
        time: '18:00',
        durationMin: 90,
        locationText: 'Riverside Stadium',
        capacity: 20,
        spotsLeft: 3,
        cancelled: false,
        bookedAthleteIds: [],
        isWaitlisted: false,
      },
    ],
    workouts: [
      {
        id: createId(5),
        title: 'Long tempo',
        program: null,
        weekStart: '2027-03-08',
        date: '2027-03-09',
        steps: [
          { type: 'warmup', reps: 1, distanceM: null, durationSec: 600, zone: 'easy' },
          { type: 'run', reps: 2, distanceM: 3000, durationSec: null, zone: 'tempo' },
        ],
      },
    ],
  };
}
