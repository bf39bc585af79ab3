import { createPricing, createQuote, type PricedSession, type Pricing } from '@bunkbell/core/billing/quote';
import { chunk } from 'es-toolkit';
import { sql } from 'kysely';
import { getNow, type Context } from '../platform/context';
import { RuleError } from '../platform/errors';
import { buildHasSiblingSql } from './siblings';

// Keeps a statement within PostgreSQL's limit of 65,535 parameters.
const LINES_PER_INSERT = 2000;

/** The pricing of a new registration. Store it in `registrations.pricing`, so that it survives the waitlist. */
export function priceRegistration(session: PricedSession, extraIds: readonly string[] = []): Pricing {
  const pricing = createPricing(session, extraIds);
  if (pricing.extras.length !== new Set(extraIds).size) {
    const message = 'One of the extras you chose is no longer offered. Check the extras and try again.';
    throw new RuleError('extra_not_offered', message, { extraIds: message });
  }
  return pricing;
}

interface UnchargedRegistration extends PricedSession {
  id: string;
  orgId: string;
  pricing: Pricing | null;
  guardianIds: string[];
  hasSibling: boolean;
  /** In the organisation's time zone. */
  today: string;
}

async function loadUncharged(context: Context, registrationIds: string[]): Promise<UnchargedRegistration[]> {
  const { rows } = await sql<UnchargedRegistration>`
    select charged.id, charged.org_id, pricing,
      fee_minor, deposit_minor, sibling_discount_percent, extras, due_date, start_date,
      array(select user_id from guardians where child_id = charged.child_id) as guardian_ids,
      ${buildHasSiblingSql({ childId: sql.ref('charged.childId') })} as has_sibling,
      (${getNow(context)}::timestamptz at time zone organisations.timezone)::date as today
    from registrations as charged
    join sessions on sessions.id = charged.session_id
    join organisations on organisations.id = charged.org_id
    where charged.id = any(${registrationIds})
    order by charged.sequence_number`.execute(context.db);
  return rows;
}

async function insertCharges(context: Context, registrations: UnchargedRegistration[]): Promise<void> {
  const createdAt = getNow(context);
  const lines = registrations.flatMap((registration) => {
    const { id: registrationId, orgId, hasSibling, today } = registration;
    const pricing = registration.pricing ?? createPricing(registration);
    const dueDate = pricing.dueDate > today ? pricing.dueDate : today;
    return createQuote(pricing, hasSibling).lines.map((line) => ({
      ...line,
      orgId,
      registrationId,
      dueDate,
      createdAt,
    }));
  });
  for (const rows of chunk(lines, LINES_PER_INSERT)) await context.db.insertInto('lineItems').values(rows).execute();
}

/** Charges registrations that have just taken a place, in the caller's transaction. */
export async function addCharges(context: Context, registrationIds: string[]): Promise<void> {
  if (registrationIds.length === 0) return;
  // A sibling's discount depends on the lines of the child charged before, so each pass charges one child per family.
  const firstOfFamilies: UnchargedRegistration[] = [];
  const deferredIds: string[] = [];
  const seenGuardianIds = new Set<string>();
  for (const registration of await loadUncharged(context, registrationIds)) {
    if (registration.guardianIds.some((id) => seenGuardianIds.has(id))) deferredIds.push(registration.id);
    else firstOfFamilies.push(registration);
    for (const id of registration.guardianIds) seenGuardianIds.add(id);
  }
  await insertCharges(context, firstOfFamilies);
  await addCharges(context, deferredIds);
}

/** Reverses the net charges of registrations that have just been cancelled. Their rows must be locked. */
export async function creditCharges(context: Context, registrationIds: string[], authorId: string): Promise<void> {
  await sql`
    insert into line_items (org_id, registration_id, kind, purpose, label, amount_minor, author_id, created_at)
    select org_id, registration_id, 'discount', 'reversal', 'Charges cancelled', -sum(amount_minor), ${authorId}, ${getNow(context)}
    from line_items
    where registration_id = any(${registrationIds}) and kind in ('fee', 'extra', 'discount')
    group by org_id, registration_id
    having sum(amount_minor) <> 0`.execute(context.db);
}
