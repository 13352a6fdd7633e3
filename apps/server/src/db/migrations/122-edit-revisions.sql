-- Each counts the saves of its row, so that an edit of an older version can be refused.
alter table workouts add column revision integer not null default 0;
alter table library_items add column revision integer not null default 0;
