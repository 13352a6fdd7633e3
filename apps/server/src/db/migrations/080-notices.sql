alter table users
  add column notices_enabled boolean not null default true,
  add column muted_notice_kinds text[] not null default '{}';

-- The start time that the reminder announced, so that a moved practice gets a new reminder.
alter table bookings add column reminded_for timestamptz;

-- Ending a session removes its device's token.
create table push_tokens (
  token text primary key,
  session_id uuid not null references sessions on delete cascade,
  -- Identifies the token in job payloads.
  id uuid not null unique default gen_random_uuid()
);
create index push_tokens_session on push_tokens (session_id);

create table announcements (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  author_id uuid not null references users on delete cascade,
  practice_id uuid references practices,
  text text not null,
  created_at timestamptz not null
);
create index announcements_author on announcements (author_id, created_at);
create index announcements_practice on announcements (practice_id);
create index announcements_created on announcements (created_at);

create table notices (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  user_id uuid not null references users on delete cascade,
  kind text not null,
  title text not null,
  body text not null,
  path text not null,
  actor_id uuid references users on delete cascade,
  practice_id uuid references practices,
  announcement_id uuid references announcements on delete cascade,
  gather_key text,
  gathered_count integer not null default 1,
  gathered_since timestamptz not null,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  is_read boolean not null default false
);
create index notices_user on notices (user_id, sequence);
create unique index notices_unread on notices (user_id, gather_key) where not is_read;
create index notices_actor on notices (actor_id) where actor_id is not null;
create index notices_practice on notices (practice_id) where practice_id is not null;
create index notices_announcement on notices (announcement_id) where announcement_id is not null;
create index notices_created on notices (created_at);
