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

/** SQL condition: the registration that `idColumn` names is that of a child of `userId`, or of one since deleted. */
export function isFamilyRegistration(userId: string, idColumn: string): Expression<SqlBool> {
  return sql`${sql.ref(idColumn)} in (
    select id from registrations where ${isGuardianOf(userId, 'childId')}
    union all select id from registrations where former_parent_id = ${userId}
  )`;
}
