import { formatQrText, PRINTED_BAND_ID_PREFIX } from '@bunkbell/core/bands/band-content';
import { groupActiveBands } from '@bunkbell/core/bands/band-status';
import type { bandsRoutes } from '@bunkbell/core/bands/routes';
import type { Band } from '@bunkbell/core/bands/schemas';
import { getFullName } from '@bunkbell/core/registration/child';
import { chunk, zip } from 'es-toolkit';
import { randomBytes } from 'node:crypto';
import { getOrganisation } from '../accounts/profile';
import type { FileDownload, HandlerInput } from '../platform/area';
import { getNow, runInTransaction, type ActorContext } from '../platform/context';
import { RuleError, TooLargeError } from '../platform/errors';
import { createThreadTask } from '../platform/thread-pool';
import type { BandLabels, BandSheetsTask } from './render-band-sheets.worker';
import type { QrShape } from './render-qr-codes.worker';
import { lockBands, saveBandChanges } from './save-bands';
import { loadBandsRoster } from './sync';

const MAX_PRINTED_BANDS = 1000;
const QR_CODES_PER_TASK = 100;

type PrintInput = HandlerInput<typeof bandsRoutes.printBands>;
type PrintedBand = BandLabels & { qrText: string };

const renderQrCodes = createThreadTask<string[], QrShape[]>(import.meta.url, 'render-qr-codes');
const renderBandSheets = createThreadTask<BandSheetsTask, Uint8Array>(import.meta.url, 'render-band-sheets');

function createPrintedBandId(): string {
  return PRINTED_BAND_ID_PREFIX + randomBytes(8).toString('hex').toUpperCase();
}

function listChildren(context: ActorContext, { sessionId, groupId, childId }: PrintInput) {
  let query = context.db
    .selectFrom('registrations')
    .innerJoin('sessions', 'sessions.id', 'registrations.sessionId')
    .innerJoin('children', 'children.id', 'registrations.childId')
    .leftJoin('groups', 'groups.id', 'registrations.groupId')
    .select(['children.id', 'firstName', 'lastName', 'groups.name as groupName', 'groups.colour as groupColour'])
    .where('sessions.id', '=', sessionId)
    .where('sessions.status', '<>', 'closed')
    .where('registrations.status', 'in', ['accepted', 'checkedIn']);
  if (groupId) query = query.where('groups.id', '=', groupId);
  if (childId) query = query.where('children.id', '=', childId);
  return query.orderBy('groups.name').orderBy('children.searchName').execute();
}

/** Gives a printed band to each selected child who has none for this stay. */
async function issuePrintedBands(context: ActorContext, input: PrintInput): Promise<PrintedBand[]> {
  const children = await listChildren(context, input);
  const storedBands = await lockBands(
    context,
    children.map((child) => child.id),
  );
  const bandsByChildId = groupActiveBands((await loadBandsRoster(context, { id: input.sessionId })).bands, []);
  const findCurrentBand = (childId: string, kind: Band['kind']) =>
    bandsByChildId[childId]?.find((band) => band.kind === kind && band.status !== 'earlierStay');

  const entries = children
    .filter(({ id }) => !(input.skipsChildrenWithTags && findCurrentBand(id, 'tag')))
    .map((child) => ({ child, bandId: findCurrentBand(child.id, 'printed')?.id ?? createPrintedBandId() }));
  if (entries.length === 0) throw new RuleError('nothing_to_print', 'None of these children needs a printed band.');
  if (entries.length > MAX_PRINTED_BANDS) {
    throw new TooLargeError(`One PDF holds at most ${MAX_PRINTED_BANDS} bands. Print one group at a time.`);
  }

  const change = { action: 'locked', at: getNow(context), byUserId: context.actor.userId } as const;
  await saveBandChanges(
    context,
    storedBands,
    entries.map(({ child, bandId }) => ({ ...change, bandId, childId: child.id })),
  );
  return entries.map(({ child, bandId }) => ({
    ...child,
    childName: getFullName(child),
    qrText: formatQrText({ id: bandId, childId: child.id }),
  }));
}

async function addQrShapes(bands: PrintedBand[]): Promise<BandSheetsTask['bands']> {
  const qrShapes = await renderQrCodes(bands.map(({ qrText }) => qrText));
  return zip(bands, qrShapes).map(([band, qrShape]) => ({ ...band, qrShape }));
}

export async function printBands(context: ActorContext, input: PrintInput): Promise<FileDownload> {
  const bands = await runInTransaction(context, (transactionContext) => issuePrintedBands(transactionContext, input));
  const camp = await getOrganisation(context, context.actor.orgId);
  const sheetBands = (await Promise.all(chunk(bands, QR_CODES_PER_TASK).map(addQrShapes))).flat();
  const bytes = await renderBandSheets({ bands: sheetBands, camp });
  return { fileName: 'QR bands.pdf', contentType: 'application/pdf', bytes: Buffer.from(bytes) };
}
