-- Rows refer to people by id only, so erasing a member leaves nothing that names them.
create table admin_log (
  id bigint primary key generated always as identity,
  actor_id uuid references members on delete set null,
  -- Distinguishes a job or a payment from an actor who was erased later.
  is_automatic boolean not null,
  -- Null for an import or a removal.
  member_id uuid references members on delete cascade,
  description text not null,
  created_at timestamptz not null
);
create index admin_log_actor on admin_log (actor_id);
create index admin_log_member on admin_log (member_id, id);

alter table members
  add column invited_on date,
  -- Orders, pages and searches the member list. Two spaces sort `Ana` before `Ana Ruiz`.
  add column sort_key text collate "C" generated always as (search_name || '  ' || email) stored;
create index members_sort_key on members (sort_key);

alter table club add column is_setup_dismissed boolean not null default false;
