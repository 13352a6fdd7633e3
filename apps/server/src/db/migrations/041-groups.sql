-- The tap time of the latest replacement of all groups, which supersedes every earlier change.
alter table practices add column groups_replaced_at timestamptz;

-- Coaches edit groups offline, so each row keeps the tap time of its last change. Rows are never
-- deleted by an edit: an older change that syncs late must find the newer one and yield to it.
create table pace_groups (
  practice_id uuid not null references practices on delete cascade,
  id text not null,
  name text not null,
  position integer not null,
  is_removed boolean not null default false,
  changed_at timestamptz not null,
  primary key (practice_id, id)
);

create table group_assignments (
  practice_id uuid not null references practices on delete cascade,
  athlete_id uuid not null references athletes on delete cascade,
  group_id text,
  changed_at timestamptz not null,
  primary key (athlete_id, practice_id),
  foreign key (practice_id, group_id) references pace_groups
);
create index group_assignments_group on group_assignments (practice_id, group_id);
