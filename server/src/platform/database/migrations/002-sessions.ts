export default /* sql */ `
create type session_status as enum ('draft', 'open', 'running', 'closed');

create table sessions (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations,
  name text not null,
  description text not null default '',
  start_date date not null,
  end_date date not null check (end_date >= start_date),
  capacity integer not null,
  status session_status not null default 'draft',
  min_age integer,
  max_age integer,
  consents jsonb not null default '[]',
  fee_minor integer not null default 0,
  deposit_minor integer not null default 0,
  due_date date,
  sibling_discount_percent integer not null default 0,
  extras jsonb not null default '[]',
  roll_call_times text[] not null default '{}',
  -- Both counters are maintained by a trigger on registrations.
  places_taken integer not null default 0,
  waitlist_count integer not null default 0,
  constraint sessions_within_capacity check (places_taken <= capacity)
);
create index on sessions (org_id, start_date);
`;
