import { applyBandChange, findLinkRefusal } from '@bunkbell/core/bands/band-rules';
import type { Band, BandEvent } from '@bunkbell/core/bands/schemas';
import { sortBy } from 'es-toolkit';
import type { ActorContext } from '../platform/context';
import { ForbiddenError, RuleError, type HttpError } from '../platform/errors';
import type { Upload } from '../sync/fact-store';
import { createRefusalError, lockBands, saveBandChanges } from './save-bands';

type BandEventInput = Omit<BandEvent, 'byUserId'>;

export function selectBandEvents(context: ActorContext) {
  return context.db
    .selectFrom('bandEvents')
    .select(['id', 'sessionId', 'childId', 'bandId', 'action', 'at', 'byUserId']);
}

function getStayKey({ sessionId, childId }: { sessionId: string; childId: string | null }): string {
  return `${sessionId} ${childId}`;
}

async function listStayKeys(context: ActorContext, childIds: string[]): Promise<Set<string>> {
  const registrations = await context.db
    .selectFrom('registrations')
    .select(['sessionId', 'childId'])
    .where('orgId', '=', context.actor.orgId)
    .where('childId', 'in', childIds)
    .execute();
  return new Set(registrations.map(getStayKey));
}

function findEventError({ action, childId, at }: BandEventInput, band: Band | undefined): HttpError | undefined {
  const isOwnBand = band?.childId === childId;
  if (action === 'revoked') return isOwnBand ? undefined : new RuleError('band_unknown', 'Band not recognised');
  // An event from before the band was replaced is only late.
  if (isOwnBand && band.revokedAt && at <= band.revokedAt) return undefined;
  const refusal = findLinkRefusal(childId, band);
  return refusal && createRefusalError(refusal);
}

/** Applies the rules of `POST /bands` to each record, in the order in which they were made. */
export async function storeBandEvents(
  context: ActorContext,
  records: BandEventInput[],
  upload: Upload,
): Promise<BandEvent[]> {
  const byUserId = context.actor.userId;
  const childIds = records.map((record) => record.childId);
  const storedBands = await lockBands(
    context,
    childIds,
    records.map((record) => record.bandId),
  );
  const stayKeys = await listStayKeys(context, childIds);
  const repeatedEvents = await selectBandEvents(context)
    .where(
      'id',
      'in',
      records.map((record) => record.id),
    )
    .where('byUserId', '=', byUserId)
    .execute();
  const repeatedIds = new Set(repeatedEvents.map((event) => event.id));

  const bandsById = new Map<string, Band | undefined>(storedBands.map((band) => [band.id, band]));
  const newEvents: BandEvent[] = [];
  for (const record of sortBy(records, ['at']).filter(({ id }) => !repeatedIds.has(id))) {
    const band = bandsById.get(record.bandId);
    const error = stayKeys.has(getStayKey(record)) ? findEventError(record, band) : new ForbiddenError();
    if (error) {
      upload.refuseRecord(record.id, error.code, error.message);
      continue;
    }
    const event = { ...record, byUserId };
    bandsById.set(event.bandId, applyBandChange(band, event));
    newEvents.push(event);
  }

  if (newEvents.length > 0) await context.db.insertInto('bandEvents').values(newEvents).execute();
  await saveBandChanges(context, storedBands, newEvents);
  return [...repeatedEvents, ...newEvents];
}
