import type { LineItem } from '@bunkbell/core/billing/line-items';
import { getMinorUnitsPerMajor } from '@bunkbell/core/billing/money';
import { capitalize } from 'es-toolkit';
import { sql } from 'kysely';
import type { FileDownload } from '../platform/area';
import { getToday, type ActorContext } from '../platform/context';
import { createCsvDownload } from '../platform/csv';
import { selectLineItems } from './balance-queries';
import { METHOD_LABELS } from './receipts';

/** A move between sessions has a type of its own, so that Payment and Refund rows match the bank's. */
function getTypeLabel({ kind, purpose }: LineItem): string {
  if (purpose === 'transfer') return 'Move';
  return purpose === 'reversal' ? 'Cancellation' : capitalize(kind);
}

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
  const lines = await query.execute();

  const columns: Record<string, (line: (typeof lines)[number]) => string | number | null> = {
    Date: (line) => line.date,
    Session: (line) => line.sessionName,
    Child: (line) => line.childName,
    Parent: (line) => line.parentName,
    Type: getTypeLabel,
    Item: (line) => line.label,
    [`Amount (${currency})`]: (line) => line.amountMinor / getMinorUnitsPerMajor(currency),
    Due: (line) => line.dueDate,
    Method: (line) => line.method && METHOD_LABELS[line.method],
    Receipt: (line) => line.receiptNumber,
    'Provider reference': (line) => line.providerRef,
    Note: (line) => line.reason,
    By: (line) => line.authorName,
    Registration: (line) => line.registrationId,
  };
  const cellGetters = Object.values(columns);
  const rows = lines.map((line) => cellGetters.map((getCell) => getCell(line)));
  return createCsvDownload(`ledger-${getToday(context)}.csv`, Object.keys(columns), rows);
}
