import { addDays } from '@runclub/domain/calendar';
import { normalizeSearchText } from '@runclub/domain/text';
import type { Context } from '../../src/context';
import { enrollMembers } from '../../src/features/accounts/enroll-members';
import { insertChild, type InsertedUser, insertUser, type UserFields } from '../factories';

export const DEMO_EMAILS = {
  admin: 'admin@example.com',
  coach: 'coach@example.com',
  member: 'member@example.com',
  parent: 'parent@example.com',
  trial: 'trial@example.com',
  unclaimed: 'user@example.com',
};

export interface DemoChild {
  athleteId: string;
  guardianId: string;
}

export interface DemoPeople {
  admin: InsertedUser;
  coach: InsertedUser;
  member: InsertedUser;
  parent: InsertedUser;
  trial: InsertedUser;
  /** Active adults besides the named accounts. */
  runners: InsertedUser[];
  /** The first two are the children of `parent`. */
  children: DemoChild[];
}

// prettier-ignore
const RUNNER_NAMES = [
  'Amara Nwosu', 'Tomás Herrera', 'Yuki Tanaka', 'Priya Raman', 'Jonas Weber', 'Leila Haddad',
  'Owen Gallagher', 'Mei Chen', 'Kwame Boateng', 'Sofia Marchetti', 'Noah Lindqvist',
  'Hannah Brooks', 'Rafael Costa', 'Ingrid Solberg', 'Samir Qureshi', 'Chloé Dubois',
  'Elijah Carter', 'Nadia Petrova', 'Theo Papadakis', 'Grace Kim', 'Mateo Vargas',
  'Alexandra Montgomery-Fitzgerald', 'Idris Bello', 'Freya Walsh',
];

const OTHER_CHILDREN_NAMES = ['Zuri', 'Nico', 'Hana', 'Arjun', 'Emil', 'Rana'];

function describeRunner(name: string, index: number): UserFields {
  const hasRaceTime = index % 8 !== 7;
  return {
    email: `${normalizeSearchText(name).replaceAll(' ', '.')}@example.com`,
    name,
    plan: 'full',
    // A prime stride spreads the 5K times from 17:30 to 31:30 without sorting them by index.
    raceTime: hasRaceTime ? { distance: '5k', timeSec: 1050 + ((index * 157) % 840) } : undefined,
    emergencyPhone: `(212) 555-01${10 + index}`,
  };
}

async function seedChildren(
  context: Context,
  parent: InsertedUser,
  runners: InsertedUser[],
): Promise<DemoChild[]> {
  const families = [
    { guardian: parent, firstName: 'Mia' },
    { guardian: parent, firstName: 'Leo' },
    ...OTHER_CHILDREN_NAMES.map((firstName, index) => ({
      guardian: runners[index] ?? parent,
      firstName,
    })),
  ];
  const children: DemoChild[] = [];
  for (const [index, { guardian, firstName }] of families.entries()) {
    const athleteId = await insertChild(context, guardian.id, {
      name: guardian.name.replace(/^\S+/, firstName),
      birthDate: addDays(context.today, -4700 + ((index * 700) % 1900)),
      emergencyPhone: `(212) 555-01${70 + index}`,
      raceTime: index % 3 === 1 ? undefined : { distance: '5k', timeSec: 1620 + index * 45 },
    });
    children.push({ athleteId, guardianId: guardian.id });
  }
  return children;
}

export async function seedPeople(context: Context): Promise<DemoPeople> {
  // Replaces the unclaimed first admin that the server put on the empty roster.
  await context.db.deleteFrom('athletes').execute();
  await context.db.deleteFrom('members').execute();

  const admin = await insertUser(context, {
    email: DEMO_EMAILS.admin,
    name: 'Dana Whitfield',
    plan: 'full',
    role: 'admin',
    raceTime: { distance: 'half', timeSec: 6300 },
  });
  const coach = await insertUser(context, {
    email: DEMO_EMAILS.coach,
    name: 'Marcus Adeyemi',
    plan: 'full',
    role: 'coach',
    raceTime: { distance: '10k', timeSec: 2230 },
  });
  const member = await insertUser(context, {
    email: DEMO_EMAILS.member,
    name: 'Elena Novak',
    plan: 'full',
    renewsOn: addDays(context.today, 40),
    raceTime: { distance: '5k', timeSec: 1500 },
    emergencyPhone: '(212) 555-0101',
  });
  const parent = await insertUser(context, {
    email: DEMO_EMAILS.parent,
    name: 'Robin Keller',
    plan: 'youth',
    renewsOn: addDays(context.today, 75),
  });
  const trial = await insertUser(context, {
    email: DEMO_EMAILS.trial,
    name: 'Jamie Fox',
    plan: 'trial',
  });
  await enrollMembers(context, [
    { email: DEMO_EMAILS.unclaimed, name: 'Sam Rivera', plan: 'full' },
    { email: 'bea.santos@example.com', name: 'Bea Santos', plan: 'full' },
    { email: 'viktor.hale@example.com', name: 'Viktor Hale', plan: 'trial' },
  ]);

  const runners: InsertedUser[] = [];
  for (const [index, name] of RUNNER_NAMES.entries()) {
    runners.push(await insertUser(context, describeRunner(name, index)));
  }
  const children = await seedChildren(context, parent, runners);
  return { admin, coach, member, parent, trial, runners, children };
}
