export default /* sql */ `
create type roll_call_kind as enum ('routine', 'emergency');
create type mark_state as enum ('present', 'absent', 'excused', 'safe', 'unaccounted');

create table roll_calls (
  id uuid primary key,
  org_id uuid not null references organisations,
  session_id uuid not null references sessions on delete cascade,
  group_id uuid references groups on delete cascade,
  kind roll_call_kind not null,
  emergency_id uuid,
  due_at timestamptz,
  started_at timestamptz not null,
  started_by uuid not null references users,
  closed_at timestamptz,
  closed_by uuid references users,
  unmarked_child_ids uuid[],
  revision integer not null default 1,
  xid xid8 not null default pg_current_xact_id()
);
create index on roll_calls (session_id, xid);
create index on roll_calls (emergency_id) where emergency_id is not null;

-- Makes phones download an updated fact again, and prefer it to their copy.
create function advance_fact_revision() returns trigger language plpgsql as $$
begin
  if new is distinct from old then
    new.revision := old.revision + 1;
    new.xid := pg_current_xact_id();
  end if;
  return new;
end $$;

create trigger advance_fact_revision before update on roll_calls for each row execute function advance_fact_revision();

-- Only child_id is a foreign key. The other referenced rows are never deleted once they have marks, and during an
-- emergency every phone would take a lock on the same ones.
create table roll_marks (
  id uuid primary key default gen_random_uuid(),
  session_id uuid not null,
  roll_call_id uuid not null,
  child_id uuid not null references children on delete cascade,
  state mark_state not null,
  at timestamptz not null,
  by_user_id uuid not null,
  device_id text not null default '',
  xid xid8 not null default pg_current_xact_id()
);
-- Both hold both columns, so that a mark's competitors are an exact lookup whichever one the planner picks.
create index on roll_marks (roll_call_id, child_id);
create index on roll_marks (child_id, roll_call_id);
create index on roll_marks (session_id, xid);

create table mark_withdrawals (
  id uuid primary key,
  session_id uuid not null references sessions on delete cascade,
  roll_call_id uuid not null references roll_calls on delete cascade,
  child_id uuid not null references children on delete cascade,
  mark_ids uuid[] not null,
  at timestamptz not null,
  by_user_id uuid not null references users,
  xid xid8 not null default pg_current_xact_id()
);
create index on mark_withdrawals (child_id);
create index on mark_withdrawals (session_id, xid);

-- Limits the coordinators to one alert per child and roll call.
create table absence_alerts (
  child_id uuid not null references children on delete cascade,
  roll_call_id uuid not null references roll_calls on delete cascade,
  primary key (child_id, roll_call_id)
);

-- A roster's version is the sum of change_count. Writers only append, so they never wait on each other.
create table roster_changes (
  -- A session, or an organisation for a change to all of its rosters.
  scope_id uuid not null,
  -- Null when the change affects every role.
  role text,
  change_count bigint not null default 1
);
create index on roster_changes (scope_id);

create function record_roster_change_by_session() returns trigger language plpgsql as $$
begin
  insert into roster_changes (scope_id, role) values (coalesce(new.session_id, old.session_id), tg_argv[0]);
  return null;
end $$;

create function record_roster_change_by_child() returns trigger language plpgsql as $$
begin
  insert into roster_changes (scope_id, role)
  select session_id, tg_argv[0] from registrations where child_id in (new.child_id, old.child_id);
  return null;
end $$;

-- Call it for every table that a roster reads. The table needs a child_id or a session_id column.
create procedure track_roster_table(table_name regclass, only_role text default null) language plpgsql as $$
begin
  execute format(
    'create trigger record_roster_change after insert or update or delete on %s for each row execute function %s(%s)',
    table_name,
    case when exists (select from pg_attribute where attrelid = table_name and attname = 'child_id')
      then 'record_roster_change_by_child' else 'record_roster_change_by_session' end,
    quote_literal(only_role)
  );
end $$;
`;
