export default /* sql */ `
create table outings (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations,
  session_id uuid not null references sessions on delete cascade,
  group_id uuid not null,
  title text not null,
  place text not null,
  start_at timestamptz not null,
  end_at timestamptz not null check (end_at > start_at),
  leader_id uuid references users,
  constraint outings_group_in_session foreign key (session_id, group_id) references groups (session_id, id) on delete cascade
);
create index on outings (session_id, start_at);
create index on outings (org_id, end_at);

create table roster_shifts (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations,
  session_id uuid not null references sessions on delete cascade,
  user_id uuid not null references users,
  role text not null,
  start_at timestamptz not null,
  end_at timestamptz not null check (end_at > start_at)
);
create index on roster_shifts (session_id, start_at);
create index on roster_shifts (org_id, end_at);
`;
