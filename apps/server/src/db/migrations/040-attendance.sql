alter table bookings
  add column checked_out boolean not null default false,
  add column check_out_marked_at timestamptz;

-- Holds only upcoming bookings, so that the no-show job does not scan past years.
create index bookings_unchecked on bookings (practice_id) where status = 'booked';
