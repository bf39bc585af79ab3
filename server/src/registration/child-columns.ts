import type { ConsentRecord } from '@bunkbell/core/registration/schemas';
import { sql } from 'kysely';

/** SQL over `children` and `sessions`: the age on the session's first day. */
export const AGE_AT_SESSION = sql<number>`date_part('year', age(sessions.start_date::timestamp, children.dob::timestamp))`;

/** SQL over `children`. */
export const HAS_ALLERGY = sql<boolean>`coalesce((select has_allergy from medical_profiles where child_id = children.id), false)`;

/** SQL over `registrations`. */
export const WITHHELD_CONSENTS = sql<ConsentRecord[]>`
  jsonb_path_query_array(registrations.consents, '$[*] ? (@.granted == false)')`;
