export default /* sql */ `
create type band_kind as enum ('tag', 'printed');
create type band_action as enum ('written', 'locked', 'revoked');

-- id is a tag's UID, or the random id of a printed band.
create table bands (
  org_id uuid not null references organisations,
  id text not null,
  child_id uuid not null references children on delete cascade,
  kind band_kind not null,
  locked boolean not null,
  written_at timestamptz not null,
  written_by uuid not null references users,
  revoked_at timestamptz,
  primary key (org_id, id)
);
create index on bands (child_id);
call track_roster_table('bands');

-- What phones uploaded. The bands table holds the result.
create table band_events (
  id uuid primary key,
  session_id uuid not null references sessions on delete cascade,
  child_id uuid not null references children on delete cascade,
  band_id text not null,
  action band_action not null,
  at timestamptz not null,
  by_user_id uuid not null references users,
  xid xid8 not null default pg_current_xact_id()
);
create index on band_events (session_id, xid);
create index on band_events (child_id);
`;
