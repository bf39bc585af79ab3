export default /* sql */ `
create type line_item_kind as enum ('fee', 'extra', 'discount', 'payment', 'refund');
create type payment_status as enum ('pending', 'captured', 'failed', 'refunded');

create table payments (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations,
  registration_id uuid not null references registrations,
  amount_minor integer not null check (amount_minor > 0),
  provider_ref text,
  status payment_status not null,
  created_at timestamptz not null default now()
);
create index on payments (registration_id);
create unique index payments_one_pending on payments (registration_id) where status = 'pending';

create table line_items (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations,
  registration_id uuid not null references registrations,
  kind line_item_kind not null,
  label text not null,
  amount_minor integer not null,
  created_at timestamptz not null default now()
);
create index on line_items (registration_id);
`;
