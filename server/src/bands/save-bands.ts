import { applyBandChanges, type WriteRefusal, WRITE_REFUSAL_MESSAGES } from '@bunkbell/core/bands/band-rules';
import type { Band, BandChange } from '@bunkbell/core/bands/schemas';
import { isEqual, keyBy } from 'es-toolkit';
import { sql } from 'kysely';
import { recordAudit } from '../platform/audit';
import type { ActorContext } from '../platform/context';
import { RuleError } from '../platform/errors';

export function createRefusalError(refusal: WriteRefusal): RuleError {
  return new RuleError(`band_${refusal}`, WRITE_REFUSAL_MESSAGES[refusal]);
}

/**
 * The bands that have one of `bandIds` or belong to one of `childIds`. It serialises the organisation's band writes
 * until the transaction ends, because a new band has no row to lock.
 */
export async function lockBands(context: ActorContext, childIds: string[], bandIds: string[] = []): Promise<Band[]> {
  const { orgId } = context.actor;
  await sql`select pg_advisory_xact_lock(hashtext('bands'), hashtext(${orgId}))`.execute(context.db);
  return context.db
    .selectFrom('bands')
    .select(['id', 'childId', 'kind', 'locked', 'writtenAt', 'writtenBy', 'revokedAt'])
    .where('orgId', '=', orgId)
    .where(sql<boolean>`(child_id = any(${childIds}) or id = any(${bandIds}))`)
    .execute();
}

function getAuditAction(band: Band) {
  if (band.revokedAt) return 'band.revoked';
  if (band.kind === 'printed') return 'band.printed';
  return band.locked ? 'band.locked' : 'band.written';
}

/** Applies `changes` to the result of `lockBands`, stores the bands that differ, and returns them all. */
export async function saveBandChanges(
  context: ActorContext,
  storedBands: Band[],
  changes: BandChange[],
): Promise<Band[]> {
  const storedBandsById = keyBy(storedBands, (band) => band.id);
  const bands = applyBandChanges(storedBands, changes);
  const changedBands = bands.filter((band) => !isEqual(band, storedBandsById[band.id]));
  if (changedBands.length === 0) return bands;

  await context.db
    .insertInto('bands')
    .values(changedBands.map((band) => ({ ...band, orgId: context.actor.orgId })))
    .onConflict((conflict) =>
      conflict
        .columns(['orgId', 'id'])
        .doUpdateSet({ locked: sql`excluded.locked`, revokedAt: sql`excluded.revoked_at` }),
    )
    .execute();
  await recordAudit(
    context,
    ...changedBands.map(
      (band) => ({ action: getAuditAction(band), subjectId: band.childId, details: { bandId: band.id } }) as const,
    ),
  );
  return bands;
}
