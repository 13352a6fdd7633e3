-- Entries change only under their practice's lock, so sequence order is the order of joining.
create table waitlist_entries (
  practice_id uuid not null references practices,
  athlete_id uuid not null references athletes on delete cascade,
  sequence bigint generated always as identity,
  -- A child keeps the entry when this guardian leaves and another remains.
  joined_by uuid references users on delete set null,
  -- Whether the family was told of an open spot, and nobody has booked since.
  is_notified boolean not null default false,
  primary key (practice_id, athlete_id)
);
create index waitlist_entries_athlete on waitlist_entries (athlete_id);
create index waitlist_entries_joined_by on waitlist_entries (joined_by);
