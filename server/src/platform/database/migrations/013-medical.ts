export default /* sql */ `
-- A null answer is a question left blank. "None" is an empty list or the text itself.
create table medical_profiles (
  child_id uuid primary key references children on delete cascade,
  org_id uuid not null references organisations,
  allergies text[],
  conditions text,
  dietary text,
  gp_details text,
  updated_at timestamptz not null default now(),
  -- The only two columns that other areas may read: neither holds medical text.
  has_allergy boolean not null generated always as (coalesce(cardinality(allergies), 0) > 0) stored,
  is_complete boolean not null generated always as
    (allergies is not null and conditions is not null and dietary is not null and gp_details is not null) stored
);
`;
