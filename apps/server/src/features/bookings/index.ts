import type { bookingsContract } from '@runclub/contract/features/bookings';
import type { Handlers } from '../../http/handler';
import { bookPractice } from './book';
import { bookSeries } from './book-series';
import { cancelBooking } from './cancel';

export const bookingHandlers: Handlers<typeof bookingsContract> = {
  book: bookPractice,
  bookSeries,
  cancel: cancelBooking,
};
