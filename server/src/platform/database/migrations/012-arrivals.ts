export default /* sql */ `
-- One row per check-out. The collector's name is copied, because the family can change its list later.
create table collections (
  id bigint generated always as identity primary key,
  registration_id uuid not null references registrations,
  child_id uuid not null references children on delete cascade,
  collector_name text not null,
  -- A guardian or a named collector. Null for anyone else, whose release needs a reason.
  collector_id uuid,
  reason text,
  released_by uuid not null references users,
  at timestamptz not null,
  check (collector_id is not null or reason is not null)
);
create index on collections (child_id);
call track_roster_table('collections');

-- Not a column of children, so that no query for a parent can select it by accident.
create table release_restrictions (
  child_id uuid primary key references children on delete cascade,
  note text not null
);
`;
