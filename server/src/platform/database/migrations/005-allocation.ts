export default /* sql */ `
create table groups (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations,
  session_id uuid not null references sessions on delete cascade,
  name text not null,
  leader_id uuid references users,
  colour text not null,
  -- A deleted group keeps its row, so that past roll calls and outings still name it.
  deleted_at timestamptz,
  unique (session_id, id)
);

create table rooms (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations,
  session_id uuid not null references sessions on delete cascade,
  name text not null,
  building text not null default '',
  beds integer not null,
  unique (session_id, id)
);

alter table registrations
  add column group_id uuid,
  add column room_id uuid,
  add constraint registrations_group_in_session foreign key (session_id, group_id) references groups (session_id, id),
  add constraint registrations_room_in_session foreign key (session_id, room_id) references rooms (session_id, id);
`;
