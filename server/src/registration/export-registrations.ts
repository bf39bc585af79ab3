import { getMinorUnitsPerMajor } from '@bunkbell/core/billing/money';
import type { RegistrationFilter, RegistrationRow } from '@bunkbell/core/registration/office-schemas';
import type { Child, ConsentRecord } from '@bunkbell/core/registration/schemas';
import { capitalize, lowerCase } from 'es-toolkit';
import type { FileDownload } from '../platform/area';
import { recordAudit } from '../platform/audit';
import type { ActorContext } from '../platform/context';
import { createCsvDownload } from '../platform/csv';
import { maySeeCareDetails, selectFilteredRows } from './office-list';

type ExportRow = RegistrationRow & Pick<Child, 'emergencyContacts'> & { consents: ConsentRecord[] };
type ExportColumns = Record<string, (row: ExportRow, currency: string) => string | number | null>;

/** A spreadsheet would read a number of digits alone as a quantity, and drop its leading zero. */
function formatPhoneCell(phone: string | null = null): string | null {
  return phone && /^\d+$/.test(phone) ? `'${phone}` : phone;
}

// The child and parent headings are ones that the family import recognises.
const COMMON_COLUMNS: ExportColumns = {
  'First name': ({ child }) => child.firstName,
  'Last name': ({ child }) => child.lastName,
  'Date of birth': ({ child }) => child.dob,
  Age: ({ age }) => age,
  Gender: ({ child }) => child.gender && capitalize(child.gender),
  Status: ({ status }) => capitalize(lowerCase(status)),
  'Waitlist position': ({ waitlistPosition }) => waitlistPosition,
  'Parent name': ({ parent }) => parent.name,
  'Parent email': ({ parent }) => parent.email,
  'Parent phone': ({ parent }) => formatPhoneCell(parent.phone),
  Balance: ({ balanceMinor }, currency) => balanceMinor / getMinorUnitsPerMajor(currency),
};

const CARE_COLUMNS: ExportColumns = {
  'Emergency contact': ({ emergencyContacts }) => emergencyContacts[0]?.name ?? null,
  'Emergency phone': ({ emergencyContacts }) => formatPhoneCell(emergencyContacts[0]?.phone),
  'Medical details': ({ isMedicalComplete }) => (isMedicalComplete ? 'Complete' : 'Missing'),
  'Consents withheld': ({ consents }) => consents.flatMap(({ granted, text }) => (granted ? [] : [text])).join('\n'),
};

export async function exportRegistrations(context: ActorContext, filter: RegistrationFilter): Promise<FileDownload> {
  const rows = await selectFilteredRows(context, filter)
    .select('children.emergencyContacts')
    .$narrowType<Pick<Child, 'emergencyContacts'>>()
    .execute();
  const columns = { ...COMMON_COLUMNS, ...(maySeeCareDetails(context) && CARE_COLUMNS) };
  const cells = rows.map((row) => Object.values(columns).map((getCell) => getCell(row, context.actor.currency)));
  await recordAudit(context, {
    action: 'session.registrationsExported',
    subjectId: filter.sessionId,
    details: { rowCount: rows.length },
  });
  return createCsvDownload('registrations.csv', Object.keys(columns), cells);
}
