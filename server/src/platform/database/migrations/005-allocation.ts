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
  -- Maintained by a trigger on registrations.
  beds_taken integer not null default 0,
  constraint rooms_within_capacity check (beds_taken <= beds),
  unique (session_id, id)
);

alter table registrations
  add column group_id uuid,
  add column room_id uuid,
  add constraint registrations_group_in_session foreign key (session_id, group_id) references groups (session_id, id),
  add constraint registrations_room_in_session foreign key (session_id, room_id) references rooms (session_id, id);
create index on registrations (group_id) where group_id is not null;
create index on registrations (room_id) where room_id is not null;

create function clear_allocation() returns trigger language plpgsql as $$
begin
  new.group_id := null;
  new.room_id := null;
  return new;
end $$;

create trigger clear_allocation before update of status, child_id on registrations
for each row when (not holds_place(new.status) or new.child_id is null) execute function clear_allocation();

create function update_beds_taken() returns trigger language plpgsql as $$
begin
  update rooms set beds_taken = beds_taken - 1 where id = old.room_id;
  update rooms set beds_taken = beds_taken + 1 where id = new.room_id;
  return null;
end $$;

create trigger update_beds_taken_on_insert after insert on registrations
for each row when (new.room_id is not null) execute function update_beds_taken();

-- No column list, because "update of room_id" would miss the change that clear_allocation makes.
create trigger update_beds_taken_on_update after update on registrations
for each row when (old.room_id is distinct from new.room_id) execute function update_beds_taken();
`;
