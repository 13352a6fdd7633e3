create table athletes (
  id uuid primary key default gen_random_uuid(),
  kind text not null check (kind in ('self', 'youth')),
  -- Set for an adult's own profile. A child belongs to guardians through guardianships.
  member_id uuid unique references members on delete set null,
  name text not null,
  birth_date date,
  emergency_phone text,
  race_distance text check (race_distance in ('mile', '5k', '10k', 'half', 'marathon')),
  race_time_sec integer,
  active boolean not null default true,
  check (kind = 'self' or member_id is null),
  check ((race_distance is null) = (race_time_sec is null))
);

create table guardianships (
  athlete_id uuid not null references athletes on delete cascade,
  guardian_id uuid not null references users on delete cascade,
  is_primary boolean not null,
  primary key (athlete_id, guardian_id)
);
create index guardianships_guardian on guardianships (guardian_id, athlete_id);
create unique index guardianships_one_primary on guardianships (athlete_id) where is_primary;

create table consent_texts (
  version integer primary key,
  body text not null,
  created_at timestamptz not null
);

create table consents (
  id uuid primary key default gen_random_uuid(),
  athlete_id uuid not null references athletes on delete cascade,
  guardian_id uuid not null references users on delete cascade,
  text_version integer not null references consent_texts,
  accepted_at timestamptz not null,
  withdrawn_at timestamptz
);
create index consents_athlete on consents (athlete_id);
create index consents_guardian on consents (guardian_id);
