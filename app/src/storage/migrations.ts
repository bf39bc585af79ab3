/**
 * Applied in order; `user_version` counts the applied ones. A released migration is never edited. A new one may empty
 * `sessions` and `facts` together, because they are downloaded again, but it must keep every row of `outbox`.
 */
export const DEVICE_MIGRATIONS = [
  /* sql */ `
  create table settings (key text primary key, value text not null);

  create table sessions (id text primary key, cursor text not null);
  create table rosters (session_id text primary key, body text not null);

  create table facts (kind text not null, id text not null, body text not null, primary key (kind, id));

  create table outbox (
    sequence integer primary key autoincrement,
    user_id text not null,
    kind text not null,
    body text not null,
    clock_offset_ms integer not null,
    refusal text
  );`,
];
