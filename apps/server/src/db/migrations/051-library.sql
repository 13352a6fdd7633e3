create table library_items (
  id uuid primary key default gen_random_uuid(),
  ordinal integer not null generated always as identity,
  category text not null check (category in ('strength', 'mobility', 'plan')),
  title text not null,
  body text not null,
  -- Empty for a plan.
  exercises jsonb not null default '[]',
  -- Zero for a routine. It is stored because a plan's week may have no sessions.
  week_count integer not null default 0,
  is_archived boolean not null default false,
  is_starter boolean not null default false,
  author_id uuid references users on delete set null
);
create index library_items_author on library_items (author_id);

create table plan_sessions (
  id uuid primary key,
  item_id uuid not null references library_items,
  week_index integer not null,
  session_index integer not null,
  title text not null,
  notes text not null,
  zone text check (zone in ('easy', 'tempo', 'threshold', 'interval', 'rep')),
  routine_id uuid references library_items
);
create index plan_sessions_item on plan_sessions (item_id, week_index, session_index);
create index plan_sessions_routine on plan_sessions (routine_id);

create table plan_progress (
  athlete_id uuid not null references athletes on delete cascade,
  item_id uuid not null references library_items,
  started_on date not null,
  primary key (athlete_id, item_id)
);
create index plan_progress_item on plan_progress (item_id);

create table done_sessions (
  athlete_id uuid not null,
  item_id uuid not null,
  session_id uuid not null references plan_sessions on delete cascade,
  primary key (athlete_id, item_id, session_id),
  foreign key (athlete_id, item_id) references plan_progress on delete cascade
);
create index done_sessions_session on done_sessions (session_id);

-- One row for each uploaded file in the media directory.
create table videos (
  id uuid primary key default gen_random_uuid(),
  -- The upload, or the latest save of a routine that uses it.
  last_used_at timestamptz not null
);
