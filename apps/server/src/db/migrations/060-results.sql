-- Personal records are not stored: they are derived from these rows.
create table results (
  id uuid primary key default gen_random_uuid(),
  -- Orders the results of one date.
  sequence_number bigint not null generated always as identity,
  athlete_id uuid not null references athletes on delete cascade,
  distance text not null check (distance in ('mile', '5k', '10k', 'half', 'marathon')),
  time_sec integer not null check (time_sec > 0),
  date date not null,
  source text not null check (source in ('coach', 'self')),
  -- Set for a result of a time trial.
  practice_id uuid references practices on delete set null,
  unique (practice_id, athlete_id)
);
create index results_athlete on results (athlete_id, date, sequence_number)
  include (distance, time_sec);
create index results_date on results (date);
