import type { FunctionName } from '@runclub/contract';
import { ApiError, createOfflineError, type ErrorDetails } from '@runclub/contract/errors';
import type { Role } from '@runclub/domain/permissions';
import { createAccountFunctions } from './accounts';
import { createAttendanceFunctions } from './attendance';
import { createBillingFunctions } from './billing';
import { createBookingFunctions } from './bookings';
import { createCalendarFunctions } from './calendar';
import { createChatFunctions } from './chat';
import { createClubFunctions } from './club';
import { createFamilyFunctions } from './families';
import { createGroupFunctions } from './groups';
import { createHomeFunctions } from './home';
import { createLibraryFunctions } from './library';
import { createMemberFunctions } from './members';
import { createModerationFunctions } from './moderation';
import { createNoticeFunctions } from './notices';
import { createPracticeFunctions } from './practices';
import { createPrivacyFunctions } from './privacy';
import { createReportFunctions } from './reports';
import { createResultFunctions } from './results';
import { createRosterImportFunctions } from './roster-import';
import { createStore, type MemoryFunctions } from './store';
import { createWaitlistFunctions } from './waitlist';
import { createWallFunctions } from './wall';
import { createWorkoutFunctions } from './workouts';

/** Seeded data under the contract's function names. It makes the obvious edit and applies no rules. */
export function createMemoryBackend(role: Role = 'member') {
  const store = createStore(role);
  const functions: MemoryFunctions = {
    ...createAccountFunctions(store),
    ...createAttendanceFunctions(store),
    ...createBillingFunctions(store),
    ...createBookingFunctions(store),
    ...createCalendarFunctions(store),
    ...createChatFunctions(store),
    ...createClubFunctions(store),
    ...createFamilyFunctions(store),
    ...createGroupFunctions(store),
    ...createHomeFunctions(store),
    ...createLibraryFunctions(store),
    ...createMemberFunctions(store),
    ...createModerationFunctions(store),
    ...createNoticeFunctions(store),
    ...createPracticeFunctions(store),
    ...createPrivacyFunctions(store),
    ...createReportFunctions(store),
    ...createResultFunctions(store),
    ...createRosterImportFunctions(),
    ...createWaitlistFunctions(store),
    ...createWallFunctions(store),
    ...createWorkoutFunctions(store),
  };

  const backend = {
    serverUrl: 'https://club.example.com',
    store,
    /** A test may replace an entry to script a response. */
    functions,
    isOffline: false,
    upload: jest.fn(),

    async call(name, input) {
      if (backend.isOffline) throw createOfflineError();
      return JSON.parse(JSON.stringify(functions[name](input) ?? {}));
    },

    refuseCalls(name: FunctionName, details: ErrorDetails, status = 409) {
      functions[name] = () => {
        throw new ApiError(status, details);
      };
    },
  };
  return backend;
}
