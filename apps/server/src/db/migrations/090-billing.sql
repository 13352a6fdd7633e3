alter table club add column currency text not null default 'USD';

-- A plan without a row has no price, so nothing falls due on it.
create table prices (
  plan text primary key check (plan in ('full', 'youth')),
  -- In the minor unit of the club's currency.
  amount integer not null check (amount > 0),
  period_months integer not null check (period_months > 0)
);

alter table memberships
  add column renewal_day integer check (renewal_day between 1 and 31),
  add column pending_change text check (pending_change in ('pause', 'cancel')),
  add column past_due_since date,
  add column reminded_for date,
  add column trial_granted_on date,
  add column revision integer not null default 0,
  -- The provider's references. No card or bank details are stored.
  add column customer_ref text,
  add column method_ref text,
  add column method_label text;

-- A payment outlives its membership, so that the club's totals survive an account deletion.
create table payments (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint not null generated always as identity,
  membership_id uuid references memberships on delete set null,
  kind text not null check (kind in ('checkout', 'methodUpdate', 'renewal', 'cash', 'bank')),
  status text not null check (status in ('open', 'processing', 'refused', 'failed', 'succeeded')),
  plan text not null check (plan in ('full', 'youth')),
  -- For a methodUpdate, the renewal price that the member agreed to. Nothing is charged.
  amount integer not null check (amount > 0),
  currency text not null,
  period_months integer not null check (period_months > 0),
  -- The period that the payment bought. period_end is the first day after it.
  period_start date,
  period_end date,
  -- What undoing a cash or bank payment restores. Null if that payment created the membership.
  previous_state jsonb,
  -- What the provider needs to settle the payment. Cleared once it has.
  checkout_ref text,
  checkout_url text,
  customer_ref text,
  method_ref text,
  is_in_app_browser boolean not null default false,
  created_at timestamptz not null
);
create index payments_membership on payments (membership_id, sequence_number);
-- Rules out two open checkouts, and a checkout beside a renewal charge.
create unique index payments_one_unsettled on payments (membership_id)
  where status in ('open', 'processing');

-- The latest payment.
alter table memberships add column payment_ref uuid references payments on delete set null;
create index memberships_payment on memberships (payment_ref);
