export default /* sql */ `
-- A null or empty text answer, or a null list, is a question left blank. "None" is an empty list or the text itself.
create table medical_profiles (
  child_id uuid primary key references children on delete cascade,
  org_id uuid not null references organisations,
  allergies text[],
  conditions text,
  -- [{ id, drug, dose, instructions }]: what the family asks for. Only an order is ever given.
  medications jsonb default '[]',
  dietary text,
  gp_details text,
  updated_at timestamptz not null default now(),
  -- The only two columns that other areas may read: neither holds medical text.
  has_allergy boolean not null generated always as (coalesce(cardinality(allergies), 0) > 0) stored,
  is_complete boolean not null generated always as (
    allergies is not null and medications is not null
    and coalesce(conditions <> '' and dietary <> '' and gp_details <> '', false)
  ) stored
);

create table medical_changes (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations,
  child_id uuid not null references children on delete cascade,
  by_user_id uuid not null references users,
  at timestamptz not null,
  before jsonb not null,
  after jsonb not null,
  -- True from a guardian's edit during a session until a medic has seen it.
  is_unseen boolean not null
);
create index on medical_changes (child_id, at);

-- A medic's answer to one entry of medical_profiles.medications. It is asked for again in each session.
create table medication_reviews (
  child_id uuid not null references children on delete cascade,
  session_id uuid not null references sessions on delete cascade,
  request_id uuid not null,
  -- The line of orders that confirms the request. Exactly one of these two columns is set.
  line_id uuid,
  decline_reason text,
  at timestamptz not null,
  primary key (child_id, session_id, request_id)
);

create table medication_orders (
  id uuid primary key,
  org_id uuid not null references organisations,
  child_id uuid not null references children on delete cascade,
  line_id uuid not null,
  drug text not null,
  dose text not null,
  route text not null default '',
  instructions text not null default '',
  times text[] not null,
  carried_times text[],
  start_date date not null,
  end_date date not null,
  prn boolean not null default false,
  min_interval_hours double precision,
  max_daily_doses integer,
  by_user_id uuid not null references users,
  created_at timestamptz not null,
  skips_past_doses boolean not null default false,
  ended_at timestamptz,
  stop_reason text,
  stopped_by_user_id uuid references users
);
create index on medication_orders (child_id);
create unique index medication_orders_one_current on medication_orders (line_id) where ended_at is null;

create type dose_outcome as enum ('given', 'refused', 'missed');

-- corrects_id has no foreign key in either fact table, because records arrive in any order.
create table dose_records (
  id uuid primary key,
  org_id uuid not null references organisations,
  session_id uuid not null references sessions,
  child_id uuid not null references children on delete cascade,
  order_id uuid not null references medication_orders on delete cascade,
  due_at timestamptz,
  outcome dose_outcome not null,
  note text not null default '',
  corrects_id uuid,
  by_user_id uuid not null references users,
  at timestamptz not null,
  delay_minutes integer not null default 0,
  xid xid8 not null default pg_current_xact_id()
);
create index on dose_records (session_id, xid);
create index on dose_records (order_id, due_at);
create index on dose_records (child_id);

create table clinic_visits (
  id uuid primary key,
  org_id uuid not null references organisations,
  session_id uuid not null references sessions,
  child_id uuid not null references children on delete cascade,
  complaint text not null,
  treatment text not null,
  parents_informed boolean not null default false,
  corrects_id uuid,
  by_user_id uuid not null references users,
  at timestamptz not null,
  delay_minutes integer not null default 0,
  xid xid8 not null default pg_current_xact_id()
);
create index on clinic_visits (session_id, xid);
create index on clinic_visits (child_id);

-- An alert stays open until each of its records has a row here.
create table dose_reviews (
  record_id uuid primary key references dose_records on delete cascade,
  child_id uuid not null references children on delete cascade
);
create index on dose_reviews (child_id);

create table dose_reminders (
  child_id uuid not null references children on delete cascade,
  dose_key text not null,
  kind text not null,
  primary key (child_id, dose_key, kind)
);

alter table registrations add column must_see_medic boolean not null default false;

call track_roster_table('medical_changes', 'medic');
call track_roster_table('medication_reviews', 'medic');
call track_roster_table('medication_orders', 'medic');
call track_roster_table('dose_reviews', 'medic');
`;
