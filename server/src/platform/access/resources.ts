import { sql, type Expression, type SqlBool } from 'kysely';
import type * as z from 'zod';
import type { DB } from '../database/tables';

/** A kind of record that routes refer to by id. Its table has `id` and `org_id` columns. */
export interface Resource {
  table: keyof DB;
  /** Defaults to a UUID. */
  idSchema?: z.ZodType<string>;
  /** The rows that a parent may reach. Without it, a parent may reach none. */
  buildFamilyCondition?: (userId: string) => Expression<SqlBool>;
}

/** SQL condition: `userId` is a guardian of the child that `childIdColumn` names. */
export function isGuardianOf(userId: string, childIdColumn: string): Expression<SqlBool> {
  return sql`${sql.ref(childIdColumn)} in (select child_id from guardians where user_id = ${userId})`;
}
