import { sql } from 'kysely';
import type { FileDownload } from '../platform/area';
import { getToday, type ActorContext } from '../platform/context';
import { createThreadTask } from '../platform/thread-pool';
import { selectLineItems } from './balance-queries';
import type { LedgerTask } from './ledger-csv.worker';

const buildLedgerCsv = createThreadTask<LedgerTask, FileDownload>(import.meta.url, 'ledger-csv');

export async function exportLedger(
  context: ActorContext,
  { sessionId }: { sessionId?: string },
): Promise<FileDownload> {
  const { orgId, currency, timezone } = context.actor;
  let query = selectLineItems(context)
    .innerJoin('registrations', 'registrations.id', 'lineItems.registrationId')
    .innerJoin('sessions', 'sessions.id', 'registrations.sessionId')
    .leftJoin('children', 'children.id', 'registrations.childId')
    .leftJoin('users as parents', (join) => join.on('parents.id', '=', sql`coalesce(parent_id, former_parent_id)`))
    .select([
      'sessions.name as sessionName',
      'parents.name as parentName',
      'payments.method',
      'payments.providerRef',
      sql<string | null>`children.first_name || ' ' || children.last_name`.as('childName'),
      sql<string>`(line_items.created_at at time zone ${timezone})::date`.as('date'),
    ])
    .where('lineItems.orgId', '=', orgId);
  if (sessionId) query = query.where('sessions.id', '=', sessionId);

  // One text value, which only the worker thread parses.
  const { linesJson } = await context.db
    .selectFrom(query.as('line'))
    .select(sql<string>`coalesce(json_agg(line), '[]')::text`.as('linesJson'))
    .executeTakeFirstOrThrow();
  const download = await buildLedgerCsv({ fileName: `ledger-${getToday(context)}.csv`, currency, linesJson });
  return { ...download, bytes: Buffer.from(download.bytes) };
}
