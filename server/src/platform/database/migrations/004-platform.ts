export default /* sql */ `
create type mail_status as enum ('queued', 'sent', 'failed');

create table mails (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations,
  user_id uuid not null references users on delete cascade,
  child_id uuid references children on delete cascade,
  reference text,
  -- Cleared once the mail is sent or has failed, because it can hold a single-use link.
  content jsonb,
  status mail_status not null default 'queued',
  error text,
  created_at timestamptz not null,
  attempted_at timestamptz
);
create index on mails (reference) where reference is not null;
create index on mails (child_id) where child_id is not null;
create index on mails (org_id, attempted_at);

-- The most recent call to each of the operator's modules.
create table gateway_calls (
  gateway text primary key,
  has_succeeded boolean not null,
  at timestamptz not null
);

create table audit_entries (
  id bigint generated always as identity primary key,
  org_id uuid not null references organisations,
  user_id uuid references users,
  action text not null,
  subject_id uuid,
  details jsonb not null,
  at timestamptz not null
);
create index on audit_entries (org_id, at, id);
`;
