create index workouts_author on workouts (author_id);

-- Who the workout is for while no practice has it. Null means everyone.
alter table workouts add column default_program text check (default_program in ('adult', 'youth'));
