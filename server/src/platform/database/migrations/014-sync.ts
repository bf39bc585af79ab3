export default /* sql */ `
create table sync_devices (
  user_id uuid not null references users on delete cascade,
  device_id text not null,
  last_synced_at timestamptz not null,
  primary key (user_id, device_id)
);

call track_roster_table('groups');
call track_roster_table('rooms');
call track_roster_table('outings');
call track_roster_table('roster_shifts');
call track_roster_table('guardians');
call track_roster_table('medical_profiles');

-- The argument names the column that holds the session's or the organisation's id.
create function record_roster_change_by_column() returns trigger language plpgsql as $$
begin
  insert into roster_changes (scope_id) values ((to_jsonb(new) ->> tg_argv[0])::uuid);
  return null;
end $$;

create function record_roster_change_of_child() returns trigger language plpgsql as $$
begin
  insert into roster_changes (scope_id) select session_id from registrations where child_id = new.id;
  return null;
end $$;

-- A medic's roster lists the doses that its children were given in other sessions.
create function record_roster_change_of_dose() returns trigger language plpgsql as $$
begin
  insert into roster_changes (scope_id, role)
  select session_id, 'medic' from registrations where child_id = new.child_id and session_id <> new.session_id;
  return null;
end $$;

create trigger record_roster_change after insert on dose_records
for each row execute function record_roster_change_of_dose();

-- The condition keeps the trigger out of a registration rush.
create trigger record_roster_addition after insert on registrations
for each row when (new.status not in ('submitted', 'waitlisted')) execute function record_roster_change_by_session();

create trigger record_roster_change after update on registrations
for each row execute function record_roster_change_by_session();

create trigger record_roster_change after insert on status_changes
for each row when (new.status = 'checkedIn') execute function record_roster_change_by_child();

create trigger record_roster_change after update on children
for each row execute function record_roster_change_of_child();

create trigger record_roster_change after update of name, start_date, end_date, status, roll_call_times on sessions
for each row execute function record_roster_change_by_column('id');

create trigger record_roster_change after update of timezone on organisations
for each row execute function record_roster_change_by_column('id');

create trigger record_roster_addition after insert on users
for each row when (new.roles <> '{parent}') execute function record_roster_change_by_column('org_id');

create trigger record_roster_change after update on users
for each row when (
  (new.name, new.phone, new.roles, new.removed_at) is distinct from (old.name, old.phone, old.roles, old.removed_at)
  or (old.password_hash is null and new.roles <> '{parent}')
) execute function record_roster_change_by_column('org_id');
`;
