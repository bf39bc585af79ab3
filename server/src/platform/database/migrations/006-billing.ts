export default /* sql */ `
create type line_item_kind as enum ('fee', 'extra', 'discount', 'payment', 'refund');
create type line_item_purpose as enum ('deposit', 'siblingDiscount', 'reversal', 'transfer');
create type payment_kind as enum ('payment', 'refund');
create type payment_method as enum ('online', 'cash', 'cheque', 'transfer');
create type payment_status as enum ('pending', 'captured', 'failed', 'refunded');
create type reminder_kind as enum ('beforeDue', 'afterDue', 'manual');

alter table organisations add column payment_instructions text not null default '';

-- The prices and extras that the family agreed to. Null means the session's current prices, with no extras.
alter table registrations add column pricing jsonb;

-- A refund is a row of its own, so that it takes the same pending-first path as a payment.
create table payments (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations,
  registration_id uuid not null references registrations,
  kind payment_kind not null default 'payment',
  refunded_payment_id uuid references payments check ((refunded_payment_id is not null) = (kind = 'refund')),
  method payment_method not null default 'online',
  amount_minor integer not null check (amount_minor > 0),
  provider_ref text,
  checkout_url text,
  status payment_status not null,
  -- Why it failed.
  reason text,
  note text,
  author_id uuid references users,
  resolved_by_id uuid references users,
  resolution_note text,
  receipt_number integer,
  created_at timestamptz not null default now(),
  polled_at timestamptz,
  settled_at timestamptz,
  unique (org_id, receipt_number)
);
create index on payments (registration_id);
create index on payments (refunded_payment_id) where refunded_payment_id is not null;
create index on payments (settled_at) where resolved_by_id is not null;
create unique index payments_one_pending on payments (registration_id) where status = 'pending';

-- Not a sequence, because a rolled-back transaction must leave no gap in the receipt numbers.
create table receipt_counters (
  org_id uuid primary key references organisations,
  last_number integer not null default 1001
);

create table line_items (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  org_id uuid not null references organisations,
  registration_id uuid not null references registrations,
  kind line_item_kind not null,
  purpose line_item_purpose,
  label text not null,
  amount_minor bigint not null,
  due_date date,
  reason text,
  author_id uuid references users,
  payment_id uuid references payments,
  created_at timestamptz not null default now()
);
create index on line_items (registration_id) include (kind, amount_minor, due_date);
create index on line_items (due_date) where due_date is not null;
create unique index line_items_one_per_payment on line_items (payment_id) where payment_id is not null and purpose is null;

create function reject_line_item_change() returns trigger language plpgsql as $$
begin
  raise exception 'line_items is append-only: insert a correcting row instead';
end $$;

create trigger reject_line_item_change before delete or update of registration_id, kind, amount_minor on line_items
for each row execute function reject_line_item_change();

-- Money records outlive a deleted child. They keep whose money it is, and lose the free text that may name the child.
alter table registrations add column former_parent_id uuid references users;
create index on registrations (former_parent_id) where former_parent_id is not null;

create function detach_billing_records() returns trigger language plpgsql as $$
declare
  registration_ids uuid[] := array(select id from registrations where child_id = old.id);
begin
  update registrations set former_parent_id = old.parent_id where id = any(registration_ids);
  update line_items set reason = null where registration_id = any(registration_ids) and reason is not null;
  update payments set note = null, resolution_note = null where registration_id = any(registration_ids);
  return old;
end $$;

create trigger detach_billing_records before delete on children
for each row execute function detach_billing_records();

create table payment_reminders (
  registration_id uuid not null references registrations,
  kind reminder_kind not null,
  -- Null for a manual reminder.
  due_date date,
  sent_on date not null,
  primary key (registration_id, sent_on),
  unique (registration_id, kind, due_date)
);
`;
