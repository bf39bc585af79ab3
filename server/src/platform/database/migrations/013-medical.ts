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

alter table registrations add column must_see_medic boolean not null default false;
`;
