-- The triggers' counts replaced its queries, and the primary key has the same columns.
drop index bookings_spots;
