create table club (
  is_singleton boolean primary key default true check (is_singleton),
  name text not null,
  contact_email text
);

-- The club roster. A member exists before, and whether or not, they claim an account.
create table members (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  name text not null,
  -- The server folds case and accents, because PostgreSQL's own folding depends on its locale.
  search_name text not null,
  role text not null default 'member' check (role in ('member', 'coach', 'admin')),
  created_at timestamptz not null
);
create index members_staff on members (role) where role <> 'member';

create table memberships (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null unique references members on delete cascade,
  plan text not null check (plan in ('full', 'youth', 'trial')),
  status text not null
    check (status in ('trial', 'active', 'pastDue', 'paused', 'cancelled', 'expired')),
  renews_on date
);

-- A member who has claimed an account. Both rows share one id.
create table users (
  id uuid primary key references members on delete cascade,
  display_name text not null,
  has_chosen_name boolean not null default false,
  pace_unit text not null default 'km' check (pace_unit in ('km', 'mile')),
  suspension_reason text,
  created_at timestamptz not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  last_used_at timestamptz not null
);
create index sessions_user on sessions (user_id);

-- Rows outlive their code by a day, because the rate limits count them.
create table sign_in_codes (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references members on delete cascade,
  code_hash text not null,
  network text not null,
  wrong_guess_count integer not null default 0,
  is_void boolean not null default false,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index sign_in_codes_member on sign_in_codes (member_id, created_at);

create table sign_in_failures (
  network text not null,
  created_at timestamptz not null
);
create index sign_in_failures_network on sign_in_failures (network, created_at);
