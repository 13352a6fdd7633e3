create domain content_visibility as text default 'visible'
  check (value in ('visible', 'underReview', 'hidden', 'deleted'));

create table posts (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity unique,
  author_id uuid not null references users on delete cascade,
  request_id text,
  text text not null,
  visibility content_visibility not null,
  created_at timestamptz not null,
  unique (author_id, request_id)
);
create index posts_moderated on posts (visibility) where visibility <> 'visible';

create table comments (
  id uuid primary key default gen_random_uuid(),
  sequence bigint generated always as identity,
  post_id uuid not null references posts on delete cascade,
  author_id uuid not null references users on delete cascade,
  request_id text,
  text text not null,
  visibility content_visibility not null,
  created_at timestamptz not null,
  unique (author_id, request_id)
);
create index comments_post on comments (post_id, sequence);
create index comments_moderated on comments (visibility) where visibility <> 'visible';

-- A row outlives its owner and its post, until the purge job has removed its files.
create table photos (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid references users on delete set null,
  post_id uuid references posts on delete set null,
  position integer not null default 0,
  width integer not null,
  height integer not null,
  created_at timestamptz not null
);
create index photos_owner on photos (owner_id, post_id);
create index photos_post on photos (post_id, position);
