export default /* sql */ `
create table imported_children (
  child_id uuid primary key references children on delete cascade,
  import_id uuid not null,
  -- The name and date of birth as the file gave them, so that a child whose parent corrects either is not added again.
  child_key text not null
);
create index on imported_children (import_id);
`;
