import { createPricing, createQuote, type PricedSession, type Pricing } from '@bunkbell/core/billing/quote';
import { sql } from 'kysely';
import { getNow, type Context } from '../platform/context';
import { RuleError } from '../platform/errors';
import { buildHasSiblingSql } from './siblings';

/** The pricing of a new registration. Store it in `registrations.pricing`, so that it survives the waitlist. */
export function priceRegistration(session: PricedSession, extraIds: readonly string[] = []): Pricing {
  const pricing = createPricing(session, extraIds);
  if (pricing.extras.length !== new Set(extraIds).size) {
    const message = 'One of the extras you chose is no longer offered. Check the extras and try again.';
    throw new RuleError('extra_not_offered', message, { extraIds: message });
  }
  return pricing;
}

async function loadPricings(context: Context, registrationIds: string[]): Promise<{ id: string; pricing: Pricing }[]> {
  const { rows } = await sql<PricedSession & { id: string; pricing: Pricing | null }>`
    select registrations.id, pricing, fee_minor, deposit_minor, sibling_discount_percent, extras, due_date, start_date
    from registrations join sessions on sessions.id = session_id
    where registrations.id = any(${registrationIds})`.execute(context.db);
  return rows.map((row) => ({ id: row.id, pricing: row.pricing ?? createPricing(row) }));
}

async function insertCharges(context: Context, registrationId: string, pricing: Pricing): Promise<void> {
  // The statement itself drops the sibling discount where it does not apply, which saves a round trip.
  const { lines } = createQuote(pricing, true);
  if (lines.length === 0) return;
  const childId = sql.ref('charged.childId');
  const keepsLine = lines.some((line) => line.kind === 'discount')
    ? sql`line.kind <> 'discount' or ${buildHasSiblingSql({ childId })}`
    : sql`true`;
  const now = getNow(context);
  await sql`
    insert into line_items (org_id, registration_id, kind, purpose, label, amount_minor, due_date, created_at)
    select charged.org_id, charged.id, line.kind, line.purpose, line.label, line."amountMinor",
      greatest(${pricing.dueDate}::date, (${now}::timestamptz at time zone organisations.timezone)::date), ${now}
    from registrations as charged
    join organisations on organisations.id = charged.org_id
    cross join json_to_recordset(${JSON.stringify(lines)})
      as line (kind line_item_kind, purpose line_item_purpose, label text, "amountMinor" bigint)
    where charged.id = ${registrationId} and (${keepsLine})`.execute(context.db);
}

/**
 * Charges registrations that have just taken a place, in the caller's transaction.
 * Passing `knownPricing` saves the query for their stored pricing.
 */
export async function addCharges(context: Context, registrationIds: string[], knownPricing?: Pricing): Promise<void> {
  const registrations = knownPricing
    ? registrationIds.map((id) => ({ id, pricing: knownPricing }))
    : await loadPricings(context, registrationIds);
  // One at a time, because a sibling's discount depends on the lines of the child charged before.
  for (const { id, pricing } of registrations) await insertCharges(context, id, pricing);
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
