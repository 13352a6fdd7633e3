-- Lets an import leave out someone who was erased, without keeping their address.
create table erased_emails (
  email_hash text primary key
);
