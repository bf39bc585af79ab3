export default /* sql */ `
create type gender as enum ('female', 'male', 'other');
create type registration_status as enum ('submitted', 'accepted', 'waitlisted', 'cancelled', 'checkedIn', 'checkedOut');

create table children (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations,
  parent_id uuid not null references users,
  first_name text not null,
  last_name text not null,
  search_name text not null,
  dob date not null,
  -- Null for an imported child whose spreadsheet left it blank.
  gender gender,
  -- Changes with every upload, so that clients can cache by it.
  photo_id uuid,
  -- [{ name, relationship, phone }]
  emergency_contacts jsonb not null default '[]',
  -- [{ id, name, relationship, phone }]: who may collect the child, besides the guardians.
  collectors jsonb not null default '[]',
  created_at timestamptz not null default now()
);
create index on children (org_id, search_name);
create index on children (parent_id);

create table child_photos (
  child_id uuid primary key references children on delete cascade,
  jpeg bytea not null
);

-- Every guardian of a child, including the first one, whom children.parent_id names.
create table guardians (
  child_id uuid not null references children on delete cascade,
  user_id uuid not null references users,
  primary key (child_id, user_id)
);
create index on guardians (user_id);

create table registrations (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations,
  -- Null once the child is deleted. The registration stays, because money records refer to it.
  child_id uuid references children on delete set null,
  session_id uuid not null references sessions,
  status registration_status not null,
  -- [{ key, text, required, granted, byUserId, at }]
  consents jsonb not null default '[]',
  -- Orders the waitlist. Unlike created_at, it does not depend on the clocks of the server processes.
  sequence_number bigint generated always as identity,
  created_at timestamptz not null default clock_timestamp()
);
create unique index registrations_one_live on registrations (child_id, session_id) where status <> 'cancelled';
create index on registrations (session_id, status);
create index on registrations (child_id);
create index on registrations (session_id, sequence_number) where status = 'waitlisted';

-- The history of a registration. It is deleted with the child, because a note can name people.
create table status_changes (
  id bigint generated always as identity primary key,
  registration_id uuid not null references registrations,
  child_id uuid not null references children on delete cascade,
  status registration_status not null,
  user_id uuid not null references users,
  note text not null default '',
  at timestamptz not null
);
create index on status_changes (child_id);

-- A checked-out child keeps their place, because they can be checked in again.
create function holds_place(status registration_status) returns boolean language sql immutable
as $$ select status in ('submitted', 'accepted', 'checkedIn', 'checkedOut') $$;

create function update_session_counters() returns trigger language plpgsql as $$
declare
  place_delta integer := holds_place(new.status)::integer - coalesce(holds_place(old.status)::integer, 0);
  waitlist_delta integer := (new.status = 'waitlisted')::integer - coalesce((old.status = 'waitlisted')::integer, 0);
begin
  if place_delta <> 0 or waitlist_delta <> 0 then
    update sessions set places_taken = places_taken + place_delta, waitlist_count = waitlist_count + waitlist_delta
    where id = new.session_id;
  end if;
  return null;
end $$;

-- A registration is never deleted and never changes session.
create trigger update_session_counters after insert or update of status on registrations
for each row execute function update_session_counters();
`;
