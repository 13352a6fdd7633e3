import type { InferType } from 'yup';
import { accountsContract } from './features/accounts';
import { attendanceContract } from './features/attendance';
import { billingContract } from './features/billing';
import { bookingsContract } from './features/bookings';
import { calendarContract } from './features/calendar';
import { chatContract } from './features/chat';
import { clubContract } from './features/club';
import { familiesContract } from './features/families';
import { groupsContract } from './features/groups';
import { homeContract } from './features/home';
import { libraryContract } from './features/library';
import { membersContract } from './features/members';
import { moderationContract } from './features/moderation';
import { noticesContract } from './features/notices';
import { practicesContract } from './features/practices';
import { privacyContract } from './features/privacy';
import { reportsContract } from './features/reports';
import { resultsContract } from './features/results';
import { rosterImportContract } from './features/roster-import';
import { waitlistContract } from './features/waitlist';
import { wallContract } from './features/wall';
import { workoutsContract } from './features/workouts';

export const contract = {
  ...accountsContract,
  ...attendanceContract,
  ...billingContract,
  ...bookingsContract,
  ...calendarContract,
  ...chatContract,
  ...clubContract,
  ...familiesContract,
  ...groupsContract,
  ...homeContract,
  ...libraryContract,
  ...membersContract,
  ...moderationContract,
  ...noticesContract,
  ...practicesContract,
  ...privacyContract,
  ...reportsContract,
  ...resultsContract,
  ...rosterImportContract,
  ...waitlistContract,
  ...wallContract,
  ...workoutsContract,
};

export type Contract = typeof contract;
export type FunctionName = keyof Contract;
export type Input<Name extends FunctionName> = InferType<Contract[Name]['input']>;
export type Output<Name extends FunctionName> = NonNullable<Contract[Name]['output']['type']>;

export const FUNCTION_NAMES = Object.keys(contract) as FunctionName[];
