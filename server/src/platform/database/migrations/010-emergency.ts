export default /* sql */ `
create type emergency_type as enum ('evacuation', 'lockdown');
create type emergency_status as enum ('undecided', 'active', 'ended', 'pending', 'joined', 'filed');
create type emergency_end_reason as enum ('allClear', 'switchedType', 'countedAgain', 'realEmergency', 'stoodDown');
create type emergency_action_kind as enum ('acknowledge', 'end', 'join', 'file');

-- One row per start. Its roll call has the same id.
create table emergencies (
  id uuid primary key,
  org_id uuid not null references organisations,
  session_id uuid not null references sessions on delete cascade,
  type emergency_type not null,
  muster_point text,
  is_drill boolean not null,
  is_alarm boolean not null,
  previous_id uuid,
  status emergency_status not null,
  joined_to_id uuid references emergencies,
  started_by uuid not null references users,
  started_at timestamptz not null,
  ended_by uuid references users,
  ended_at timestamptz,
  end_reason emergency_end_reason,
  override_reason text,
  revision integer not null,
  xid xid8 not null default pg_current_xact_id()
);
create unique index emergencies_one_active on emergencies (session_id) where status = 'active';
create index on emergencies (session_id, xid);
create index on emergencies (org_id, started_at);
create trigger advance_fact_revision before update on emergencies for each row execute function advance_fact_revision();

alter table roll_calls add foreign key (emergency_id) references emergencies on delete cascade;

create table emergency_actions (
  id uuid primary key,
  session_id uuid not null,
  emergency_id uuid not null references emergencies on delete cascade,
  kind emergency_action_kind not null,
  target_id uuid,
  override_reason text,
  at timestamptz not null,
  by_user_id uuid not null references users,
  xid xid8 not null default pg_current_xact_id()
);
create index on emergency_actions (session_id, xid);
create index on emergency_actions (emergency_id);

alter table mark_withdrawals add column is_late boolean not null default false;

-- The mark's id is derived from the emergency and the child, so that a repeat inserts nothing.
create function add_unaccounted_marks(emergency emergencies, child_ids uuid[]) returns void language sql as $$
  insert into roll_marks (id, session_id, roll_call_id, child_id, state, at, by_user_id)
  select md5(emergency.id::text || child_id)::uuid, emergency.session_id, emergency.id, child_id, 'unaccounted',
    emergency.started_at, emergency.started_by
  from unnest(child_ids) as child_id
  order by 1
  on conflict do nothing
$$;

create function add_child_to_active_emergency() returns trigger language plpgsql as $$
begin
  perform add_unaccounted_marks(emergencies, array[new.child_id])
  from emergencies where session_id = new.session_id and status = 'active';
  return null;
end $$;

-- Also fires on leaving checkedIn, for a child whose check-in committed while the start was in flight.
create trigger add_child_to_active_emergency after update of status on registrations
for each row when ('checkedIn' in (old.status, new.status) and new.child_id is not null)
execute function add_child_to_active_emergency();
`;
