import type { Contract } from '@runclub/contract';
import type { Handlers } from '../http/handler';
import { accountHandlers } from './accounts';
import { bookingHandlers } from './bookings';
import { clubHandlers } from './club';
import { homeHandlers } from './home';
import { practiceHandlers } from './practices';
import { workoutHandlers } from './workouts';

export const handlers: Handlers<Contract> = {
  ...accountHandlers,
  ...bookingHandlers,
  ...clubHandlers,
  ...homeHandlers,
  ...practiceHandlers,
  ...workoutHandlers,
};
