import type { Contract } from '@runclub/contract';
import type { Handlers } from '../http/handler';
import { accountHandlers } from './accounts';
import { attendanceHandlers } from './attendance';
import { billingHandlers } from './billing';
import { bookingHandlers } from './bookings';
import { calendarHandlers } from './calendar';
import { chatHandlers } from './chat';
import { clubHandlers } from './club';
import { familyHandlers } from './families';
import { groupHandlers } from './groups';
import { homeHandlers } from './home';
import { libraryHandlers } from './library';
import { memberHandlers } from './members';
import { moderationHandlers } from './moderation';
import { noticeHandlers } from './notices';
import { practiceHandlers } from './practices';
import { privacyHandlers } from './privacy';
import { reportHandlers } from './reports';
import { resultHandlers } from './results';
import { rosterImportHandlers } from './roster-import';
import { waitlistHandlers } from './waitlist';
import { wallHandlers } from './wall';
import { workoutHandlers } from './workouts';

export const handlers: Handlers<Contract> = {
  ...accountHandlers,
  ...attendanceHandlers,
  ...billingHandlers,
  ...bookingHandlers,
  ...calendarHandlers,
  ...chatHandlers,
  ...clubHandlers,
  ...familyHandlers,
  ...groupHandlers,
  ...homeHandlers,
  ...libraryHandlers,
  ...memberHandlers,
  ...moderationHandlers,
  ...noticeHandlers,
  ...practiceHandlers,
  ...privacyHandlers,
  ...reportHandlers,
  ...resultHandlers,
  ...rosterImportHandlers,
  ...waitlistHandlers,
  ...wallHandlers,
  ...workoutHandlers,
};
