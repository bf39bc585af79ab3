import type { Page, PageInput } from '@bunkbell/core/common/paging';
import { getSearchTerms } from '@bunkbell/core/common/search';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';

/** Runs `query`, which must have a total order, for one page. */
export async function fetchPage<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  { cursor, limit }: PageInput,
): Promise<Page<Row>> {
  const offset = Number(cursor ?? 0);
  const rows = await query
    .offset(offset)
    .limit(limit + 1)
    .execute();
  return { items: rows.slice(0, limit), nextCursor: rows.length > limit ? String(offset + limit) : null };
}

/** SQL condition: each term of `query` occurs in one of `columns`, which hold `foldSearchText` output. */
export function matchesSearch(query: string, columns: string[]): Expression<SqlBool> {
  const text = sql`concat_ws(' ', ${sql.join(columns.map((column) => sql.ref(column)))})`;
  const conditions = getSearchTerms(query).map((term) => sql`strpos(${text}, ${term}) > 0`);
  return sql`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
}

/** The right-hand side of `=` that matches any of `values`. Unlike `in`, it takes an empty list. */
export function matchAny(values: readonly (string | null)[]) {
  return sql<string>`any(${values})`;
}
