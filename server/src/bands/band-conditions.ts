import { sql } from 'kysely';

/** SQL over `bands` and `registrations`: the child has since gone home from another stay with this band. */
export const IS_FROM_EARLIER_STAY = sql<boolean>`exists (
  select from collections
  where collections.child_id = bands.child_id and collections.registration_id <> registrations.id
    and collections.at > bands.written_at
)`;

/** SQL over `registrations`: the child has a band for this stay. */
export const HAS_CURRENT_BAND = sql<boolean>`exists (
  select from bands
  where bands.child_id = registrations.child_id and bands.revoked_at is null and not ${IS_FROM_EARLIER_STAY}
)`;

/** SQL over `children`: the id of the child's newest band that is not revoked. */
export const CHILD_BAND_ID = sql<string | null>`(
  select id from bands where child_id = children.id and revoked_at is null order by written_at desc limit 1
)`;
