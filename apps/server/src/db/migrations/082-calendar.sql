-- Part of the feed address's signature, so incrementing it disables the previous address.
alter table users add column calendar_feed_version integer not null default 1;
