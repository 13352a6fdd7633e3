import type { FunctionName } from '@runclub/contract';
import { ApiError, createOfflineError, type ErrorDetails } from '@runclub/contract/errors';
import type { Role } from '@runclub/domain/permissions';
import { createAccountFunctions } from './accounts';
import { createBookingFunctions } from './bookings';
import { createClubFunctions } from './club';
import { createHomeFunctions } from './home';
import { createPracticeFunctions } from './practices';
import { createStore, type MemoryFunctions } from './store';
import { createWorkoutFunctions } from './workouts';

/** Seeded data under the contract's function names. It makes the obvious edit and applies no rules. */
export function createMemoryBackend(role: Role = 'member') {
  const store = createStore(role);
  const functions: MemoryFunctions = {
    ...createAccountFunctions(store),
    ...createBookingFunctions(store),
    ...createClubFunctions(store),
    ...createHomeFunctions(store),
    ...createPracticeFunctions(store),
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
