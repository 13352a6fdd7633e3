create table workouts (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  week_start date not null check (extract(isodow from week_start) = 1),
  date date check (date between week_start and week_start + 6),
  steps jsonb not null,
  author_id uuid references users on delete set null
);
create index workouts_week on workouts (week_start);

create table practices (
  id uuid primary key default gen_random_uuid(),
  series_id uuid not null,
  title text not null,
  description text not null,
  program text not null check (program in ('adult', 'youth')),
  starts_at timestamptz not null,
  -- starts_at on the club's calendar and wall clock.
  date date not null,
  time text not null check (time ~ '^\d\d:\d\d$'),
  duration_min integer not null check (duration_min > 0),
  location_text text not null,
  capacity integer not null check (capacity > 0),
  workout_id uuid references workouts on delete set null,
  cancelled_at timestamptz,
  -- Counts edits and the cancellation.
  revision integer not null default 0
);
create index practices_date on practices (date, starts_at);
create index practices_series on practices (series_id, date);
create index practices_workout on practices (workout_id);

-- The reservation, the coach's mark and the no-show deadline are stored independently,
-- so that changing one of them restores whatever status the other two imply.
create table bookings (
  practice_id uuid not null references practices,
  athlete_id uuid not null references athletes,
  reservation text not null
    check (reservation in ('held', 'released', 'practiceCancelled', 'none')),
  attended boolean not null default false,
  marked_at timestamptz,
  is_overdue boolean not null default false,
  status text not null generated always as (
    case
      when attended then 'attended'
      when reservation <> 'held' then 'cancelled'
      when is_overdue then 'noShow'
      else 'booked'
    end
  ) stored,
  booked_by uuid references users on delete set null,
  trial_membership_id uuid references memberships on delete set null,
  created_at timestamptz not null,
  primary key (practice_id, athlete_id)
);
create index bookings_spots on bookings (practice_id, athlete_id)
  where status in ('booked', 'attended');
create index bookings_athlete on bookings (athlete_id, status) include (practice_id);
create index bookings_booked_by on bookings (booked_by);
create index bookings_trial on bookings (trial_membership_id)
  where trial_membership_id is not null;
