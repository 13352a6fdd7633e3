create index workouts_author on workouts (author_id);
