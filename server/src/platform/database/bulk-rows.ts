import { sql, type AliasableExpression, type Expression, type Kysely } from 'kysely';
import * as z from 'zod';
import type { DB } from './tables';

function isInstantField(schema: z.core.$ZodType): boolean {
  if (schema instanceof z.ZodNullable) return isInstantField(schema.unwrap());
  return z.globalRegistry.get(schema)?.format === 'date-time';
}

/** SQL expression: `instant` as the ISO string that the driver would return for it. */
function formatInstant(instant: Expression<unknown>) {
  return sql`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/**
 * Runs `query` for the fields of `rowSchema`, with PostgreSQL naming the columns and formatting the instants.
 * For thousands of rows that is twice as fast as doing so in Node. Keys inside JSON columns are not renamed.
 */
export async function fetchBulkRows<Row>(
  db: Kysely<DB>,
  query: AliasableExpression<NoInfer<Row>>,
  rowSchema: z.ZodType<Row> & Pick<z.ZodObject, 'shape'>,
): Promise<Row[]> {
  const columns = Object.entries<z.ZodType>(rowSchema.shape).map(([fieldName, fieldSchema]) => {
    const value = isInstantField(fieldSchema) ? formatInstant(sql.ref(fieldName)) : sql.ref(fieldName);
    // A raw alias escapes the conversion to snake case.
    return sql`${value} as "${sql.raw(fieldName)}"`;
  });
  const compiledQuery = sql<Row>`select ${sql.join(columns)} from ${query.as('source')}`.compile(db);
  const { rows } = await db.withoutPlugins().executeQuery(compiledQuery);
  return rows;
}
