import type { LineItem } from '@bunkbell/core/billing/line-items';
import { getMinorUnitsPerMajor } from '@bunkbell/core/billing/money';
import type { Payment } from '@bunkbell/core/billing/payments';
import { camelCase, capitalize, mapKeys, memoize } from 'es-toolkit';
import type { FileDownload } from '../platform/area';
import { createCsvDownload } from '../platform/csv';
import { METHOD_LABELS } from './method-labels';

type LedgerLine = Omit<LineItem, 'id' | 'paymentId' | 'createdAt'> &
  Record<'date' | 'sessionName' | 'childName' | 'parentName' | 'providerRef', string | null> & {
    method: Payment['method'] | null;
  };

export interface LedgerTask {
  fileName: string;
  currency: string;
  /** A JSON array of lines, with the database's snake-case keys. */
  linesJson: string;
}

/** A move between sessions has a type of its own, so that Payment and Refund rows match the bank's. */
function getTypeLabel({ kind, purpose }: LedgerLine): string {
  if (purpose === 'transfer') return 'Move';
  return purpose === 'reversal' ? 'Cancellation' : capitalize(kind);
}

function parseLines(linesJson: string): LedgerLine[] {
  const toCamelCase = memoize(camelCase);
  const rows = JSON.parse(linesJson) as Record<string, unknown>[];
  return rows.map((row) => mapKeys(row, (_value, key) => toCamelCase(key)) as LedgerLine);
}

export default function buildLedgerCsv({ fileName, currency, linesJson }: LedgerTask): FileDownload {
  const columns: Record<string, (line: LedgerLine) => string | number | null> = {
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
  const rows = parseLines(linesJson).map((line) => cellGetters.map((getCell) => getCell(line)));
  return createCsvDownload(fileName, Object.keys(columns), rows);
}
