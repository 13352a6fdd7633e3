-- Kept by triggers, so that the schedule reads one row per practice however many have booked.
alter table practices
  add column booked_count integer not null default 0,
  add column attended_count integer not null default 0;

update practices set (booked_count, attended_count) = (
  select count(*) filter (where status = 'booked'), count(*) filter (where status = 'attended')
  from bookings where practice_id = practices.id);

-- Locks the practice, so whatever changes a booking's status must lock the practice first.
create function update_booking_counts() returns trigger language plpgsql as $$
begin
  update practices set
    booked_count = booked_count
      + (new.status is not distinct from 'booked')::integer
      - (old.status is not distinct from 'booked')::integer,
    attended_count = attended_count
      + (new.status is not distinct from 'attended')::integer
      - (old.status is not distinct from 'attended')::integer
  where id = coalesce(new.practice_id, old.practice_id);
  return null;
end $$;

create trigger bookings_count_insert after insert on bookings for each row
  when (new.status in ('booked', 'attended')) execute function update_booking_counts();

create trigger bookings_count_update after update on bookings for each row
  when (new.status <> old.status) execute function update_booking_counts();

create trigger bookings_count_delete after delete on bookings for each row
  when (old.status in ('booked', 'attended')) execute function update_booking_counts();
