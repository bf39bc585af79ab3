export default /* sql */ `
create table organisations (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  currency text not null check (currency ~ '^[A-Z]{3}$'),
  timezone text not null,
  contact_email text,
  contact_phone text,
  created_at timestamptz not null default now()
);

-- An invited user has no password_hash yet. A removed user keeps their row, because records name their author.
create table users (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations,
  email text not null unique check (email = lower(email)),
  name text not null,
  search_name text not null,
  phone text,
  roles text[] not null check (roles <@ array['parent', 'staff', 'coordinator', 'medic', 'admin']),
  password_hash text,
  created_at timestamptz not null default now(),
  invited_at timestamptz,
  removed_at timestamptz,
  -- Set when a user who had joined is removed. It outlasts a new invite.
  has_joined_before boolean not null default false,
  -- An imported parent is 'notInvited' until an admin sends the invites.
  account_status text not null generated always as (
    case
      when removed_at is not null then 'removed'
      when password_hash is not null then 'active'
      when invited_at is not null then 'invited'
      else 'notInvited'
    end
  ) stored
);
create index on users (org_id, search_name);

create table sign_ins (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  token_hash bytea not null unique,
  push_token text,
  last_used_at timestamptz not null
);
create index on sign_ins (user_id);
create index on sign_ins using hash (push_token);

create type account_link_purpose as enum ('invite', 'reset');

-- A used, expired or revoked link keeps its row for a while, so that its holder is told which of the three it is.
create table account_links (
  token_hash bytea primary key,
  user_id uuid not null references users on delete cascade,
  -- The client-generated id of the request that issued the link. A repeat of that request issues none.
  request_id uuid,
  purpose account_link_purpose not null,
  expires_at timestamptz not null,
  used_at timestamptz,
  revoked_at timestamptz,
  unique (user_id, request_id)
);

-- The columns, and their order, are rate-limiter-flexible's.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
`;
