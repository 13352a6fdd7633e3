create table blocks (
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index blocks_blocked on blocks (blocked_id, blocker_id);

create table content_reports (
  id bigint generated always as identity primary key,
  post_id uuid references posts on delete cascade,
  comment_id uuid references comments on delete cascade,
  message_id uuid references messages on delete cascade,
  target_id uuid not null generated always as (coalesce(post_id, comment_id, message_id)) stored,
  reporter_id uuid not null references users on delete cascade,
  reason text not null,
  status text not null default 'open' check (status in ('open', 'actioned', 'dismissed')),
  created_at timestamptz not null,
  check (num_nonnulls(post_id, comment_id, message_id) = 1),
  -- Closed reports count too, so that the same users cannot hide restored content again.
  unique (target_id, reporter_id)
);
create index content_reports_post on content_reports (post_id);
create index content_reports_comment on content_reports (comment_id);
create index content_reports_message on content_reports (message_id);
create index content_reports_reporter on content_reports (reporter_id);
create index content_reports_open on content_reports (target_id) where status = 'open';

create index users_suspended on users (id) where suspension_reason is not null;

-- parent_id is the post or the practice on whose screen the content appears.
create view contents as
  select 'post' as type, id, id as parent_id, author_id, text, visibility, created_at from posts
  union all
  select 'comment', id, post_id, author_id, text, visibility, created_at from comments
  union all
  select 'message', id, practice_id, author_id, text, visibility, created_at from messages;
