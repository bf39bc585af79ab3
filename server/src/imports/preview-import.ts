import type { FamilyReading } from '@bunkbell/core/imports/read-families';
import type { importsRoutes } from '@bunkbell/core/imports/routes';
import type { ImportPreview } from '@bunkbell/core/imports/schemas';
import type { HandlerInput } from '../platform/area';
import { getToday, type ActorContext } from '../platform/context';
import { HttpError } from '../platform/errors';
import { createThreadTask } from '../platform/thread-pool';
import { matchRows } from './match-rows';
import type { ImportFile } from './read-file';
import type { ImportReadResult } from './read-import.worker';

type PreviewInput = HandlerInput<typeof importsRoutes.previewImport>;

const runReadTask = createThreadTask<ImportFile, ImportReadResult>(import.meta.url, 'read-import');

export async function readUpload(context: ActorContext, { file, ...choices }: PreviewInput): Promise<FamilyReading> {
  const result = await runReadTask({ bytes: file.bytes, choices, today: getToday(context) });
  if (!('refusal' in result)) return result;
  const { status, code, message, fields } = result.refusal;
  throw new HttpError(status, code, message, fields);
}

export async function previewImport(context: ActorContext, input: PreviewInput): Promise<ImportPreview> {
  const reading = await readUpload(context, input);
  return { ...reading, rows: await matchRows(context, reading.rows) };
}
