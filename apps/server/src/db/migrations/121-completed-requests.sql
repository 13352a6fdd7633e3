-- The outputs of recent calls that had a requestId, which a retry gets again. They hold no text.
create table completed_requests (
  session_id uuid not null references sessions on delete cascade,
  function_name text not null,
  request_id text not null,
  output json not null,
  created_at timestamptz not null,
  primary key (session_id, function_name, request_id)
);

-- The unique indexes on (author_id, request_id) go with their column.
alter table comments drop column request_id;
create index comments_author on comments (author_id);

alter table messages drop column request_id;
create index messages_author on messages (author_id);
