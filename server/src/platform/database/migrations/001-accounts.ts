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
  removed_at timestamptz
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
`;
