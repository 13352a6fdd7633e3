-- Lists each change to what coaches see of an athlete, so that a phone can fetch only the
-- difference. Rows are only appended, so the triggers take no lock that could deadlock.
create table athlete_changes (
  -- No foreign key: a row also reports that its athlete was deleted.
  athlete_id uuid not null,
  transaction_id xid8 not null default pg_current_xact_id(),
  created_at timestamptz not null default now()
);

create index athlete_changes_transaction on athlete_changes (transaction_id);

-- For a row of athletes.
create function log_athlete_change() returns trigger language plpgsql as $$
begin
  insert into athlete_changes (athlete_id) values (coalesce(new.id, old.id));
  return null;
end $$;

-- For a row that has an athlete_id.
create function log_athlete_detail_change() returns trigger language plpgsql as $$
begin
  insert into athlete_changes (athlete_id) values (coalesce(new.athlete_id, old.athlete_id));
  return null;
end $$;

-- For a row that has a member_id. A child shows their guardians' names and memberships.
create function log_family_change() returns trigger language plpgsql as $$
declare
  changed_member_id uuid := coalesce(new.member_id, old.member_id);
begin
  insert into athlete_changes (athlete_id)
  select id from athletes where member_id = changed_member_id
  union all
  select athlete_id from guardianships where guardian_id = changed_member_id;
  return null;
end $$;

create trigger athletes_log_change after insert or update or delete on athletes
  for each row execute function log_athlete_change();

create trigger athletes_log_rename after update on athletes
  for each row when (new.name <> old.name) execute function log_family_change();

create trigger memberships_log_change after insert or delete on memberships
  for each row execute function log_family_change();

create trigger memberships_log_update after update on memberships
  for each row when ((new.plan, new.status) <> (old.plan, old.status))
  execute function log_family_change();

create trigger guardianships_log_change after insert or delete on guardianships
  for each row execute function log_athlete_detail_change();

create trigger consents_log_change after insert or update or delete on consents
  for each row execute function log_athlete_detail_change();

create trigger bookings_log_insert after insert on bookings
  for each row when (new.attended) execute function log_athlete_detail_change();

create trigger bookings_log_update after update on bookings
  for each row when (new.attended <> old.attended) execute function log_athlete_detail_change();
