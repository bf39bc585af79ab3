import { sql } from 'kysely';
import type { Context } from '../platform/context';

/** Replaces each scope's rows by their sum, which leaves every roster version as it was. */
export async function compactRosterChanges(context: Context): Promise<void> {
  await sql`
    with deleted as (
      delete from roster_changes
      where scope_id in (select scope_id from roster_changes group by scope_id, role having count(*) > 1)
      returning *
    )
    insert into roster_changes (scope_id, role, change_count)
    select scope_id, role, sum(change_count) from deleted group by scope_id, role`.execute(context.db);
}
