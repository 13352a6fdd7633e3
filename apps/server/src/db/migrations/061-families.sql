alter table athletes add constraint athletes_youth_details check (
  kind = 'self' or not active or (birth_date is not null and emergency_phone is not null)
);

-- The number that this guardian last gave. It becomes the child's when the other guardian leaves.
alter table guardianships add column given_phone text;

create index consents_text_version on consents (text_version);

create function assert_consent(child_id uuid) returns void language plpgsql as $$
begin
  if not exists (select from consents where athlete_id = child_id and withdrawn_at is null) then
    raise check_violation using message = format('youth athlete %s has no consent', child_id);
  end if;
end $$;

create function check_saved_child() returns trigger language plpgsql as $$
begin
  -- An erased child's anonymous row is inactive, and has no birth date.
  perform assert_consent(id) from athletes
  where id = new.id and (active or (tg_op = 'INSERT' and birth_date is not null));
  return null;
end $$;

create function check_removed_consent() returns trigger language plpgsql as $$
begin
  perform assert_consent(id) from athletes where id = old.athlete_id and active;
  return null;
end $$;

-- A youth athlete is created with a consent, and has one for as long as they are active.
-- Both triggers run at commit, so that a transaction can write the rows in any order.
create constraint trigger athletes_require_consent
  after insert or update of kind, active on athletes
  deferrable initially deferred
  for each row when (new.kind = 'youth') execute function check_saved_child();

create constraint trigger consents_cover_active_child
  after update or delete on consents
  deferrable initially deferred
  for each row execute function check_removed_consent();

-- A second guardian who has not accepted yet. Accepting replaces the row with a guardianship.
create table guardian_invitations (
  id uuid primary key default gen_random_uuid(),
  athlete_id uuid not null unique references athletes on delete cascade,
  proposed_by uuid not null references users on delete cascade,
  name text not null,
  email text not null,
  -- Null until an admin confirms.
  invitee_id uuid references members on delete cascade,
  created_at timestamptz not null
);
create index guardian_invitations_proposed_by on guardian_invitations (proposed_by);
create index guardian_invitations_invitee on guardian_invitations (invitee_id);
create index guardian_invitations_email on guardian_invitations (email);

-- An unconfirmed invitation refers to a member by email alone, so no foreign key cascades to it.
create function delete_member_invitations() returns trigger language plpgsql as $$
begin
  delete from guardian_invitations where email = old.email;
  return null;
end $$;

create trigger members_delete_invitations
  after delete on members
  for each row execute function delete_member_invitations();
