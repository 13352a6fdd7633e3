create table messages (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  practice_id uuid not null references practices on delete cascade,
  author_id uuid not null references users on delete cascade,
  request_id text,
  text text not null,
  visibility content_visibility not null,
  created_at timestamptz not null,
  unique (author_id, request_id)
);
-- Covers polls and unread counts, which need only the columns of the visibility filter.
create index messages_thread on messages (practice_id, sequence) include (author_id, visibility);
create index messages_moderated on messages (visibility) where visibility <> 'visible';

create table chat_reads (
  user_id uuid not null references users on delete cascade,
  practice_id uuid not null references practices on delete cascade,
  last_read_sequence bigint not null,
  primary key (user_id, practice_id)
);
create index chat_reads_practice on chat_reads (practice_id);
